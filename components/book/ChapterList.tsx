import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import EmptyState from "@/components/common/EmptyState";
import TextField from "@/components/common/TextField";
import { useLocale } from "@/hooks/useLocale";
import type { NumberedChapter } from "@/store/book/book.slice";
import { searchChapter } from "@/utils/chapterText";

import BookProgress from "./BookProgress";
import ChapterRow from "./ChapterRow";

type ChapterListProps = {
  chapters: readonly NumberedChapter[];
  onOpen: (chapterId: string) => void;
};

export default function ChapterList({ chapters, onOpen }: ChapterListProps): ReactNode {
  const { t } = useTranslation("book");
  const { language } = useLocale();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const rows = chapters.flatMap((chapter) => {
    const match = searchChapter(chapter, language, deferredSearchText);
    if (!match) {
      return [];
    }
    return (
      <ChapterRow
        key={chapter.id}
        chapter={chapter}
        excerpt={match.excerpt}
        onPress={() => onOpen(chapter.id)}
      />
    );
  });

  return (
    <>
      <Card>
        <BookProgress chapters={chapters} />
      </Card>
      <TextField
        label={t("search")}
        placeholder={t("searchPlaceholder")}
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {rows.length > 0 ? (
        <CardList>{rows}</CardList>
      ) : (
        <EmptyState title={t("noMatch")} hint={t("noMatchHint")}>
          <Button label={t("clearSearch")} variant="tonal" onPress={() => setSearchText("")} />
        </EmptyState>
      )}
    </>
  );
}
