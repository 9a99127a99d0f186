import { groupBy } from "../../arrays";
import type { Ticks } from "../../score/duration";
import { GLYPHS } from "../glyphs";
import { translateShape } from "../shapes";
import { drawClefChange } from "../signatures";
import { chooseAccidentals } from "./accidentalChoice";
import { stackAccidentals } from "./accidentalStack";
import { hasUpwardFlag, placeDots } from "./dots";
import { getLeftEdge, getRightEdge } from "./noteheads";
import { displaceRests } from "./rests";
import type { ColumnShape, EventLayout, Extent, StaffLayout } from "./types";
import { offsetVoices } from "./voiceCollisions";
import { layoutVoice, type StaffContext } from "./voiceEvents";

const CLEF_CHANGE_GAP = 0.5;

/** Runs the layout passes for one staff of one measure. */
export function layoutStaff(context: StaffContext): StaffLayout {
  const { staff, previousStaff } = context;
  const voices = staff.voices.map((_, voiceIndex) => layoutVoice(context, voiceIndex));
  const events = voices
    .flatMap((voice) => voice.events)
    .sort((first, second) => first.offset - second.offset);
  const eventsByOffset = groupBy(events, (layout) => layout.offset);

  chooseAccidentals([...eventsByOffset.values()], staff, previousStaff);
  displaceRests(events.filter((layout) => !layout.event.isHidden));
  const extents: Extent[] = [];
  eventsByOffset.forEach((onsetEvents, offset) => {
    const columnEvents = onsetEvents.filter(
      (layout) => !layout.event.isHidden && !layout.isMeasureRest,
    );
    arrangeOnset(columnEvents);
    extents.push(measureExtent(columnEvents, offset));
  });

  const clefChanges = (staff.clefChanges ?? []).map(({ offset, clef }): ColumnShape => {
    const shape = drawClefChange(clef);
    const notesLeft = extents.find((extent) => extent.offset === offset)?.left ?? 0;
    return { offset, shape: translateShape(shape, notesLeft - CLEF_CHANGE_GAP - shape.right, 0) };
  });
  const clefExtents = clefChanges.map(({ offset, shape }) => ({
    offset,
    left: shape.left,
    right: 0,
  }));
  return { voices, clefChanges, extents: [...extents, ...clefExtents] };
}

function arrangeOnset(events: readonly EventLayout[]): void {
  const chords = events.filter((layout) => layout.noteheads.length > 0);
  const separatedChords = chords.length > 1 ? offsetVoices(chords) : [];
  if (chords.some((chord) => chord.noteheads.some((notehead) => notehead.accidental))) {
    stackAccidentals(chords.filter((chord) => !separatedChords.includes(chord)));
    separatedChords.forEach((chord) => stackAccidentals([chord]));
  }
  placeDots(events);
}

function measureExtent(events: readonly EventLayout[], offset: Ticks): Extent {
  let left = 0;
  let right = 0;
  events.forEach((layout) => {
    const flagWidth = hasUpwardFlag(layout) ? GLYPHS.flag8thUp.advance : 0;
    left = Math.min(left, getLeftEdge(layout));
    right = Math.max(right, getRightEdge(layout) + flagWidth);
    layout.marks.forEach((mark) => {
      left = Math.min(left, mark.left);
      right = Math.max(right, mark.right);
    });
  });
  return { offset, left, right };
}
