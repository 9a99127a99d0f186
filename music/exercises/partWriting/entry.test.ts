import { getExercise } from "@/test/factories/exercises";

import { createEmptyAnswer } from "./answer";
import { alterNote, createEntryState, deleteNote, enterNotes, moveCaret } from "./entry";
import { createTaskScore, findPitch, readVoicings } from "./taskScore";
import { createPartWritingTask } from "./variant";
import { formatPitch } from "../../theory/pitch";

const FIRST_SOPRANO = { position: 0, voice: "soprano" };

function startExercise(exerciseId = "voiceLeading-1") {
  const task = createPartWritingTask(getExercise(exerciseId).prompt, 0);
  return createEntryState(task, createTaskScore(task, createEmptyAnswer(task), "standard"));
}

function enterNote(state, midiNumber, order, source = "keys") {
  return enterNotes(state, { source, midiNumbers: [midiNumber] }, order);
}

it.each([
  ["byChord", { position: 0, voice: "alto" }],
  ["byVoice", { position: 1, voice: "soprano" }],
])("advances the caret %s", (order, expectedCaret) => {
  expect(enterNote(startExercise(), 72, order).caret).toEqual(expectedCaret);
});

it("skips the given voice after the last note of a chord", () => {
  const state = moveCaret(startExercise(), { voice: "tenor" });

  expect(enterNote(state, 55, "byChord").caret).toEqual({ position: 1, voice: "soprano" });
});

it("refuses to move the caret to the given voice", () => {
  expect(moveCaret(startExercise(), { voice: "bass" }).caret).toEqual(FIRST_SOPRANO);
});

it("spells a note by its chord and not by the key", () => {
  const address = { position: 6, voice: "alto" };
  const state = enterNote(moveCaret(startExercise("modulation-4"), address), 65, "byChord");

  expect(formatPitch(findPitch(state.task, state.score, address))).toBe("E#4");
});

it("alters the note just entered", () => {
  const state = alterNote(enterNote(startExercise(), 72, "byChord"), 1, "byChord");

  expect(formatPitch(findPitch(state.task, state.score, FIRST_SOPRANO))).toBe("C#5");
});

it("deletes the note just entered and returns to it", () => {
  const initialState = startExercise();

  expect(deleteNote(enterNote(initialState, 72, "byChord"), "byChord")).toEqual(initialState);
});

it.each([
  ["three notes over a given bass", "voiceLeading-1", [60, 64, 67], "G4 E4 C4 C3"],
  ["four notes over a given bass", "voiceLeading-1", [36, 60, 64, 67], "G4 E4 C4 C3"],
  ["a given bass and two notes", "voiceLeading-1", [48, 64, 67], "G4 E4 - C3"],
  ["a given soprano and three notes", "voiceLeading-5", [55, 58, 62, 67], "G4 D4 Bb3 G3"],
  ["five notes", "borrowedChords-5", [39, 51, 58, 63, 67], "G4 Eb4 Bb3 Eb2"],
])("distributes %s", (_, exerciseId, midiNumbers, expectedChord) => {
  const { task, score } = enterNotes(
    startExercise(exerciseId),
    { source: "midi", midiNumbers },
    "byChord",
  );

  const pitches = Object.values(readVoicings(task, score)[0]);

  expect(pitches.map((pitch) => (pitch ? formatPitch(pitch) : "-")).join(" ")).toBe(expectedChord);
});

it("moves a sung note to the octave of the voice", () => {
  const { task, score } = enterNote(startExercise(), 48, "byVoice", "voice");

  expect(formatPitch(findPitch(task, score, FIRST_SOPRANO))).toBe("C5");
});
