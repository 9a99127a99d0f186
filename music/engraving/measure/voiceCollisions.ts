// Horizontal offsets between voices that start together on one staff.
import { STEM_LENGTH, STEM_THICKNESS, STEP_HEIGHT, UP } from "../metrics";
import { areTouching, getLeftEdge, getRightEdge, hasStem } from "./noteheads";
import type { EventLayout } from "./types";

/** Enough for the stems of crossed voices to pass beside each other's noteheads. */
const CROSSED_STEM_SHIFT = 0.4;
const SIDE_BY_SIDE_GAP = 0.22;
const INLINE_ACCIDENTAL_GAP = 0.75;

/**
 * Sets the `x` of each chord. Returns the chords that stand directly after their own accidentals,
 * as the second note of F sharp against F natural does.
 */
export function offsetVoices(chords: readonly EventLayout[]): EventLayout[] {
  const separatedChords: EventLayout[] = [];
  chords.forEach((chord, index) => {
    const placedChords = chords.slice(0, index);
    const [first] = placedChords;
    if (placedChords.some((placed) => hasAlteredUnison(placed, chord))) {
      const accidentalWidth = chord.noteheads.reduce(
        (width, notehead) => width + (notehead.accidental?.advance ?? 0),
        0,
      );
      placeAfter(chord, placedChords, accidentalWidth + INLINE_ACCIDENTAL_GAP);
      separatedChords.push(chord);
    } else if (first && index === 1 && first.direction !== chord.direction) {
      const [upper, lower] = first.direction === UP ? [first, chord] : [chord, first];
      offsetOpposedVoices(upper, lower);
    } else if (placedChords.some((placed) => overlapsVertically(placed, chord))) {
      placeAfter(chord, placedChords, SIDE_BY_SIDE_GAP);
    }
  });
  return separatedChords;
}

/** `upper` has its stem up and `lower` its stem down. */
function offsetOpposedVoices(upper: EventLayout, lower: EventLayout): void {
  const distance = lower.topY - upper.bottomY;
  if (distance > STEP_HEIGHT || (distance === 0 && canShareNotehead(upper, lower))) {
    return;
  }
  const haveStems = hasStem(upper) && hasStem(lower);
  if (distance === STEP_HEIGHT) {
    // The two stems of a second form one line.
    placeAfter(lower, [upper], haveStems ? -STEM_THICKNESS : 0);
  } else if (distance === 0) {
    placeAfter(lower, [upper], haveStems ? SIDE_BY_SIDE_GAP : 0);
  } else if (!haveStems || hasTouchingNoteheads(upper, lower)) {
    placeAfter(upper, [lower], STEM_THICKNESS / 2);
  } else {
    upper.x = CROSSED_STEM_SHIFT;
  }
}

function placeAfter(chord: EventLayout, others: readonly EventLayout[], gap: number): void {
  chord.x += Math.max(...others.map(getRightEdge)) + gap - getLeftEdge(chord);
}

function canShareNotehead(upper: EventLayout, lower: EventLayout): boolean {
  return (
    hasStem(upper) &&
    upper.glyph === lower.glyph &&
    upper.event.duration.dotCount === lower.event.duration.dotCount
  );
}

function hasTouchingNoteheads(first: EventLayout, second: EventLayout): boolean {
  return first.noteheads.some((head) => second.noteheads.some((other) => areTouching(head, other)));
}

function hasAlteredUnison(first: EventLayout, second: EventLayout): boolean {
  return first.noteheads.some((head) =>
    second.noteheads.some(
      (other) => other.y === head.y && other.note.pitch.alter !== head.note.pitch.alter,
    ),
  );
}

function overlapsVertically(first: EventLayout, second: EventLayout): boolean {
  const [firstTop, firstBottom] = getVerticalSpan(first);
  const [secondTop, secondBottom] = getVerticalSpan(second);
  return firstTop < secondBottom && secondTop < firstBottom;
}

function getVerticalSpan(chord: EventLayout): [top: number, bottom: number] {
  const stemLength = hasStem(chord) ? STEM_LENGTH : STEP_HEIGHT;
  return chord.direction === UP
    ? [chord.topY - stemLength, chord.bottomY + STEP_HEIGHT]
    : [chord.topY - STEP_HEIGHT, chord.bottomY + stemLength];
}
