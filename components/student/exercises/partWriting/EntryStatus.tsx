import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import SegmentedControl from "@/components/common/SegmentedControl";
import { SPACING } from "@/constants/theme";
import type { PartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLocale } from "@/hooks/useLocale";
import { type EntryOrder, findCaretPitch } from "@/music/exercises/partWriting/entry";
import { formatPitchName } from "@/music/theory/noteNames";

const ENTRY_ORDERS: readonly EntryOrder[] = ["byChord", "byVoice"];

type EntryStatusProps = { entry: PartWritingEntry };

/** Says where the caret is, and chooses where it goes next. */
export default function EntryStatus({ entry }: EntryStatusProps): ReactNode {
  const { t } = useTranslation(["exercises", "notation"]);
  const { noteNaming } = useLocale();
  const { task, caret } = entry.state;
  const pitch = findCaretPitch(entry.state);
  const chordText = t("runner.chordPosition", {
    number: caret.position + 1,
    total: task.slots.length,
  });
  const voiceName = t(`notation:voices.${caret.voice}`);
  const noteText = pitch ? `${voiceName} · ${formatPitchName(pitch, noteNaming)}` : voiceName;
  useAnnouncement(`${noteText}, ${chordText}`);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" isCompact>
          {chordText}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact>
          {noteText}
        </AppText>
      </View>
      <SegmentedControl
        label={t("runner.entryOrder")}
        options={ENTRY_ORDERS.map((order) => ({ value: order, label: t(`runner.${order}`) }))}
        value={entry.order}
        onChange={entry.setOrder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
