import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import ListRow from "@/components/common/ListRow";
import { RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import type { NumberedChapter } from "@/store/book/book.slice";
import { selectReadChapterIds } from "@/store/book/readMarks";
import { useAppSelector } from "@/store/hooks";

type ChapterRowProps = { chapter: NumberedChapter; excerpt?: string; onPress: () => void };

export default function ChapterRow({ chapter, excerpt, onPress }: ChapterRowProps): ReactNode {
  const { t } = useTranslation("book");
  const styles = useStyles();
  const { language } = useLocale();
  const isRead = useAppSelector(selectReadChapterIds).includes(chapter.id);
  const { videoRef, examples, exerciseIds } = chapter;
  const contents = [
    videoRef && t("video.label"),
    examples.length > 0 && t("exampleCount", { count: examples.length }),
    exerciseIds.length > 0 && t("exerciseCount", { count: exerciseIds.length }),
  ];
  return (
    <ListRow
      title={chapter.title[language]}
      subtitle={excerpt ?? contents.filter(Boolean).join(" · ")}
      leading={
        <View style={[styles.number, isRead && styles.readNumber]}>
          <AppText variant="title2" color={isRead ? "primary" : "textSecondary"} isCompact>
            {chapter.number}
          </AppText>
        </View>
      }
      trailing={
        isRead && (
          <View role="img" aria-label={t("read")}>
            <Icon name="checkmark-circle" color="brand" />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    number: {
      minWidth: 38,
      height: 38,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceMuted,
    },
    readNumber: { backgroundColor: colors.primarySubtle },
  }),
);
