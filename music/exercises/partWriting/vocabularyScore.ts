import { listSlotLabels } from "./slotLabels";
import { getItem, groupBy } from "../../arrays";
import { createTask, type PartWritingTask } from "../../harmony/task";
import { CLEFS } from "../../score/clef";
import { createDuration } from "../../score/duration";
import { createEvent } from "../../score/events";
import type { Measure, Score } from "../../score/model";
import { parseTimeSignature } from "../../score/timeSignature";
import type { Chord } from "../../theory/chord";
import type { FigureConvention } from "../../theory/figuredBass";
import { type Pitch, STEPS } from "../../theory/pitch";

const BASS_OCTAVE = 4;
const CHORD_DURATION = createDuration("half");
const TIME_SIGNATURE = parseTimeSignature("2/2");

/** Returns each chord that an open task allows, in close position under its numeral. */
export function createVocabularyScore(
  { key, vocabulary }: PartWritingTask,
  figureConvention: FigureConvention,
): Score {
  const task = createTask({
    key,
    timeSignature: TIME_SIGNATURE,
    labels: vocabulary,
    vocabulary: [],
  });
  const slotsByMeasure = groupBy(task.slots, (slot) => Math.floor(slot.position / slot.beatCount));
  const measures = [...slotsByMeasure.values()].map((slots): Measure => {
    const events = slots.map(({ candidates }) =>
      createEvent(CHORD_DURATION, stackTones(getItem(candidates, 0).arrival)),
    );
    return {
      timeSignature: TIME_SIGNATURE,
      ticks: slots.length * CHORD_DURATION.ticks,
      staves: [{ clef: CLEFS.treble, key, voices: [events] }],
      annotations: slots.flatMap(({ position, beatIndex }) =>
        listSlotLabels(task, position, figureConvention).map((label) => ({
          ...label,
          offset: beatIndex * CHORD_DURATION.ticks,
          staffIndex: 0,
        })),
      ),
    };
  });
  return { title: "", figureConvention, parts: [{ name: "", staffCount: 1 }], measures };
}

function stackTones({ tones, bass }: Chord): Pitch[] {
  return tones.map((tone) => {
    const isInNextOctave = STEPS.indexOf(tone.step) < STEPS.indexOf(bass.step);
    return { ...tone, octave: BASS_OCTAVE + (isInNextOctave ? 1 : 0) };
  });
}
