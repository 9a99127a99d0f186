import type { Chapter, ChapterExample, Language } from "@/types/resources";

import { normalizeText } from "./searchText";

const EXAMPLE_LINE_PATTERN = /^[ \t]*\[ex[ae]mple\s*(\d+)\][ \t]*$/im;
const LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const MARKUP_PATTERN = /^\s*(#+|[->]|\d+\.)\s|[*_`]/gm;

/** Markdown text, or an example. */
type ChapterBlock = string | ChapterExample;

/** Splits a chapter at its `[example N]` lines. Examples that no line embeds follow the text. */
export function listChapterBlocks({ body, examples }: Chapter, language: Language): ChapterBlock[] {
  // `split` puts each captured number at an odd index.
  const blocks = body[language]
    .split(EXAMPLE_LINE_PATTERN)
    .flatMap((part, index): ChapterBlock[] =>
      index % 2 === 0 ? [part.trim()] : examples.filter(({ number }) => number === Number(part)),
    )
    .filter((block) => block !== "");
  return [...blocks, ...examples.filter((example) => !blocks.includes(example))];
}

/**
 * Returns undefined unless the chapter has every word of `searchText`, whatever their case and
 * accents. `excerpt` is the first sentence with all the words or, failing that, with one.
 */
export function searchChapter(
  chapter: Chapter,
  language: Language,
  searchText: string,
): { excerpt?: string } | undefined {
  const words = normalizeText(searchText).match(/\S+/g);
  if (!words) {
    return {};
  }
  const hasAllWords = (text: string): boolean => countWords(text, words) === words.length;
  const plainText = getPlainText(chapter, language);
  if (!hasAllWords(`${chapter.title[language]} ${plainText}`)) {
    return undefined;
  }
  const sentences = plainText.match(/[^\s.!?][^\n.!?]*[.!?]?/g) ?? [];
  const excerpt =
    sentences.find(hasAllWords) ?? sentences.find((sentence) => countWords(sentence, words) > 0);
  return { excerpt };
}

function getPlainText(chapter: Chapter, language: Language): string {
  return listChapterBlocks(chapter, language)
    .map((block) => (typeof block === "string" ? block : block.caption[language]))
    .join("\n")
    .replace(LINK_PATTERN, "$1")
    .replace(MARKUP_PATTERN, "");
}

function countWords(text: string, words: readonly string[]): number {
  const normalizedText = normalizeText(text);
  return words.filter((word) => normalizedText.includes(word)).length;
}
