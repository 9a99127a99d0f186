import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon from "@/components/common/Icon";
import IconButton from "@/components/common/IconButton";
import StatusPill from "@/components/common/StatusPill";
import Touchable from "@/components/common/Touchable";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import ScoreHomeworkPill from "@/components/student/homework/ScoreHomeworkPill";
import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useScorePreview } from "@/hooks/scores/useScorePreview";
import { useDayLabel } from "@/hooks/useDayLabel";
import { getStaffCount } from "@/music/editing/staves";
import type { ScoreRecord } from "@/store/scores/scores.slice";

const THUMBNAIL_HEIGHT = 132;
/** By staff count. A taller system takes the last size, and is cropped. */
const THUMBNAIL_STAFF_SPACES = [6, 5.4, 3.6, 3];

type ScoreCardProps = {
  record: ScoreRecord;
  onOpen: (scoreId: string) => void;
  onOpenMenu: (record: ScoreRecord) => void;
};

export default function ScoreCard({ record, onOpen, onOpenMenu }: ScoreCardProps): ReactNode {
  const { t } = useTranslation("scores");
  const styles = useStyles();
  const formatDay = useDayLabel();
  const preview = useScorePreview(record);
  const editDate = new Date(record.updatedAt);
  const editLabel = isToday(editDate)
    ? t("today", { time: format(editDate, "H:mm") })
    : formatDay(editDate);

  return (
    <Card isFlush>
      <Touchable onPress={() => onOpen(record.id)} onLongPress={() => onOpenMenu(record)}>
        <View style={styles.thumbnail}>
          {preview && (
            <ScoreThumbnail
              score={preview}
              height={THUMBNAIL_HEIGHT}
              staffSpace={Math.min(...THUMBNAIL_STAFF_SPACES.slice(0, getStaffCount(preview)))}
            />
          )}
          {!record.file && (
            <View style={styles.placeholder}>
              <Icon name="cloud-download-outline" size={28} color="borderStrong" />
            </View>
          )}
        </View>
        <View style={styles.caption}>
          <AppText variant="label" numberOfLines={1}>
            {record.title}
          </AppText>
          <AppText variant="footnote" color="textMuted" numberOfLines={1}>
            {editLabel}
          </AppText>
        </View>
        <View style={styles.pill}>
          {record.isConflictCopy && (
            <StatusPill label={t("conflictCopy")} tone="warning" icon="copy-outline" />
          )}
          <ScoreHomeworkPill scoreId={record.id} />
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-vertical"
          label={t("actions", { title: record.title })}
          onPress={() => onOpenMenu(record)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    thumbnail: { height: THUMBNAIL_HEIGHT, paddingHorizontal: SPACING.sm },
    placeholder: { flex: 1, alignItems: "center", justifyContent: "center" },
    caption: {
      paddingVertical: SPACING.sm,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.xxl,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    pill: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
    menu: { position: "absolute", right: -SPACING.xs, bottom: 5 },
  }),
);
