import {
  copySelection,
  createEditCommand,
  type EditorCommand,
  enterRest,
  enterStep,
  ENTRY_VALUES,
  pasteSelection,
  redoEdit,
  selectValue,
  tieNote,
  toggleDots,
  undoEdit,
} from "@/music/editing/editorSession";
import { stepCaret, toggleRange } from "@/music/editing/editorState";
import { deleteSelection } from "@/music/editing/noteEntry";
import { moveBySteps, respellNote, shiftAlter } from "@/music/editing/pitchEdits";
import { selectNextVoice } from "@/music/editing/voiceChoice";
import { type Step, STEPS, STEPS_PER_OCTAVE } from "@/music/theory/pitch";
import type { HardwareKeyPress } from "@/services/device/types";

const CHARACTER_COMMANDS: Partial<Record<string, EditorCommand>> = {
  ".": toggleDots(1),
  "+": createEditCommand((state) => shiftAlter(state, 1)),
  "-": createEditCommand((state) => shiftAlter(state, -1)),
  J: createEditCommand(respellNote),
  R: enterRest,
  T: tieNote,
  V: createEditCommand(selectNextVoice),
};

/** Returns the letter printed on a key. With Control held, a phone reports only its position. */
function getLetter({ code, character }: HardwareKeyPress): string {
  return /^[!-~]$/.test(character) ? character.toUpperCase() : code.replace(/^Key/, "");
}

function findModifiedCommand(letter: string, hasShift: boolean): EditorCommand | undefined {
  switch (letter) {
    // Z is at the position of W on a French keyboard.
    case "W":
    case "Z":
      return hasShift ? redoEdit : undoEdit;
    case "Y":
      return redoEdit;
    case "C":
      return copySelection;
    case "V":
      return pasteSelection;
    default:
      return undefined;
  }
}

function createStepCommand(direction: -1 | 1, extendsRange: boolean): EditorCommand {
  return createEditCommand((state) => {
    const hasRange = state.rangeAnchor !== undefined;
    return stepCaret(hasRange === extendsRange ? state : toggleRange(state), direction);
  });
}

function findPositionalCommand({ code, hasShift }: HardwareKeyPress): EditorCommand | undefined {
  const stepCount = hasShift ? STEPS_PER_OCTAVE : 1;
  switch (code) {
    case "ArrowLeft":
      return createStepCommand(-1, hasShift);
    case "ArrowRight":
      return createStepCommand(1, hasShift);
    case "ArrowUp":
      return createEditCommand((state) => moveBySteps(state, stepCount));
    case "ArrowDown":
      return createEditCommand((state) => moveBySteps(state, -stepCount));
    case "Backspace":
    case "Delete":
      return createEditCommand(deleteSelection);
    case "Digit0":
    case "Numpad0":
      return enterRest;
    default: {
      const value = ENTRY_VALUES[Number(/^(?:Digit|Numpad)(\d)$/.exec(code)?.[1]) - 1];
      return value && selectValue(value);
    }
  }
}

export function findKeyCommand(keyPress: HardwareKeyPress): EditorCommand | undefined {
  const letter = getLetter(keyPress);
  if (keyPress.hasCommand) {
    return findModifiedCommand(letter, keyPress.hasShift);
  }
  if (STEPS.includes(letter as Step)) {
    return enterStep(letter as Step, keyPress.hasShift);
  }
  return CHARACTER_COMMANDS[letter] ?? findPositionalCommand(keyPress);
}
