// Draws one staff of a system, in coordinates whose y = 0 is its top line.
import { getItem } from "../../arrays";
import { listPartStaves } from "../../score/parts";
import { findTupletRanges } from "../../score/tuplets";
import type { Bounds } from "../glyphs";
import { createLabel } from "../labels/label";
import { hasStem } from "../measure/noteheads";
import type { VoiceLayout } from "../measure/types";
import { UP } from "../metrics";
import { type Shape, translateShape } from "../shapes";
import type { SignatureBlock } from "../signatureBlocks";
import type { SystemPlan } from "../systemPlan";
import { drawArticulations } from "./articulations";
import { drawBeamGroup } from "./beams";
import { placeEndings } from "./endings";
import { getOffsetX, type PlacedMeasure } from "./justification";
import { placeAnnotations, type PlacedLabel, placeOnBaseline } from "./labelPlacement";
import { drawLedgerLines, type PlacedEvent, placeEvent } from "./placedEvent";
import { Skyline } from "./skyline";
import { drawSlurs } from "./slurs";
import { drawFreeStem } from "./stems";
import { drawTies } from "./ties";
import { drawTuplet } from "./tuplets";

const CAPTION_FONT_SIZE = 1.3;
/** Keeps a part name clear of the line that joins the staves. */
const CAPTION_INSET = 0.6;

export interface DrawnVoice {
  readonly events: PlacedEvent[];
  /** Beams, tuplet marks, ties and slurs. */
  readonly shapes: Shape[];
}

export interface DrawnStaff {
  readonly voices: readonly DrawnVoice[];
  readonly symbols: readonly Shape[];
  readonly labels: readonly PlacedLabel[];
  readonly skyline: Skyline;
}

export function drawStaff(
  plan: SystemPlan,
  measures: readonly PlacedMeasure[],
  staffIndex: number,
  systemWidth: number,
): DrawnStaff {
  const voices = drawVoices(measures, staffIndex);
  const symbols = drawSignatures(plan, measures, staffIndex);
  const skyline = new Skyline(systemWidth);
  const addToSkyline = (bounds: Bounds): void => skyline.addBounds(bounds);
  symbols.forEach(addToSkyline);
  voices.forEach(({ events, shapes }) => {
    shapes.flatMap((shape) => shape.segments ?? shape).forEach(addToSkyline);
    events.forEach((placed) => {
      placed.shapes.forEach(addToSkyline);
      symbols.push(...drawLedgerLines(placed));
    });
  });
  const labels = [
    ...placeCaption(plan, staffIndex, skyline),
    ...placeAnnotations(measures, staffIndex, skyline, systemWidth),
    ...(staffIndex === 0 ? placeEndings(measures, skyline) : []),
  ];
  return { voices, symbols, labels, skyline };
}

function drawVoices(measures: readonly PlacedMeasure[], staffIndex: number): DrawnVoice[] {
  const voices: DrawnVoice[] = [];
  measures.forEach((measure) =>
    getItem(measure.layout.staves, staffIndex).voices.forEach((layout, voiceIndex) => {
      drawMeasureVoice(layout, measure, (voices[voiceIndex] ??= { events: [], shapes: [] }));
    }),
  );
  voices.forEach(({ events, shapes }) => shapes.push(...drawTies(events), ...drawSlurs(events)));
  return voices;
}

function drawMeasureVoice(layout: VoiceLayout, measure: PlacedMeasure, voice: DrawnVoice): void {
  const events = layout.events.map((eventLayout) => placeEvent(eventLayout, measure));
  layout.beamRanges.forEach(({ start, end }) => {
    voice.shapes.push(...drawBeamGroup(events.slice(start, end)));
  });
  events.forEach((placed) => {
    if (!placed.layout.isBeamed && hasStem(placed.layout)) {
      drawFreeStem(placed);
    }
    drawArticulations(placed);
  });
  findTupletRanges(layout.events.map(({ event }) => event)).forEach(({ start, end }) => {
    voice.shapes.push(...drawTuplet(events.slice(start, end)));
  });
  voice.events.push(...events);
}

function drawSignatures(
  plan: SystemPlan,
  measures: readonly PlacedMeasure[],
  staffIndex: number,
): Shape[] {
  const placeBlock = (block: SignatureBlock, x: number): Shape[] =>
    (block.shapesByStaff[staffIndex] ?? []).map((shape) => translateShape(shape, x, 0));
  return placeBlock(plan.start, plan.staffLeft).concat(
    measures.flatMap((measure) => [
      ...getItem(measure.layout.staves, staffIndex).clefChanges.map(({ offset, shape }) =>
        translateShape(shape, getOffsetX(measure, offset), 0),
      ),
      ...placeBlock(measure.change.beforeBarline, measure.right),
      ...placeBlock(measure.change.afterBarline, measure.barlineRight),
    ]),
  );
}

function placeCaption(plan: SystemPlan, staffIndex: number, skyline: Skyline): PlacedLabel[] {
  const text = getCaption(plan, staffIndex);
  if (!text) {
    return [];
  }
  const label = createLabel([], [{ text, fontSize: CAPTION_FONT_SIZE, x: 0, y: 0 }]);
  return placeOnBaseline([{ label, x: plan.staffLeft + CAPTION_INSET }], UP, skyline);
}

/** Part names stand above their staves in the first system, because a phone has no side margin. */
function getCaption(plan: SystemPlan, staffIndex: number): string | undefined {
  if (plan.firstMeasureIndex > 0) {
    return staffIndex === 0 ? String(plan.firstMeasureNumber) : undefined;
  }
  const part = listPartStaves(plan.parts).find(({ start }) => start === staffIndex);
  return plan.parts.length > 1 ? part?.name : undefined;
}
