// Plausible right and wrong answers, for the demo school, the benchmark and the tests.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getItem } from "@/music/arrays";
import { serializeAnswer } from "@/music/exercises/partWriting/answer";
import { listWritableVoices } from "@/music/exercises/partWriting/entry";
import { createPartWritingTask } from "@/music/exercises/partWriting/variant";
import type { Question, QuizResponse } from "@/music/exercises/quiz/question";
import { createRandom, type Random } from "@/music/exercises/quiz/random";
import { createQuestions } from "@/music/exercises/quiz/variant";
import { findClosestRealisation } from "@/music/harmony/solver/closestRealisation";
import type { PartWritingTask } from "@/music/harmony/task";
import type { Voicing } from "@/music/harmony/voices";
import { getInterval, PERFECT_FIFTH } from "@/music/theory/interval";
import { getMidiNumber } from "@/music/theory/pitch";
import type { Exercise, ExercisePrompt } from "@/types/resources";

export function readCurriculum(directory: string): Exercise[] {
  return readdirSync(directory).flatMap(
    (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")) as Exercise[],
  );
}

/** Returns the stored form of a right answer with `faultCount` notes or responses changed. */
export function createSampleAnswer(
  prompt: ExercisePrompt,
  seed: number,
  faultCount: number,
): string {
  const random = createRandom(seed);
  if (prompt.kind === "partWriting") {
    const task = createPartWritingTask(prompt, seed);
    return serializeAnswer(createFaultyVoicings(task, faultCount, random));
  }
  const questions = createQuestions(prompt, seed);
  const missedQuestions = random.shuffleItems(questions).slice(0, faultCount);
  return JSON.stringify(
    questions.map((question) => createResponse(question, missedQuestions.includes(question))),
  );
}

/** Solves `task`, then `faultCount` times moves a note to another nearby tone of its chord. */
export function createFaultyVoicings(
  task: PartWritingTask,
  faultCount: number,
  random: Random,
): Voicing[] {
  const solution = findClosestRealisation(task, []) ?? [];
  const voicings = solution.map((voicing) => ({ ...voicing }));
  for (let faultIndex = 0; faultIndex < faultCount; faultIndex++) {
    const { position } = random.pickItem(task.slots);
    const voice = random.pickItem(listWritableVoices(task));
    const chord = getItem(solution, position);
    const pitch = chord[voice];
    const nearbyPitches = Object.values(chord)
      .filter((tone) => tone.step !== pitch.step)
      .flatMap((tone) => [-1, 0, 1].map((shift) => ({ ...tone, octave: pitch.octave + shift })))
      .filter((other) => Math.abs(getInterval(pitch, other).steps) <= PERFECT_FIFTH.steps);
    getItem(voicings, position)[voice] = random.pickItem(nearbyPitches);
  }
  return voicings;
}

/** A wrong response is the next choice, or notes a semitone too high. */
function createResponse(question: Question, isWrong: boolean): QuizResponse {
  const { choices, expectedChoice, expectedPitches } = question;
  const offset = isWrong ? 1 : 0;
  if (expectedChoice) {
    return {
      choice: getItem(choices, (choices.indexOf(expectedChoice) + offset) % choices.length),
    };
  }
  const midiNumbers = expectedPitches.map((pitch) => getMidiNumber(pitch) + offset);
  return { source: "midi", midiNumbers: [...new Set(midiNumbers)] };
}
