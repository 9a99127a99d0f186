import { getItem, getLastItem } from "../../arrays";
import { formatPath, type Shape, translateShape } from "../shapes";
import type { SystemPlan } from "../systemPlan";
import { type DrawnStaff, drawStaff } from "./drawStaff";
import { drawFrame, drawStaffLines, stackStaves } from "./frame";
import { placeMeasures } from "./justification";
import { getLabelBounds, type PlacedLabel } from "./labelPlacement";
import { getCenterX, type PlacedEvent } from "./placedEvent";
import type { EngravedEvent, EngravedSystem } from "./types";

type StackedStaff = DrawnStaff & { readonly staffIndex: number; readonly top: number };

const systemCache = new WeakMap<SystemPlan, EngravedSystem>();

/** Turns a plan into paths and bounds. The screen, thumbnails and print all use this result. */
export function engraveSystem(plan: SystemPlan): EngravedSystem {
  const system = systemCache.get(plan) ?? drawSystem(plan);
  systemCache.set(plan, system);
  return system;
}

function drawSystem(plan: SystemPlan): EngravedSystem {
  const width = Math.max(plan.targetWidth, plan.minWidth);
  const measures = placeMeasures(plan);
  const drawnStaves = getItem(measures, 0).layout.staves.map((_, staffIndex) =>
    drawStaff(plan, measures, staffIndex, width),
  );
  const { staffTops, height } = stackStaves(drawnStaves.map((staff) => staff.skyline));
  const staves = drawnStaves.map((staff, staffIndex): StackedStaff => ({
    ...staff,
    staffIndex,
    top: getItem(staffTops, staffIndex),
  }));
  const labels = staves.flatMap(({ labels, top }) =>
    labels.map((placed): PlacedLabel => ({ ...placed, y: placed.y + top })),
  );

  return {
    width,
    height,
    staffTops,
    measures,
    staffLinesPath: formatPath(
      drawStaffLines(plan.staffLeft, getLastItem(measures).end, staffTops),
    ),
    symbolsPath:
      formatPath(drawFrame(plan, measures, staffTops)) +
      staves.map(({ symbols, top }) => formatPath(symbols, top)).join("") +
      formatPath(listLabelShapes(labels, "strokes")),
    labelsPath: formatPath(listLabelShapes(labels, "shapes")),
    textRuns: labels.flatMap(({ label, x, y }) =>
      label.textRuns.map((run) => ({ ...run, x: x + run.x, y: y + run.y })),
    ),
    annotations: labels.flatMap((placed) =>
      placed.source ? { ...placed.source, ...getLabelBounds(placed) } : [],
    ),
    voices: staves.flatMap(({ voices, staffIndex, top }) =>
      voices.map(({ shapes }, voiceIndex) => ({
        staffIndex,
        voiceIndex,
        path: formatPath(shapes, top),
      })),
    ),
    events: staves.flatMap((staff) =>
      staff.voices.flatMap(({ events }) => events.map((placed) => finishEvent(placed, staff))),
    ),
  };
}

function listLabelShapes(labels: readonly PlacedLabel[], field: "shapes" | "strokes"): Shape[] {
  return labels.flatMap(({ label, x, y }) =>
    label[field].map((shape) => translateShape(shape, x, y)),
  );
}

function finishEvent(placed: PlacedEvent, { staffIndex, top }: StackedStaff): EngravedEvent {
  const { event, offset, voiceIndex, noteheads } = placed.layout;
  const x = getCenterX(placed);
  return {
    measureIndex: placed.measure.measureIndex,
    offset,
    staffIndex,
    voiceIndex,
    event,
    x,
    notes: noteheads.map((head) => ({ pitch: head.note.pitch, x: x + head.x, y: top + head.y })),
    path: formatPath(placed.shapes, top),
  };
}
