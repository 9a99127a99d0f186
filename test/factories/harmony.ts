import { parseAnswer } from "@/music/exercises/partWriting/answer";
import { gradePartWriting } from "@/music/exercises/partWriting/grading";
import { createTask } from "@/music/harmony/task";
import { VOICES } from "@/music/harmony/voices";
import { parseTimeSignature } from "@/music/score/timeSignature";
import { parseKey } from "@/music/theory/key";
import { parsePitch } from "@/music/theory/pitch";

import { getExercise } from "./exercises";

/** `definition` has the fields of a record of `ruleExamples.json`. */
export function createExampleTask({
  key = "C",
  metre = "2/2",
  progression,
  promptType,
  givenVoice,
}) {
  const isOpen = promptType === "unfiguredBass" || promptType === "soprano";
  const openExerciseId = parseKey(key).mode === "major" ? "voiceLeading-4" : "voiceLeading-5";
  return createTask({
    key: parseKey(key),
    timeSignature: parseTimeSignature(metre),
    labels: progression.split(" "),
    givenVoice: givenVoice
      ? {
          voice: promptType === "soprano" ? "soprano" : "bass",
          pitches: givenVoice.map(parsePitch),
        }
      : undefined,
    vocabulary: isOpen ? getExercise(openExerciseId).prompt.vocabulary : [],
  });
}

export function gradeExample(example) {
  const task = createExampleTask(example);
  return gradePartWriting(task, parseAnswer(JSON.stringify(example.answer), task));
}

/** Parses chords such as `"C5 E4 G3 C3, B4 D4 G3 G2"`, soprano first. */
export function parseVoicings(text) {
  return text
    .split(", ")
    .map((chord) =>
      Object.fromEntries(chord.split(" ").map((name, index) => [VOICES[index], parsePitch(name)])),
    );
}
