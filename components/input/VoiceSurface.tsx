import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import { useNoteName } from "@/hooks/input/useNoteName";
import { useLivePitch, usePitchDetection } from "@/hooks/input/usePitchDetection";
import { findNearestNote, isInTune } from "@/music/detection/voice/intonation";
import type { Key } from "@/music/theory/key";
import { formatCents } from "@/utils/cents";

import CentsBar from "./CentsBar";
import ListenButton from "./ListenButton";
import MicrophoneDenied from "./MicrophoneDenied";
import PrivacyNote from "./PrivacyNote";

type VoiceSurfaceProps = { input: NoteInput; spellingKey?: Key };

export default function VoiceSurface({ input, spellingKey }: VoiceSurfaceProps): ReactNode {
  const { t } = useTranslation("input");
  const getNoteName = useNoteName(spellingKey);
  const detection = usePitchDetection((heldPitch) => {
    const { midiNumber, centsOffset } = findNearestNote(heldPitch);
    input.emitNotes([midiNumber], centsOffset);
  });
  const pitch = useLivePitch(detection);
  if (detection.status === "denied") {
    return <MicrophoneDenied input={input} />;
  }

  const note = pitch === undefined ? undefined : findNearestNote(pitch);
  return (
    <>
      <View style={styles.row}>
        <ListenButton microphone={detection} />
        <View style={styles.reading}>
          <AppText variant="title1" isCompact>
            {note ? getNoteName(note.midiNumber) : "–"}
          </AppText>
          <AppText
            variant="pill"
            color={note && isInTune(note.centsOffset) ? "primary" : "textMuted"}
            isCompact
          >
            {note
              ? t("cents", { cents: formatCents(note.centsOffset) })
              : t(`microphone.statuses.${detection.status}`)}
          </AppText>
        </View>
        <CentsBar cents={note?.centsOffset} />
      </View>
      <PrivacyNote text={t("voiceHint")} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  reading: { width: 80 },
});
