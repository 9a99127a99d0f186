import { bindEdit, formatVoice, moveTo, runCommands } from "@/test/factories/editing";
import { createScore } from "@/test/factories/scores";

import {
  copySelection,
  enterMidiNumbers,
  enterStep,
  pasteSelection,
  selectValue,
  tieNote,
  toggleChordMode,
  toggleDots,
} from "./editorSession";
import { toggleRange } from "./editorState";
import { deleteSelection, insertTuplet } from "./noteEntry";
import { moveBySteps, respellNote, setAlter } from "./pitchEdits";
import { toggleSlur, transposeSelection } from "./range";
import { selectVoice } from "./voiceChoice";
import { TICKS_PER_QUARTER } from "../score/duration";
import { MAJOR_THIRD } from "../theory/interval";

const [C4, D4, E4, G4] = [60, 62, 64, 67].map((midiNumber) => enterMidiNumbers([midiNumber]));
const TRIPLET = bindEdit(insertTuplet, { actual: 3, normal: 2, unit: "quarter" });
const DELETE = bindEdit(deleteSelection);
const FIRST_THREE_BEATS = [bindEdit(toggleRange), moveTo(0, 2)];

it.each([
  ["fills the rest of the measure", "r/1", [C4], "C4 r r/2"],
  [
    "enters several MIDI numbers as a chord",
    "r/1",
    [enterMidiNumbers([60, 64, 67])],
    "C4+E4+G4 r r/2",
  ],
  ["stacks notes in chord mode", "r/1", [toggleChordMode, C4, E4, G4], "C4+E4+G4 r r/2"],
  ["enters a dotted value", "r/1", [toggleDots(1), C4], "C4. r/8 r/2"],
  [
    "ties a note over the barline",
    "r/1 | r/1",
    [moveTo(0, 3), selectValue("half"), C4],
    "r/2 r C4~ | C4 r r/2",
  ],
  ["adds a measure after the last note", "r/1", [selectValue("whole"), C4, D4], "C4/1 | D4/1"],
  ["enters a letter in the nearest octave", "r/1", [C4, enterStep("B", false)], "C4 B3 r/2"],
  ["stacks a letter above the chord", "r/1", [G4, enterStep("C", true)], "G4+C5 r r/2"],
  ["fills a triplet", "r/1", [TRIPLET, C4, D4, E4, G4], "C4t D4t E4t G4 r"],
  ["removes an empty triplet", "r/1", [TRIPLET, DELETE], "r/1"],
  ["ties into a rest", "r/1", [C4, tieNote], "C4~ C4 r/2"],
  ["leaves a rest after a deletion", "C4 D4 E4/2", [moveTo(0, 1), DELETE], "C4 r E4/2"],
  ["deletes one note of a chord", "C4+E4/1", [moveTo(0, 0), DELETE], "C4/1"],
  ["unties the note before a deletion", "C4/2~ C4/2", [moveTo(0, 2), DELETE], "C4/2 r/2"],
  [
    "leaves a rest after a shortened note",
    "C4/2 D4/2",
    [moveTo(0, 0), selectValue("quarter")],
    "C4 r D4/2",
  ],
  [
    "moves tied notes together",
    "C4/1~ | C4/1",
    [moveTo(1, 0), bindEdit(moveBySteps, 2)],
    "E4/1~ | E4/1",
  ],
  ["respells a sharp as a flat", "F#4/1", [moveTo(0, 0), bindEdit(respellNote)], "Gb4/1"],
  [
    "transposes a range",
    "C4 D4 E4 F4",
    [...FIRST_THREE_BEATS, bindEdit(transposeSelection, MAJOR_THIRD)],
    "E4 F#4 G#4 F4",
  ],
  ["slurs a range", "C4 D4 E4 F4", [...FIRST_THREE_BEATS, bindEdit(toggleSlur)], "C4( D4( E4 F4"],
  ["clears a range", "C4 D4 E4 F4", [...FIRST_THREE_BEATS, DELETE], "r/2 r F4"],
  [
    "pastes over the barline",
    "C4/2 E4 F4",
    [...FIRST_THREE_BEATS, copySelection, moveTo(0, 3), pasteSelection],
    "C4/2 E4 C4~ | C4 E4 r/2",
  ],
  ["respells a sharp with the flat key", "F#4/1", [moveTo(0, 0), bindEdit(setAlter, -1)], "Gb4/1"],
  ["flattens a natural", "F4/1", [moveTo(0, 0), bindEdit(setAlter, -1)], "Fb4/1"],
  [
    "pastes after the last note",
    "r/1",
    [selectValue("whole"), C4, copySelection, pasteSelection],
    "C4/1 | C4/1",
  ],
])("%s", (_, voice, commands, expectedVoice) => {
  const { score } = runCommands(createScore([[voice]]), ...commands);

  expect(formatVoice(score)).toBe(expectedVoice);
});

it("spells a MIDI number by the key", () => {
  const { score } = runCommands(createScore([["r/1"]], { key: "Db" }), enterMidiNumbers([66]));

  expect(formatVoice(score)).toBe("Gb4 r r/2");
});

it("hides the unwritten part of a second voice", () => {
  const { score } = runCommands(createScore([["r/1"]]), bindEdit(selectVoice, 1), C4);

  expect(formatVoice(score, 0, 1)).toBe("C4 s s/2");
});

it("continues another voice where it stops", () => {
  const { caret } = runCommands(
    createScore([["r/1", "C4 s s/2"]]),
    G4,
    G4,
    G4,
    bindEdit(selectVoice, 1),
  );

  expect(caret).toMatchObject({ voiceIndex: 1, offset: TICKS_PER_QUARTER });
});

it("refuses a tuplet across a barline", () => {
  expect(() => runCommands(createScore([["r/1"]]), moveTo(0, 3), TRIPLET)).toThrow(
    "tupletCrossesBarline",
  );
});

it("shares the measures that an edit leaves alone", () => {
  const original = createScore([["C4/1 | r/1 | E4/1"]]);

  const { score } = runCommands(original, moveTo(1, 0), D4);

  expect(score.measures.map((measure, index) => measure === original.measures[index])).toEqual([
    true,
    false,
    true,
  ]);
});
