import { groupBy } from "../../arrays";
import type { AnnotationKind, Measure, StaffMeasure } from "../../score/model";
import { getRepeatStartWidth } from "../barlines";
import { GLYPHS } from "../glyphs";
import { layoutStaff } from "./layoutStaff";
import { spaceColumns } from "./spacing";
import type { AnnotationLayout, Extent, MeasureLayout, StaffLayout } from "./types";
import type { StaffContext } from "./voiceEvents";
import { layoutAnnotation } from "../labels/annotationLabel";

/** Labels are anchored at the centre of a notehead, this far from the column. */
export const LABEL_ANCHOR_X = GLYPHS.noteheadBlack.advance / 2;

/** The kinds that share one baseline along a system, and so must not overlap horizontally. */
export const ALIGNED_KINDS: readonly AnnotationKind[] = [
  "romanNumeral",
  "figuredBass",
  "chordSymbol",
];

const LABEL_MARGIN = 0.15;

const measureCache = new WeakMap<
  Measure,
  { previous: Measure | undefined; layout: MeasureLayout }
>();
const staffCache = new WeakMap<StaffMeasure, { context: StaffContext; layout: StaffLayout }>();

/** `previous` supplies incoming ties and cautionary accidentals. Results are cached by reference. */
export function layoutMeasure(measure: Measure, previous: Measure | undefined): MeasureLayout {
  const cached = measureCache.get(measure);
  if (cached && cached.previous === previous) {
    return cached.layout;
  }
  const layout = computeMeasureLayout(measure, previous);
  measureCache.set(measure, { previous, layout });
  return layout;
}

function computeMeasureLayout(measure: Measure, previous: Measure | undefined): MeasureLayout {
  const staves = measure.staves.map((staff, staffIndex) =>
    getStaffLayout({ measure, staff, previousStaff: previous?.staves[staffIndex] }),
  );
  const annotations = measure.annotations.map((annotation) => ({
    annotation,
    label: layoutAnnotation(annotation),
  }));
  const rows = [...staves.map((staff) => staff.extents), ...listLabelRows(annotations)];
  const { columns, leadingWidth, width } = spaceColumns(rows, measure.ticks);
  const repeatWidth = getRepeatStartWidth(measure);
  return {
    measure,
    staves,
    annotations,
    columns,
    leadingWidth: repeatWidth + leadingWidth,
    minWidth: repeatWidth + width,
  };
}

function getStaffLayout(context: StaffContext): StaffLayout {
  const cached = staffCache.get(context.staff);
  if (cached && isEquivalentContext(cached.context, context)) {
    return cached.layout;
  }
  const layout = layoutStaff(context);
  staffCache.set(context.staff, { context, layout });
  return layout;
}

function isEquivalentContext(first: StaffContext, second: StaffContext): boolean {
  return (
    first.previousStaff === second.previousStaff &&
    first.measure.timeSignature === second.measure.timeSignature &&
    first.measure.ticks === second.measure.ticks
  );
}

function listLabelRows(annotations: readonly AnnotationLayout[]): Extent[][] {
  const rows = groupBy(
    annotations.filter(({ annotation }) => ALIGNED_KINDS.includes(annotation.kind)),
    ({ annotation }) => `${annotation.kind} ${annotation.staffIndex}`,
  );
  return [...rows.values()].map((row) =>
    row.map(({ annotation, label }) => ({
      offset: annotation.offset,
      left: LABEL_ANCHOR_X + label.left - LABEL_MARGIN,
      right: LABEL_ANCHOR_X + label.right + LABEL_MARGIN,
    })),
  );
}
