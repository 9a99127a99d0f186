import { insertMeasures, resizeFirstMeasure } from "./measures";
import { createBlankVoice } from "./voices";
import { type Clef, CLEFS } from "../score/clef";
import type { Ticks } from "../score/duration";
import type { Score } from "../score/model";
import { getFullMeasureTicks, type TimeSignature } from "../score/timeSignature";
import type { Key } from "../theory/key";

const INITIAL_MEASURE_COUNT = 8;
const { treble, octaveTreble, alto, bass } = CLEFS;

/** The clefs of each part, by part. */
const TEMPLATE_PARTS = {
  fourPart: { choir: [treble, bass] },
  openScore: { soprano: [treble], alto: [treble], tenor: [octaveTreble], bass: [bass] },
  piano: { piano: [treble, bass] },
  melody: { melody: [treble] },
  stringQuartet: { firstViolin: [treble], secondViolin: [treble], viola: [alto], cello: [bass] },
};

export type TemplateId = keyof typeof TEMPLATE_PARTS;
type PartId = { [Id in TemplateId]: keyof (typeof TEMPLATE_PARTS)[Id] }[TemplateId];

export const TEMPLATE_IDS = Object.keys(TEMPLATE_PARTS) as TemplateId[];

interface TemplateOptions extends Pick<Score, "title" | "figureConvention"> {
  readonly templateId: TemplateId;
  readonly key: Key;
  readonly timeSignature: TimeSignature;
  /** 0 for no pickup. */
  readonly pickupTicks: Ticks;
  readonly getPartName: (partId: PartId) => string;
}

export function createTemplateScore(options: TemplateOptions): Score {
  const { templateId, title, figureConvention, key, timeSignature, pickupTicks } = options;
  const partClefs = Object.entries(TEMPLATE_PARTS[templateId]) as [PartId, Clef[]][];
  const ticks = getFullMeasureTicks(timeSignature);
  const voiceIndices = templateId === "fourPart" ? [0, 1] : [0];
  const voices = voiceIndices.map((voiceIndex) => createBlankVoice(ticks, voiceIndex));
  const staves = partClefs.flatMap(([, clefs]) => clefs.map((clef) => ({ clef, key, voices })));
  const score: Score = {
    title,
    figureConvention,
    parts: partClefs.map(([id, clefs]) => ({
      name: options.getPartName(id),
      staffCount: clefs.length,
    })),
    measures: [{ timeSignature, ticks, staves, annotations: [] }],
  };
  return pickupTicks > 0 && pickupTicks < ticks
    ? insertMeasures(resizeFirstMeasure(score, pickupTicks), 1, INITIAL_MEASURE_COUNT)
    : insertMeasures(score, 1, INITIAL_MEASURE_COUNT - 1);
}
