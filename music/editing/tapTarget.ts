import { getItem } from "../arrays";
import type { EditorState, NoteSelection, OffsetLister } from "./editorState";
import { listVoiceOffsets } from "./voices";
import { MIDDLE_LINE_Y } from "../engraving/metrics";
import type { Point } from "../engraving/shapes";
import { getOffsetX } from "../engraving/system/justification";
import type { EngravedSystem } from "../engraving/system/types";
import { compareVoices, isShortScore } from "../score/choralVoices";

// In staff spaces.
const NOTE_HIT_RADIUS = 1.5;
const NOTEHEAD_CENTER_X = 0.6;
/** Decides a unison in favour of the caret's voice. */
const OTHER_VOICE_DISTANCE = 0.1;

function findNearest<Item>(items: readonly Item[], getDistance: (item: Item) => number): Item {
  const distances = items.map((item) => Math.abs(getDistance(item)));
  return getItem(items, distances.indexOf(Math.min(...distances)));
}

/** Returns the notehead under `point` or else the nearest beat, on the nearest staff. */
export function findTapTarget(
  { score, caret }: EditorState,
  system: EngravedSystem,
  point: Point,
  listOffsets: OffsetLister = listVoiceOffsets,
): Partial<NoteSelection> {
  const hits = system.events
    .flatMap(({ measureIndex, offset, staffIndex, voiceIndex, notes }) =>
      notes.map(({ x, y }, noteIndex) => {
        const target = { measureIndex, offset, staffIndex, voiceIndex, noteIndex };
        const bias = compareVoices(target, caret) === 0 ? 0 : OTHER_VOICE_DISTANCE;
        return { target, distance: Math.hypot(x - point.x, y - point.y) + bias };
      }),
    )
    .filter(({ distance }) => distance <= NOTE_HIT_RADIUS);
  if (hits.length > 0) {
    return findNearest(hits, ({ distance }) => distance).target;
  }

  const staffTop = findNearest(system.staffTops, (top) => top + MIDDLE_LINE_Y - point.y);
  const staffIndex = system.staffTops.indexOf(staffTop);
  const isLowerVoice = isShortScore(score) && point.y > staffTop + MIDDLE_LINE_Y;
  const voiceIndex = staffIndex === caret.staffIndex ? caret.voiceIndex : Number(isLowerVoice);
  const beats = system.measures.flatMap((engravedMeasure) => {
    const { measureIndex } = engravedMeasure;
    return listOffsets(getItem(score.measures, measureIndex), { staffIndex, voiceIndex }).map(
      (offset) => ({
        target: { measureIndex, offset, staffIndex, voiceIndex },
        x: getOffsetX(engravedMeasure, offset) + NOTEHEAD_CENTER_X,
      }),
    );
  });
  return findNearest(beats, ({ x }) => x - point.x).target;
}
