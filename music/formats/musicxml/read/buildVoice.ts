import { splitGap } from "./durations";
import type { DraftEvent, ImportContext } from "./types";
import { getItem } from "../../../arrays";
import type { Ticks } from "../../../score/duration";
import { comparePitches } from "../../../score/events";
import type { Note, ScoreEvent } from "../../../score/model";
import { isSamePitch } from "../../../theory/pitch";

type MutableEvent = { -readonly [Field in keyof ScoreEvent]: ScoreEvent[Field] };

/** Completes one voice in every measure: fills its gaps, and resolves its ties and slurs. */
export function buildVoice(
  draftsByMeasure: readonly (readonly DraftEvent[])[],
  measureTicks: readonly Ticks[],
  context: ImportContext,
): ScoreEvent[][] {
  // The events since the last measure in which the voice was empty; a gap has no draft.
  let run: MutableEvent[] = [];
  let runDrafts: (DraftEvent | undefined)[] = [];
  const finishRun = (): void => {
    resolveSlurs(run, runDrafts, context);
    if (!context.isNative) {
      removeUnmatchedTies(run, context);
    }
    run = [];
    runDrafts = [];
  };
  const fillGap = (startOffset: Ticks, endOffset: Ticks): void => {
    for (const duration of startOffset < endOffset ? splitGap(startOffset, endOffset) : []) {
      run.push({ duration, notes: [], isHidden: true });
      runDrafts.push(undefined);
    }
  };

  const eventsByMeasure = draftsByMeasure.map((drafts, measureIndex) => {
    if (drafts.length === 0) {
      finishRun();
      return [];
    }
    const startIndex = run.length;
    let offset = 0;
    drafts.forEach((draft) => {
      fillGap(offset, draft.offset);
      run.push(buildEvent(draft));
      runDrafts.push(draft);
      offset = draft.offset + draft.duration.ticks;
    });
    fillGap(offset, getItem(measureTicks, measureIndex));
    return run.slice(startIndex);
  });
  finishRun();
  return eventsByMeasure;
}

function buildEvent({ duration, notes, isHidden, articulations }: DraftEvent): MutableEvent {
  const event: MutableEvent = { duration, notes };
  if (notes.length > 1) {
    notes.sort((first, second) => comparePitches(first.pitch, second.pitch));
  }
  if (isHidden && notes.length === 0) {
    event.isHidden = true;
  }
  if (articulations) {
    event.articulations = articulations;
  }
  return event;
}

function resolveSlurs(
  events: readonly MutableEvent[],
  drafts: readonly (DraftEvent | undefined)[],
  { isNative, omissions }: ImportContext,
): void {
  const indices = new Map<DraftEvent["slurEnd"], number>();
  drafts.forEach((draft, index) => indices.set(draft, index));
  let slurEndIndex = 0;
  events.forEach((event, index) => {
    const slurEnd = drafts[index]?.slurEnd;
    if (slurEnd) {
      const endIndex = indices.get(slurEnd) ?? (isNative ? events.length : undefined);
      if (endIndex === undefined) {
        omissions.add("slurs");
      }
      slurEndIndex = Math.max(slurEndIndex, endIndex ?? 0);
    }
    if (index < slurEndIndex) {
      event.isSlurred = true;
    }
  });
}

function removeUnmatchedTies(events: readonly MutableEvent[], context: ImportContext): void {
  events.forEach((event, index) => {
    const isUnmatched = ({ isTied, pitch }: Note): boolean =>
      isTied === true && !events[index + 1]?.notes.some((next) => isSamePitch(next.pitch, pitch));
    if (event.notes.some(isUnmatched)) {
      context.omissions.add("ties");
      event.notes = event.notes.map((note) => (isUnmatched(note) ? { pitch: note.pitch } : note));
    }
  });
}
