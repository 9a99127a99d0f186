import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import { SPACING } from "@/constants/theme";
import { useLocale } from "@/hooks/useLocale";
import { selectChapters } from "@/store/book/book.slice";
import { selectReadChapterIds } from "@/store/book/readMarks";
import { useAppSelector } from "@/store/hooks";

import BookProgress from "./BookProgress";

type BookCardProps = { onOpen: () => void };

/** The School tab's entry to the book, with the first unread chapter. */
export default function BookCard({ onOpen }: BookCardProps): ReactNode {
  const { t } = useTranslation("book");
  const { language } = useLocale();
  const chapters = useAppSelector(selectChapters) ?? [];
  const readIds = useAppSelector(selectReadChapterIds);
  const unreadChapter = chapters.find(({ id }) => !readIds.includes(id));
  const nextStep =
    unreadChapter &&
    t(readIds.length > 0 ? "continue" : "start", {
      number: unreadChapter.number,
      title: unreadChapter.title[language],
    });
  return (
    <Card isFlush>
      <ListRow
        title={t("title")}
        subtitle={nextStep ?? t("summary")}
        leading={<IconTile icon="book-outline" />}
        onPress={onOpen}
      />
      {chapters.length > 0 && (
        <View style={styles.progress}>
          <BookProgress chapters={chapters} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
