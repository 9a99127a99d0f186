import { createScore } from "@/test/factories/scores";

import { createPrintDocument } from "./printDocument";

const MARKUP_TEXT = '<b>Chœur & "fa♯"';
const SCORE = createScore([["C4/1"]]);
const ANNOTATION = { kind: "text", text: MARKUP_TEXT, offset: 0, staffIndex: 0 };

it.each([
  ["title", { ...SCORE, title: MARKUP_TEXT }, {}],
  ["composer", { ...SCORE, composer: MARKUP_TEXT }, {}],
  ["annotation", createScore([["C4/1"]], { annotations: [[ANNOTATION]] }), {}],
  ["closing paragraph", SCORE, { paragraphs: [MARKUP_TEXT] }],
])("prints markup in the %s as text", (_, score, options) => {
  const html = createPrintDocument(score, options);

  expect(html).toContain("&lt;b&gt;Chœur &amp; &quot;fa♯&quot;");
  expect(html).not.toContain("<b>");
});

it("loads no external resource", () => {
  expect(createPrintDocument(SCORE)).not.toMatch(/https?:|url\(|src=|href=|@import/);
});

it("draws the extra layer over the notes", () => {
  const renderLayer = (system) => `<circle r="${system.events.length}"/>`;

  expect(createPrintDocument(SCORE, { renderLayer })).toContain('<circle r="1"/></svg>');
});
