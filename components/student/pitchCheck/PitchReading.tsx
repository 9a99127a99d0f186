import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import StatusPill from "@/components/common/StatusPill";
import { SPACING } from "@/constants/theme";
import { type PitchDetection, useLivePitch } from "@/hooks/input/usePitchDetection";
import { useLocale } from "@/hooks/useLocale";
import type { PitchCheck } from "@/hooks/usePitchCheck";
import { computeCentsOffset, isSameSungNote } from "@/music/detection/voice/intonation";
import type { TargetNote } from "@/music/pitchCheck/melody";
import { getFrequencyHz } from "@/music/theory/frequency";
import { formatNoteName, formatPitchName } from "@/music/theory/noteNames";
import { useAppSelector } from "@/store/hooks";
import { formatCents } from "@/utils/cents";

import CentsMeter from "./CentsMeter";
import { getVerdict } from "./verdict";

type PitchReadingProps = {
  detection: PitchDetection;
  nextTarget: TargetNote;
  lastSung: PitchCheck["lastSung"];
};

/** The live meter. It alone renders when the pitch changes. */
export default function PitchReading({
  detection,
  nextTarget,
  lastSung,
}: PitchReadingProps): ReactNode {
  const { t } = useTranslation(["pitchCheck", "input"]);
  const { noteNaming } = useLocale();
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const pitch = useLivePitch(detection);
  // The meter stays on a judged note for as long as the singer holds it.
  const isStillHeld = lastSung && pitch !== undefined && isSameSungNote(pitch, lastSung.pitch);
  const target = isStillHeld ? lastSung.target : nextTarget;
  const cents = pitch === undefined ? undefined : computeCentsOffset(pitch, target.midiNumber);
  const frequency = Number(getFrequencyHz(pitch ?? target.midiNumber, referenceHz).toFixed(1));

  function renderStatus(): ReactNode {
    if (cents !== undefined) {
      const { name, tone, icon } = getVerdict(cents);
      return (
        <StatusPill
          label={`${t(name)} · ${t("input:cents", { cents: formatCents(cents) })}`}
          tone={tone}
          icon={icon}
        />
      );
    }
    if (detection.status === "listening") {
      return (
        <StatusPill
          label={t("sing", { note: formatNoteName(target.pitch, noteNaming) })}
          tone="neutral"
        />
      );
    }
    return (
      <StatusPill
        label={t(detection.status === "paused" ? "input:microphone.statuses.paused" : "requesting")}
        tone="neutral"
      />
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <CentsMeter cents={cents} />
      <View style={styles.noteRow}>
        <AppText variant="caption" color="textMuted" isCompact isCentered style={styles.side}>
          {t("flat")}
        </AppText>
        <AppText variant="display" isCompact>
          {formatPitchName(target.pitch, noteNaming)}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact isCentered style={styles.side}>
          {t("sharp")}
        </AppText>
      </View>
      <AppText variant="footnote" color="textMuted">
        {t("input:hertz", { frequency })}
      </AppText>
      <View style={styles.status}>{renderStatus()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACING.lg },
  noteRow: {
    width: 276,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -SPACING.md,
  },
  side: { width: 62 },
  status: { marginTop: SPACING.sm },
});
