import { getItem, getLastItem } from "../arrays";
import { EditRefusedError } from "./refusal";
import { updateStaff } from "./updateScore";
import { createBlankVoice } from "./voices";
import { type Clef, isSameClef } from "../score/clef";
import { getClefAt } from "../score/events";
import { MAX_STAFF_COUNT } from "../score/limits";
import type { Annotation, Score, ScorePosition } from "../score/model";
import { listPartStaves } from "../score/parts";
import { formatKey, type Key } from "../theory/key";

export function getStaffCount(score: Score): number {
  return getItem(score.measures, 0).staves.length;
}

/** Adds an empty staff below the others. */
export function addStaff(score: Score, clef: Clef): Score {
  if (getStaffCount(score) >= MAX_STAFF_COUNT) {
    throw new EditRefusedError("tooManyStaves");
  }
  const measures = score.measures.map((measure) => {
    const { key } = getLastItem(measure.staves);
    const staff = { clef, key, voices: [createBlankVoice(measure.ticks, 0)] };
    return { ...measure, staves: [...measure.staves, staff] };
  });
  return { ...score, parts: [...score.parts, { name: "", staffCount: 1 }], measures };
}

/** Removes a staff with its dynamics. Its tempo marks and analysis move to a neighbour. */
export function removeStaff(score: Score, staffIndex: number): Score {
  if (getStaffCount(score) === 1) {
    throw new EditRefusedError("lastStaff");
  }
  const parts = listPartStaves(score.parts)
    .map(({ start, end, ...part }) =>
      staffIndex >= start && staffIndex < end ? { ...part, staffCount: part.staffCount - 1 } : part,
    )
    .filter((part) => part.staffCount > 0);
  const moveAnnotation = (annotation: Annotation): Annotation =>
    annotation.staffIndex < staffIndex
      ? annotation
      : { ...annotation, staffIndex: Math.max(0, annotation.staffIndex - 1) };
  const measures = score.measures.map((measure) => ({
    ...measure,
    staves: measure.staves.filter((_, index) => index !== staffIndex),
    annotations: measure.annotations
      .filter((annotation) => annotation.kind !== "dynamic" || annotation.staffIndex !== staffIndex)
      .map(moveAnnotation),
  }));
  return { ...score, parts, measures };
}

/** Sets the clef of a staff from `position` to its next clef change. */
export function setClef(score: Score, position: ScorePosition, clef: Clef): Score {
  const { measureIndex, staffIndex, offset } = position;
  const measures = score.measures.slice();
  const measure = getItem(measures, measureIndex);
  const staff = getItem(measure.staves, staffIndex);
  const oldClef = getClefAt(staff, offset);
  const earlierChanges = staff.clefChanges?.filter((change) => change.offset < offset) ?? [];
  const laterChanges = staff.clefChanges?.filter((change) => change.offset > offset) ?? [];
  const isInnerChange = offset > 0 && !isSameClef(getClefAt(staff, offset - 1), clef);
  const clefChanges = [
    ...earlierChanges,
    ...(isInnerChange ? [{ offset, clef }] : []),
    ...laterChanges,
  ];
  measures[measureIndex] = updateStaff(measure, staffIndex, () => ({
    ...staff,
    clef: offset === 0 ? clef : staff.clef,
    clefChanges: clefChanges.length > 0 ? clefChanges : undefined,
  }));

  let hasReachedChange = laterChanges.length > 0;
  for (let index = measureIndex + 1; index < measures.length && !hasReachedChange; index++) {
    const nextMeasure = getItem(measures, index);
    const nextStaff = getItem(nextMeasure.staves, staffIndex);
    if (!isSameClef(nextStaff.clef, oldClef)) {
      break;
    }
    measures[index] = updateStaff(nextMeasure, staffIndex, () => ({ ...nextStaff, clef }));
    hasReachedChange = Boolean(nextStaff.clefChanges?.length);
  }
  return { ...score, measures };
}

/** Sets the key of every staff from `measureIndex` to the next key change. Pitches stay. */
export function setKey(score: Score, measureIndex: number, key: Key): Score {
  const keyNames = score.measures.map((measure) => formatKey(getItem(measure.staves, 0).key));
  const measures = score.measures.slice();
  for (let index = measureIndex; keyNames[index] === keyNames[measureIndex]; index++) {
    const measure = getItem(measures, index);
    measures[index] = { ...measure, staves: measure.staves.map((staff) => ({ ...staff, key })) };
  }
  return { ...score, measures };
}
