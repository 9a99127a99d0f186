import type { DraftEvent } from "./types";
import { getItem } from "../../../arrays";

type Voices = readonly (readonly DraftEvent[])[];

/** Returns the voices of one staff of a measure whose stems oppose the default of their index. */
export function findReversedVoices(voices: Voices): number[] {
  const indices = voices.flatMap((events, index) => (events.length > 0 ? index : []));
  if (indices.length < 2) {
    return [];
  }
  const defaultStems = indices.map((index) => (index % 2 === 0 ? "up" : "down"));
  const statedStems = indices.map((index, rank) => findStem(voices, index) ?? defaultStems[rank]);
  // Voices whose stems all point one way would collide.
  const stems =
    [statedStems, defaultStems].find((list) => list.includes("up") && list.includes("down")) ??
    indices.map((_, rank) => (rank === 0 ? "up" : "down"));
  return indices.filter((_, rank) => stems[rank] !== defaultStems[rank]);
}

/** Returns the stem of the voice's first note that sounds together with another voice. */
function findStem(voices: Voices, voiceIndex: number): DraftEvent["stem"] {
  const otherNotes = voices
    .flatMap((events, index) => (index === voiceIndex ? [] : events))
    .filter(({ notes }) => notes.length > 0);
  const note = getItem(voices, voiceIndex).find(
    (event) => event.stem && otherNotes.some((other) => overlapInTime(event, other)),
  );
  return note?.stem;
}

function overlapInTime(first: DraftEvent, second: DraftEvent): boolean {
  return (
    first.offset < second.offset + second.duration.ticks &&
    second.offset < first.offset + first.duration.ticks
  );
}
