// Applies the checker's rules to a realisation that grows one slot at a time.
import type { SlotOption } from "./slotOptions";
import { isCadentialSixFour } from "../../theory/chord";
import { formatPitch } from "../../theory/pitch";
import { checkSlot } from "../checkSlot";
import { TRANSITION_RULES } from "../rules";
import {
  findWrongProgression,
  isLinearSixFour,
  isPassingOrPedalBass,
  listRepetitionFlags,
} from "../rules/progression";
import type { CheckedSlot } from "../slot";
import type { PartWritingTask } from "../task";
import { createTransition } from "../transition";
import { isAdvice } from "../violation";

/** An option and those chosen before it. A path may start at any slot. */
export interface PathNode {
  readonly option: SlotOption;
  readonly previous: PathNode | undefined;
}

/** Returns whether the last option of a path adds no error to the options before it. */
export function isValidStep(task: PartWritingTask, node: PathNode): boolean {
  return (
    node.option.isValid &&
    (!task.isOpen || (isValidProgression(task, node) && keepsPreviousReading(node))) &&
    isValidTransition(task, node)
  );
}

/** Paths that end on one option with equal keys accept the same continuations. */
export function getContextKey({ option, previous }: PathNode): string {
  if (!previous) {
    return "";
  }
  const { checked, candidate, voicing } = previous.option;
  const repetitionFlags = listRepetitionFlags(checked, option.checked);
  const repetitionKey = repetitionFlags.includes(true) ? repetitionFlags.join() : "";
  return isSixFour(option)
    ? `${repetitionKey} ${candidate.arrival.label} ${formatPitch(voicing.bass)}`
    : repetitionKey;
}

function isValidTransition(task: PartWritingTask, { option, previous }: PathNode): boolean {
  if (!previous) {
    return true;
  }
  const transition = createTransition(previous.option.checked, option.checked, {
    // Where the earlier chord is unknown, a repeated one is the most lenient case.
    earlierChord: (hasUnknownContext(previous) ? previous : previous.previous)?.option.candidate
      .departure,
    isFinal: option.slot.position === task.slots.length - 1,
  });
  return TRANSITION_RULES.every((rule) => rule(transition).every(isAdvice));
}

function isValidProgression(task: PartWritingTask, node: PathNode): boolean {
  const { option, previous } = node;
  const checkedSlots = new Array<CheckedSlot>(task.slots.length);
  for (const recentNode of [node, previous, previous?.previous]) {
    if (recentNode) {
      checkedSlots[recentNode.option.slot.position] = recentNode.option.checked;
    }
  }
  // A six-four is judged by the bass notes on both sides, hence one step later.
  const judgesPrevious = previous && isSixFour(previous.option) && !hasUnknownContext(previous);
  return (
    findWrongProgression(option.checked, checkedSlots).every(
      ({ reason }) => reason === "sixFour",
    ) && !(judgesPrevious && findWrongProgression(previous.option.checked, checkedSlots).length > 0)
  );
}

/** The checker tells the tonic six-four from `Cad64` by the next bass note. */
function keepsPreviousReading({ option, previous }: PathNode): boolean {
  if (!previous || !isSixFour(previous.option) || hasUnknownContext(previous)) {
    return true;
  }
  const { slot, candidate, voicing } = previous.option;
  const earlierBass = previous.previous?.option.voicing.bass;
  const isLinear = isPassingOrPedalBass(earlierBass, voicing.bass, option.voicing.bass);
  return checkSlot(slot, voicing, isLinear).harmony === candidate;
}

function hasUnknownContext({ option, previous }: PathNode): boolean {
  return !previous && option.slot.position > 0;
}

function isSixFour({ candidate }: SlotOption): boolean {
  return isCadentialSixFour(candidate.arrival) || isLinearSixFour(candidate.arrival);
}
