import type { ChapterExample, Schemas } from "@/types/resources";

import { getItem, getLastItem, sumBy } from "../arrays";
import { ImportError } from "../formats/musicxml/importError";
import { importMusicXml } from "../formats/musicxml/importMusicXml";
import { checkScoreHarmony } from "../harmony/scoreCheck";
import type { Annotation, Score, ScorePosition } from "../score/model";
import { parseNotationText } from "../score/notationText";
import { type FigureConvention, formatFigures } from "../theory/figuredBass";
import { formatFrenchLabel } from "../theory/frenchLabel";
import { getKeyFifths, parseKey } from "../theory/key";
import { parseProgression } from "../theory/progression";

type ExampleNotation = Schemas["ExampleNotation"];
type Label = Pick<Annotation, "kind" | "text">;

/** Returns undefined if the example's MusicXML cannot be imported. */
export function createExampleScore(
  { notation, musicXml }: ChapterExample,
  convention: FigureConvention,
): Score | undefined {
  if (notation) {
    return createLabelledScore(notation, convention);
  }
  try {
    return importMusicXml(musicXml ?? "").score;
  } catch (error) {
    if (error instanceof ImportError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the notes with which an example breaks a rule on purpose. */
export function listFaultPositions({ notation }: ChapterExample): ScorePosition[] {
  if (!notation?.brokenRuleIds.length) {
    return [];
  }
  const findings = checkScoreHarmony(createLabelledScore(notation, "standard")) ?? [];
  return findings.flatMap(({ positions }) => positions);
}

function createLabelledScore(notation: ExampleNotation, figureConvention: FigureConvention): Score {
  const score = parseNotationText(notation);
  const staffIndex = notation.staves.length - 1;
  const remainingLabels = listChordLabels(notation, figureConvention);
  const measures = score.measures.map((measure) => {
    const bassEvents = getLastItem(getItem(measure.staves, staffIndex).voices);
    const annotations = bassEvents.flatMap((_, eventIndex) => {
      const offset = sumBy(bassEvents.slice(0, eventIndex), ({ duration }) => duration.ticks);
      return (remainingLabels.shift() ?? []).map((label) => ({ ...label, offset, staffIndex }));
    });
    return { ...measure, annotations };
  });
  return { ...score, figureConvention, measures };
}

function listChordLabels(notation: ExampleNotation, convention: FigureConvention): Label[][] {
  const key = parseKey(notation.key);
  const numerals = notation.numerals ? `${notation.key}:${notation.numerals}`.split(" ") : [];
  if (convention === "standard") {
    return numerals.map((text) => [{ kind: "romanNumeral", text }]);
  }
  return parseProgression(numerals, key).map(({ arrival }, index) => [
    { kind: "figuredBass", text: formatFigures(arrival, getKeyFifths(key), convention) },
    { kind: "romanNumeral", text: formatFrenchLabel(getItem(numerals, index)) },
  ]);
}
