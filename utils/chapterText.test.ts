import { createChapter, createExample } from "@/test/factories/book";

import { listChapterBlocks, searchChapter } from "./chapterText";

const EXAMPLE = createExample();

it.each(["A\n\n[example 1]\n\nB", "A\r\n [Exemple 1] \r\nB"])(
  "embeds the example of %j",
  (body) => {
    const chapter = createChapter({ body, examples: [EXAMPLE] });

    expect(listChapterBlocks(chapter, "en")).toEqual(["A", EXAMPLE, "B"]);
  },
);

it("appends an example that the text does not embed", () => {
  const chapter = createChapter({ body: "A", examples: [EXAMPLE] });

  expect(listChapterBlocks(chapter, "en")).toEqual(["A", EXAMPLE]);
});

it("omits the line of a deleted example", () => {
  expect(listChapterBlocks(createChapter({ body: "A\n[example 2]" }), "en")).toEqual(["A"]);
});

it("finds a sentence whatever its case, accents and markup", () => {
  const chapter = createChapter({ body: "Une période. L’**antécédent** interroge." });

  expect(searchChapter(chapter, "fr", "L'ANTECEDENT")).toEqual({
    excerpt: "L’antécédent interroge.",
  });
});

it("requires every search word", () => {
  expect(searchChapter(createChapter({ body: "Half" }), "en", "half plagal")).toBeUndefined();
});
