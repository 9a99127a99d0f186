import { createScore } from "@/test/factories/scores";

import { createExcerpt } from "./excerpt";
import { updateMeasure } from "../editing/updateScore";
import { TICKS_PER_QUARTER } from "../score/duration";

const ONE_QUARTER_PER_SECOND = {
  kind: "tempo",
  text: "",
  quartersPerMinute: 60,
  offset: 0,
  staffIndex: 0,
};

function createTimedScore(voices, annotations = []) {
  return createScore([voices], { annotations: [[ONE_QUARTER_PER_SECOND, ...annotations]] });
}

/** Returns each note as `[midiNumber, startSec, durationSec]`. */
function listNotes(score, options) {
  return createExcerpt(score, options).notes.map((note) => [
    note.midiNumber,
    note.startSec,
    note.durationSec,
  ]);
}

it("plays tied notes as one note", () => {
  expect(listNotes(createTimedScore(["C4/1~ | C4/2 C4/2"]))).toEqual([
    [60, 0, 6],
    [60, 6, 2],
  ]);
});

it("takes a repeat once", () => {
  const score = updateMeasure(createTimedScore(["C4/1 | D4/1"]), 0, (measure) => ({
    ...measure,
    endBarline: "repeat",
  }));

  expect(listNotes(score).map(([midiNumber]) => midiNumber)).toEqual([60, 60, 62]);
});

it("follows a tempo change", () => {
  const faster = {
    ...ONE_QUARTER_PER_SECOND,
    quartersPerMinute: 120,
    offset: 2 * TICKS_PER_QUARTER,
  };

  expect(listNotes(createTimedScore(["C4/2 D4/2"], [faster]))).toEqual([
    [60, 0, 2],
    [62, 2, 1],
  ]);
});

it("includes a note that is held across the start", () => {
  const start = { measureIndex: 0, offset: 2 * TICKS_PER_QUARTER };

  expect(listNotes(createTimedScore(["E4/2 F4/2", "C4/1"]), { start })).toEqual([
    [60, 0, 2],
    [65, 0, 2],
  ]);
});

it("leaves out a muted voice", () => {
  const isVoiceAudible = ({ voiceIndex }) => voiceIndex === 1;

  expect(listNotes(createTimedScore(["E4/1", "C4/1"]), { isVoiceAudible })).toEqual([[60, 0, 4]]);
});

it("applies a dynamic from its own beat on", () => {
  const piano = { kind: "dynamic", text: "p", offset: 2 * TICKS_PER_QUARTER, staffIndex: 0 };

  const { notes } = createExcerpt(createTimedScore(["C4/2 D4/2"], [piano]));

  expect(notes.map(({ velocity }) => velocity)).toEqual([80, 54]);
});
