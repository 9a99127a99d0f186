import type { ReactNode } from "react";

import { useLocale } from "@/hooks/useLocale";
import type { NumberedChapter } from "@/store/book/book.slice";
import { listChapterBlocks } from "@/utils/chapterText";

import ExampleCard from "./ExampleCard";
import MarkdownText from "./MarkdownText";

type ChapterBodyProps = { chapter: NumberedChapter };

export default function ChapterBody({ chapter }: ChapterBodyProps): ReactNode {
  const { language } = useLocale();
  return listChapterBlocks(chapter, language).map((block, index) =>
    typeof block === "string" ? (
      <MarkdownText key={index} text={block} />
    ) : (
      <ExampleCard key={index} chapter={chapter} example={block} />
    ),
  );
}
