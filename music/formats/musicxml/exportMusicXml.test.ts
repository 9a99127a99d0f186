import fc from "fast-check";

import { arbitraryScore } from "@/test/factories/arbitraryScores";
import { createScore } from "@/test/factories/scores";

import { exportMusicXml } from "./exportMusicXml";
import { importMusicXml } from "./importMusicXml";

function exportAnnotation(kind, text) {
  const annotations = [[{ kind, text, offset: 0, staffIndex: 0 }]];
  return exportMusicXml(createScore([["C4/1"]], { annotations }));
}

it("writes any score so that import restores it exactly", () => {
  fc.assert(
    fc.property(arbitraryScore, fc.boolean(), (score, includesEngraving) => {
      const xml = exportMusicXml(score, { includesEngraving });

      expect(importMusicXml(xml)).toEqual({ score, omissions: [] });
    }),
  );
});

it.each([
  ["a tie into it", "D4/1~ | D4/1"],
  ["finer divisions", "C4/8 C4/8 C4/2. | D4/1"],
])("rewrites an unchanged measure after an edit that adds %s", (_, editedVoice) => {
  const score = createScore([["C4/1 | D4/1"]]);
  const uncachedScore = createScore([[editedVoice]]);
  exportMusicXml(score);

  const xml = exportMusicXml({
    ...score,
    measures: [uncachedScore.measures[0], score.measures[1]],
  });

  expect(xml).toBe(exportMusicXml(uncachedScore));
});

it.each([
  ["chordSymbol", "Bbm7/F", '<kind text="m7">minor-seventh</kind><bass><bass-step>F</bass-step>'],
  ["romanNumeral", "V65", '<numeral-root text="V65">5</numeral-root>'],
  ["figuredBass", "+4", "<prefix>plus</prefix><figure-number>4</figure-number>"],
  ["dynamic", "mf", "<dynamics><mf/></dynamics>"],
])("writes the %s %s in MusicXML's own elements", (kind, text, expectedXml) => {
  expect(exportAnnotation(kind, text)).toContain(expectedXml);
});

it("writes accidentals, stems and beams for other programs", () => {
  const xml = exportMusicXml(createScore([["F#4/8 G4/8 r/2."]]), { includesEngraving: true });

  expect(xml).toContain(
    '<accidental>sharp</accidental><stem>up</stem><beam number="1">begin</beam>',
  );
});

it("removes characters that XML cannot hold", () => {
  const xml = exportMusicXml({ ...createScore([["C4/1"]]), title: "A\u0000ir\ud800 𝄞" });

  expect(importMusicXml(xml).score.title).toBe("Air 𝄞");
});
