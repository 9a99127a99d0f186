import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import StatusPill from "@/components/common/StatusPill";
import PrivacyNote from "@/components/input/PrivacyNote";
import MelodyChoices from "@/components/student/pitchCheck/MelodyChoices";
import MelodyStaff from "@/components/student/pitchCheck/MelodyStaff";
import NoteResults from "@/components/student/pitchCheck/NoteResults";
import OwnVoiceChoices from "@/components/student/pitchCheck/OwnVoiceChoices";
import PitchInput from "@/components/student/pitchCheck/PitchInput";
import { useNoteInput } from "@/hooks/input/useNoteInput";
import { usePitchDetection } from "@/hooks/input/usePitchDetection";
import { useNotePlayer } from "@/hooks/playback/useNotePlayer";
import { usePitchCheck } from "@/hooks/usePitchCheck";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { getLastItem } from "@/music/arrays";
import { createBuiltInMelody } from "@/music/pitchCheck/builtInMelodies";
import type { Score } from "@/music/score/model";
import type { RootScreenProps } from "@/types/navigation";

const TARGET_NOTE_SEC = 1.2;

export default function PitchCheckScreen({ navigation }: RootScreenProps<"PitchCheck">): ReactNode {
  const { t } = useTranslation(["pitchCheck", "input"]);
  const { playChords } = useNotePlayer();
  const [isChoosing, setIsChoosing] = useState(false);
  const check = usePitchCheck(createBuiltInMelody("melody", t("melodies.melody")));
  const target = check.notes[check.currentIndex];
  const input = useNoteInput({
    modes: ["voice", "keys", "midi"],
    onNotes: (midiNumbers) => check.judgePitch(getLastItem(midiNumbers)),
  });
  const detection = usePitchDetection(
    check.judgePitch,
    input.mode === "voice" && target !== undefined && !isChoosing,
  );
  const isListening = detection.status === "listening";
  useScreenAwake();

  function selectMelody(melody: Score): void {
    check.startMelody(melody);
    setIsChoosing(false);
  }

  return (
    <Screen>
      <AppBar title={t("title")} subtitle={check.melody.title} onClose={navigation.goBack}>
        {isListening && (
          <StatusPill label={t("input:microphone.statuses.listening")} tone="primary" icon="mic" />
        )}
        <IconButton
          icon="list-outline"
          label={t("choose")}
          variant="outline"
          onPress={() => setIsChoosing(true)}
        />
      </AppBar>
      <ScrollContent>
        <MelodyStaff check={check} />
        <PitchInput check={check} detection={detection} input={input} />
        <NoteResults check={check} />
        <PrivacyNote text={t("privacy")} />
      </ScrollContent>
      <ActionBar>
        {target ? (
          <Button
            label={t("hear")}
            icon="volume-medium-outline"
            variant="outline"
            onPress={() => playChords([[target.midiNumber]], TARGET_NOTE_SEC)}
          />
        ) : (
          <Button
            label={t("restart")}
            icon="refresh"
            onPress={() => check.startMelody(check.melody)}
          />
        )}
        {target && input.mode === "voice" && detection.status !== "denied" && (
          <Button
            label={t(isListening ? "stop" : "listen")}
            icon={isListening ? "stop" : "mic"}
            onPress={() => detection.setIsPaused(isListening)}
          />
        )}
      </ActionBar>
      <BottomSheet isVisible={isChoosing} title={t("choose")} onClose={() => setIsChoosing(false)}>
        <MelodyChoices onSelect={selectMelody} />
        <OwnVoiceChoices onSelect={selectMelody} />
      </BottomSheet>
    </Screen>
  );
}
