import * as fc from "fast-check";

import { createFaultyVoicings } from "@/dev/sampleAnswers";
import { EXERCISES, getExercise } from "@/test/factories/exercises";
import { createExampleTask, parseVoicings } from "@/test/factories/harmony";

import { findClosestRealisation } from "./closestRealisation";
import { createOptionLookup } from "./slotOptions";
import { listChangedNotes } from "../../exercises/partWriting/findings";
import { gradePartWriting } from "../../exercises/partWriting/grading";
import { createPartWritingTask } from "../../exercises/partWriting/variant";
import { createRandom } from "../../exercises/quiz/random";
import { parseInterval, transposePitch } from "../../theory/interval";
import { STEPS } from "../../theory/pitch";

const PROMPTS = EXERCISES.map(({ prompt }) => prompt).filter(({ kind }) => kind === "partWriting");

const PROPERTY_OPTIONS = { numRuns: 30 };

const pitches = fc.record({
  step: fc.constantFrom(...STEPS),
  alter: fc.constantFrom(0, 1, -1),
  octave: fc.integer({ min: 2, max: 5 }),
});

/** A right answer with some notes moved to other tones of their chords. Half are open tasks. */
const faultyAnswers = fc
  .record({
    prompt: fc.oneof(
      fc.constantFrom(...PROMPTS),
      fc.constantFrom(...PROMPTS.filter(({ vocabulary }) => vocabulary.length > 0)),
    ),
    seed: fc.nat(1000),
    faultCount: fc.nat(20),
  })
  .map(({ prompt, seed, faultCount }) => {
    const task = createPartWritingTask(prompt, seed);
    const answer = createFaultyVoicings(task, faultCount, createRandom(seed));
    return { prompt, seed, faultCount, task, answer };
  });

it("suggests a fix that scores 100, whatever the notes", () => {
  const strayNotes = fc.record(
    { alto: pitches, tenor: fc.option(pitches, { nil: undefined }), bass: pitches },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(
      faultyAnswers,
      fc.array(strayNotes, { maxLength: 13 }),
      ({ task, answer }, strays) => {
        const voicings = answer.map((voicing, position) => ({ ...voicing, ...strays[position] }));

        expect(gradePartWriting(task, findClosestRealisation(task, voicings)).errors).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("suggests a fix that scores 100 for any choice of vocabulary chords", () => {
  fc.assert(
    fc.property(fc.nat(1000), (seed) => {
      const task = createPartWritingTask(getExercise("voiceLeading-5").prompt, seed);
      const random = createRandom(seed);
      const answer = task.slots.map(
        (slot) => random.pickItem(createOptionLookup(slot, {})(0)).voicing,
      );

      expect(gradePartWriting(task, findClosestRealisation(task, answer)).errors).toEqual([]);
    }),
    // With seed 62, different numerals repeat the same written pitch classes.
    { numRuns: 5, examples: [[62]] },
  );
});

it("changes no more notes than were made wrong", () => {
  fc.assert(
    fc.property(faultyAnswers, ({ task, answer, faultCount }) => {
      const changedNotes = listChangedNotes(answer, findClosestRealisation(task, answer));

      expect(changedNotes.length).toBeLessThanOrEqual(faultCount);
    }),
    PROPERTY_OPTIONS,
  );
});

it("keeps a flawless answer with a passing tonic six-four", () => {
  const answer = parseVoicings("C5 F4 C4 A3, C5 E4 C4 G3, A4 F4 C4 F3, G4 D4 B3 G3, G4 E4 C4 C3");
  const task = createExampleTask({
    promptType: "unfiguredBass",
    progression: "vi iii6 ii6 V I",
    givenVoice: ["A3", "G3", "F3", "G3", "C3"],
  });

  expect(findClosestRealisation(task, answer)).toEqual(answer);
});

it("finds nothing for a given bass that itself breaks a rule", () => {
  const task = createExampleTask({ progression: "I V6", givenVoice: ["C3", "B3"] });

  expect(findClosestRealisation(task, parseVoicings("G4 E4 C4 C3"))).toBeUndefined();
});

it("gives a transposed answer the same verdicts, except for range", () => {
  const listVerdicts = (task, answer) =>
    gradePartWriting(task, answer)
      .errors.filter(({ rule }) => rule !== "voiceRange")
      .map(({ rule, position, voices }) => ({ rule, position, voices }));

  fc.assert(
    fc.property(faultyAnswers, ({ prompt, seed, task, answer }) => {
      const { transpositions } = prompt;
      const { steps, semitones } = parseInterval(transpositions[seed % transpositions.length]);
      const homeKeyAnswer = answer.map((voicing) =>
        Object.fromEntries(
          Object.entries(voicing).map(([voice, pitch]) => [
            voice,
            transposePitch(pitch, { steps: -steps, semitones: -semitones }),
          ]),
        ),
      );

      expect(listVerdicts(createPartWritingTask(prompt, 0), homeKeyAnswer)).toEqual(
        listVerdicts(task, answer),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
