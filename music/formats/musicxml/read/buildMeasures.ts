// Joins the parts of a file into the measures of a score.
import { readBarlines } from "./barlines";
import { buildVoice } from "./buildVoice";
import { checkMeasureTicks } from "./measureLimits";
import { findReversedVoices } from "./stems";
import type { DraftMeasure, ImportContext, PartState } from "./types";
import { assignVoices, rankVoices } from "./voiceAssignment";
import { getItem } from "../../../arrays";
import type { Ticks } from "../../../score/duration";
import { createMeasureRest } from "../../../score/events";
import type { Annotation, Measure, ScoreEvent, StaffMeasure } from "../../../score/model";
import { getFullMeasureTicks, isSameTimeSignature } from "../../../score/timeSignature";
import { mapInSteps, type Steps } from "../../../steps";
import { runInMeasure } from "../importError";

/** Every part has the same number of measures. */
export interface DraftPart {
  readonly state: PartState;
  readonly firstStaffIndex: number;
  readonly measures: readonly DraftMeasure[];
}

export function* buildMeasures(
  parts: readonly DraftPart[],
  context: ImportContext,
): Steps<Measure[]> {
  const draftsByMeasure = getItem(parts, 0).measures.map((_, measureIndex) =>
    parts.map((part) => getItem(part.measures, measureIndex)),
  );
  const measureTicks = draftsByMeasure.map(computeMeasureTicks);
  const staves: StaffMeasure[][] = [];
  for (const part of parts) {
    staves.push(...(yield* buildStaves(part, measureTicks)));
  }
  const barlineFields = readBarlines(
    draftsByMeasure.map((drafts) => drafts.find(({ barlines }) => barlines[0])?.barlines ?? []),
    context,
  );

  return yield* mapInSteps(draftsByMeasure, (drafts, measureIndex) => {
    const { timeSignature } = getItem(drafts, 0);
    if (drafts.some((draft) => !isSameTimeSignature(draft.timeSignature, timeSignature))) {
      context.omissions.add("timeSignatures");
    }
    const ticks = getItem(measureTicks, measureIndex);
    const annotations = mergeAnnotations(parts, measureIndex, ticks);
    return {
      timeSignature,
      ticks,
      staves: staves.map((staffMeasures) => getItem(staffMeasures, measureIndex)),
      annotations: context.isNative ? annotations : removeDuplicates(annotations),
      ...barlineFields[measureIndex],
    };
  });
}

/** A measure is as long as its longest part, which keeps pickups and irregular measures. */
function computeMeasureTicks(drafts: readonly DraftMeasure[]): Ticks {
  const { number, timeSignature } = getItem(drafts, 0);
  const contentTicks = Math.max(...drafts.map((draft) => draft.ticks));
  const ticks = contentTicks || Math.round(getFullMeasureTicks(timeSignature));
  runInMeasure(number, () => checkMeasureTicks(ticks));
  return ticks;
}

/** Returns the measures of each staff of a part. */
function* buildStaves(
  { measures, state }: DraftPart,
  ticks: readonly Ticks[],
): Steps<StaffMeasure[][]> {
  const staves: StaffMeasure[][] = [];
  for (const [staffIndex, voiceIndices] of rankVoices(measures, state).entries()) {
    const assignments = yield* mapInSteps(measures, ({ number, events }) => {
      // Other programs pad their voices with hidden rests, which would count as further voices.
      const staffEvents = events.filter(
        (event) =>
          event.staffIndex === staffIndex &&
          (state.isNative || !event.isHidden || event.notes.length > 0),
      );
      return runInMeasure(number, () => assignVoices(staffEvents, voiceIndices));
    });
    const voiceCount = Math.max(...assignments.map((voices) => voices.length));
    const draftVoices = Array.from({ length: voiceCount }, (_, voiceIndex) =>
      assignments.map((voices) => voices[voiceIndex] ?? []),
    );
    const builtVoices = yield* mapInSteps(draftVoices, (drafts) =>
      buildVoice(drafts, ticks, state),
    );

    const staffMeasures = yield* mapInSteps(measures, (measure, index) => {
      const measureTicks = getItem(ticks, index);
      const voices = getItem(assignments, index).map(
        (_, voiceIndex) => builtVoices[voiceIndex]?.[index] ?? [],
      );
      const statedVoiceCount = measure.voiceCounts[staffIndex];
      if (voices.length === 0 && statedVoiceCount === undefined) {
        voices.push([createMeasureRest(measureTicks)]);
      }
      while (voices.length < (statedVoiceCount ?? 0)) {
        voices.push([]);
      }
      const staff = buildStaffMeasure(measure, staffIndex, measureTicks, voices);
      const reversedVoiceIndices = state.isNative
        ? measure.reversedVoiceIndices[staffIndex]
        : findReversedVoices(getItem(assignments, index));
      return reversedVoiceIndices?.length ? { ...staff, reversedVoiceIndices } : staff;
    });
    staves.push(staffMeasures);
  }
  return staves;
}

function buildStaffMeasure(
  measure: DraftMeasure,
  staffIndex: number,
  ticks: Ticks,
  voices: readonly ScoreEvent[][],
): StaffMeasure {
  const changes = getItem(measure.clefChanges, staffIndex).filter(
    ({ offset }, index, all) => offset < ticks && all[index + 1]?.offset !== offset,
  );
  const staff = { clef: getItem(changes, 0).clef, key: getItem(measure.keys, staffIndex), voices };
  return changes.length > 1 ? { ...staff, clefChanges: changes.slice(1) } : staff;
}

/** An annotation at or past the barline moves to the last event of its part. */
function mergeAnnotations(
  parts: readonly DraftPart[],
  measureIndex: number,
  ticks: Ticks,
): Annotation[] {
  return parts
    .flatMap(({ measures, firstStaffIndex }) => {
      const { annotations, events } = getItem(measures, measureIndex);
      return annotations.map(({ annotation, sortIndex }) => {
        const staffIndex = firstStaffIndex + annotation.staffIndex;
        const offset = annotation.offset < ticks ? annotation.offset : (events.at(-1)?.offset ?? 0);
        return { annotation: { ...annotation, staffIndex, offset }, sortIndex };
      });
    })
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(({ annotation }) => annotation);
}

/** Other programs repeat a tempo in every part, and a dynamic in every voice. */
function removeDuplicates(annotations: readonly Annotation[]): Annotation[] {
  const uniqueAnnotations = new Map<string, Annotation>();
  annotations.forEach((annotation) => {
    const { kind, offset, staffIndex, text } = annotation;
    const key = kind === "tempo" ? `${offset}` : `${offset} ${kind} ${staffIndex} ${text}`;
    const existing = uniqueAnnotations.get(key);
    if (!existing || (text && !existing.text)) {
      uniqueAnnotations.set(key, annotation);
    }
  });
  return [...uniqueAnnotations.values()];
}
