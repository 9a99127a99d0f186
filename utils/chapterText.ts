import type { Chapter, ChapterExample, Language } from "@/types/resources";

import { normalizeText } from "./searchText";

const EXAMPLE_LINE_PATTERN = /^[ \t]*\[ex[ae]mple\s*(\d+)\][ \t]*$/im;
const LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const MARKUP_PATTERN = /^\s*(#+|[->]|\d+\.)\s|[*_`]/gm;
const SENTENCE_PATTERN = /[^\s.!?][^\n.!?]*[.!?]?/g;

/** Markdown text, or an example. */
type ChapterBlock = string | ChapterExample;
type Sentence = { text: string; normalizedText: string };

const sentenceCaches: Record<Language, WeakMap<Chapter, Sentence[]>> = {
  en: new WeakMap(),
  fr: new WeakMap(),
};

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
  const sentences = listSentences(chapter, language);
  const title = normalizeText(chapter.title[language]);
  const matches = sentences.filter(({ normalizedText }) =>
    words.some((word) => normalizedText.includes(word)),
  );
  const hasAllWords = (text: string): boolean => words.every((word) => text.includes(word));
  if (!hasAllWords([title, ...matches.map(({ normalizedText }) => normalizedText)].join(" "))) {
    return undefined;
  }
  const bestMatch = matches.find(({ normalizedText }) => hasAllWords(normalizedText)) ?? matches[0];
  return { excerpt: bestMatch?.text };
}

/** Cached, because a search reads the whole book at each keystroke. */
function listSentences(chapter: Chapter, language: Language): Sentence[] {
  const cachedSentences = sentenceCaches[language].get(chapter);
  if (cachedSentences) {
    return cachedSentences;
  }
  const texts = getPlainText(chapter, language).match(SENTENCE_PATTERN) ?? [];
  const sentences = texts.map((text) => ({ text, normalizedText: normalizeText(text) }));
  sentenceCaches[language].set(chapter, sentences);
  return sentences;
}

function getPlainText(chapter: Chapter, language: Language): string {
  return listChapterBlocks(chapter, language)
    .map((block) => (typeof block === "string" ? block : block.caption[language]))
    .join("\n")
    .replace(LINK_PATTERN, "$1")
    .replace(MARKUP_PATTERN, "");
}
