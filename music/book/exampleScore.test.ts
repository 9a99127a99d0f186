import CHAPTERS from "@/server/tierce/curriculum/book/chapters.json";
import { createExample } from "@/test/factories/book";
import { EXERCISES } from "@/test/factories/exercises";

import { createExampleScore } from "./exampleScore";
import { exportMusicXml } from "../formats/musicxml/exportMusicXml";
import { checkScoreHarmony } from "../harmony/scoreCheck";
import { RULE_SEVERITIES } from "../harmony/violation";

const EXAMPLES = CHAPTERS.flatMap(({ examples }) => examples);
const FOUR_PART_EXAMPLES = EXAMPLES.filter(
  ({ notation }) => notation.staves.flatMap(({ voices }) => voices).length === 4,
);

it("returns undefined for malformed MusicXML", () => {
  expect(createExampleScore(createExample({ musicXml: "<score" }), "standard")).toBeUndefined();
});

describe("the starter book", () => {
  it.each(FOUR_PART_EXAMPLES)("breaks only the declared rules in: $caption.en", (example) => {
    const findings = checkScoreHarmony(createExampleScore(example, "standard"));

    const ruleIds = new Set(findings.map(({ violation }) => violation.rule));

    expect(ruleIds).toEqual(new Set(example.notation.brokenRuleIds));
  });

  it.each(EXAMPLES)("reads the same from MusicXML: $caption.en", (example) => {
    const musicXml = exportMusicXml(createExampleScore(example, "french"));

    const score = createExampleScore(createExample({ musicXml }), "french");

    expect(exportMusicXml(score)).toBe(musicXml);
  });

  it("explains each rule in exactly one chapter", () => {
    const ruleIds = CHAPTERS.flatMap((chapter) => chapter.ruleIds);

    expect(ruleIds.sort()).toEqual(Object.keys(RULE_SEVERITIES).sort());
  });

  it("links to every exercise", () => {
    const exerciseIds = new Set(CHAPTERS.flatMap((chapter) => chapter.exerciseIds));

    expect(exerciseIds).toEqual(new Set(EXERCISES.map(({ id }) => id)));
  });
});
