import { createBackupXml, createMusicXml, createNoteXml } from "@/test/factories/musicXml";
import { parseEvents } from "@/test/factories/scores";

import { importMusicXml } from "./importMusicXml";

const WHOLE_NOTE = createNoteXml("C4", 4);

function importMeasure(elements, options) {
  return importMusicXml(createMusicXml([elements.join("")], options)).score.measures[0];
}

it("fills the gaps of a voice with hidden rests", () => {
  const { staves } = importMeasure([
    createNoteXml("C5", 4),
    createBackupXml(3),
    createNoteXml("E4", 1, "<voice>2</voice>"),
  ]);

  expect(staves[0].voices).toEqual([parseEvents("C5/1"), parseEvents("s E4 s/2")]);
});

it("moves a chord note of another length to a voice of its own", () => {
  const { staves } = importMeasure([createNoteXml("C5", 4), createNoteXml("E4", 2, "<chord/>")]);

  expect(staves[0].voices).toEqual([parseEvents("C5/1"), parseEvents("E4/2 s/2")]);
});

it("keeps a cross-staff note on the staff that shows it", () => {
  const { staves } = importMeasure(
    [createNoteXml("C4", 2, "<staff>1</staff>"), createNoteXml("C3", 2, "<staff>2</staff>")],
    { attributes: "<staves>2</staves>" },
  );

  expect(staves[1].voices).toEqual([parseEvents("s/2 C3/2")]);
});

it.each([[[85, 85, 85]], [[85, 86, 85]]])("makes the rounded triplet %j exact", (durations) => {
  const ratio = "<actual-notes>3</actual-notes><normal-notes>2</normal-notes>";
  const triplet = `<type>eighth</type><time-modification>${ratio}</time-modification>`;
  const notes = durations.map((duration) => createNoteXml("C4", duration, triplet));

  const { staves } = importMeasure(notes, { divisions: 256 });

  expect(staves[0].voices).toEqual([parseEvents("C4/8t C4/8t C4/8t")]);
});

it("keeps the stems of a first voice that lies below the second", () => {
  const { staves } = importMeasure([
    createNoteXml("C4", 2, "<voice>1</voice><stem>down</stem>"),
    createBackupXml(2),
    createNoteXml("C5", 2, "<voice>2</voice><stem>up</stem>"),
  ]);

  expect(staves[0].reversedVoiceIndices).toEqual([0, 1]);
});

it.each([
  ["Dm7", "<harmony><root><root-step>D</root-step></root><kind>minor-seventh</kind></harmony>"],
  ["V65", '<harmony><function>V65</function><kind text="">none</kind></harmony>'],
  [
    "ii6",
    `<harmony><numeral><numeral-root>2</numeral-root></numeral>
     <kind>minor</kind><inversion>1</inversion></harmony>`,
  ],
  [
    "#6",
    `<figured-bass><figure><figure-number>6</figure-number><suffix>sharp</suffix></figure>
     </figured-bass>`,
  ],
])("reads the label %s", (expectedText, xml) => {
  expect(importMeasure([xml, WHOLE_NOTE]).annotations).toMatchObject([{ text: expectedText }]);
});

it("reads a timewise score", () => {
  const part = `<part id="P1">${WHOLE_NOTE}</part>`;

  const { score } = importMusicXml(`<score-timewise><measure>${part}</measure></score-timewise>`);

  expect(score.measures[0].staves[0].voices).toEqual([parseEvents("C4/1")]);
});

it.each([
  ["lyrics", "<lyric><text>la</text></lyric>"],
  ["ornaments", "<notations><ornaments><trill-mark/></ornaments></notations>"],
  ["graceNotes", "<grace/>"],
  ["ties", '<tie type="start"/>'],
])("lists omitted %s", (expectedOmission, xml) => {
  const { omissions } = importMusicXml(createMusicXml([createNoteXml("C4", 4, xml)]));

  expect(omissions).toEqual([expectedOmission]);
});
