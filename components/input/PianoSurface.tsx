import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import PianoKeyboard from "@/components/editor/PianoKeyboard";
import { useMicrophone } from "@/hooks/input/useMicrophone";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import { useNotePlayer } from "@/hooks/playback/useNotePlayer";
import { PianoDetector } from "@/music/detection/piano/pianoDetector";
import type { Key } from "@/music/theory/key";
import { useAppSelector } from "@/store/hooks";

import DetectedNotes from "./DetectedNotes";
import ListenButton from "./ListenButton";
import MicrophoneDenied from "./MicrophoneDenied";

const MIDDLE_C = 60;

type PianoSurfaceProps = { input: NoteInput; spellingKey?: Key };

/** Shows the chord that the microphone heard. It counts only once the player confirms it. */
export default function PianoSurface({ input, spellingKey }: PianoSurfaceProps): ReactNode {
  const { t } = useTranslation("input");
  const { playChords } = useNotePlayer();
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const [chord, setChord] = useState<number[]>([]);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const microphone = useMicrophone(
    (sampleRateHz) => new PianoDetector(sampleRateHz, referenceHz, setChord),
    !isCorrecting,
  );

  function toggleNote(midiNumber: number): void {
    const others = chord.filter((other) => other !== midiNumber);
    setChord(
      chord.includes(midiNumber)
        ? others
        : [...others, midiNumber].sort((first, second) => first - second),
    );
  }

  function confirmChord(): void {
    input.emitNotes(chord);
    setChord([]);
    setIsCorrecting(false);
  }

  if (microphone.status === "denied") {
    return <MicrophoneDenied input={input} />;
  }
  if (chord.length === 0 && !isCorrecting) {
    return (
      <ListRow
        title={t(`microphone.statuses.${microphone.status}`)}
        subtitle={t("piano.hint")}
        leading={<ListenButton microphone={microphone} />}
      />
    );
  }
  const notes = (
    <DetectedNotes midiNumbers={chord} spellingKey={spellingKey} onRemove={toggleNote} />
  );
  return (
    <>
      {notes}
      <View style={styles.actions}>
        <IconButton
          icon="volume-medium-outline"
          label={t("piano.hear")}
          variant="outline"
          onPress={() => playChords([chord])}
        />
        <Button
          label={t("piano.correct")}
          variant="outline"
          isCompact
          onPress={() => setIsCorrecting(true)}
        />
        <Button
          label={t("piano.confirm")}
          icon="checkmark"
          isCompact
          onPress={confirmChord}
          style={styles.confirm}
        />
      </View>
      <BottomSheet
        isVisible={isCorrecting}
        title={t("piano.correctTitle")}
        onClose={() => setIsCorrecting(false)}
      >
        <AppText color="textSecondary">{t("piano.correctHint")}</AppText>
        {notes}
        <PianoKeyboard anchorMidiNumber={MIDDLE_C} onKeyPress={toggleNote} />
        <Button
          label={t("piano.confirm")}
          icon="checkmark"
          isDisabled={chord.length === 0}
          onPress={confirmChord}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 6 },
  confirm: { flex: 1 },
});
