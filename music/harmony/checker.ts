import { checkSlot } from "./checkSlot";
import { TRANSITION_RULES, VOICING_RULES } from "./rules";
import { findWrongProgression, isPassingOrPedalBass } from "./rules/progression";
import type { CheckedSlot } from "./slot";
import type { PartWritingTask } from "./task";
import { createTransition } from "./transition";
import { isAdvice, type Violation } from "./violation";
import type { Voicing } from "./voices";

export interface HarmonyReport {
  /** The number of slots without a slot error. */
  readonly correctSlotCount: number;
  /** Slot errors and penalties, in time order. Each one is an error item. */
  readonly errors: readonly Violation[];
  readonly advice: readonly Violation[];
}

/** Applies every four-part rule to `voicings`, which has one item per slot of `task`. */
export function checkPartWriting(
  task: Pick<PartWritingTask, "slots" | "isOpen">,
  voicings: readonly Voicing[],
): HarmonyReport {
  const matchedSlots = task.slots.map((slot, position) => {
    const voicing = voicings[position] ?? {};
    const [previous, next] = [voicings[position - 1], voicings[position + 1]];
    return checkSlot(slot, voicing, isPassingOrPedalBass(previous?.bass, voicing.bass, next?.bass));
  });
  const checkedSlots = task.isOpen ? applyProgressionRule(matchedSlots) : matchedSlots;

  const violations = checkedSlots.flatMap((current) => [
    ...current.slotErrors,
    ...findTransitionViolations(current, checkedSlots),
    ...VOICING_RULES.flatMap((rule) => rule(current)),
  ]);
  return {
    correctSlotCount: checkedSlots.filter(({ slotErrors }) => slotErrors.length === 0).length,
    errors: violations.filter((violation) => !isAdvice(violation)),
    advice: violations.filter(isAdvice),
  };
}

function applyProgressionRule(matchedSlots: readonly CheckedSlot[]): CheckedSlot[] {
  return matchedSlots.map((checked) => {
    const slotErrors = findWrongProgression(checked, matchedSlots);
    return slotErrors.length > 0 ? { ...checked, harmony: undefined, slotErrors } : checked;
  });
}

function findTransitionViolations(
  current: CheckedSlot,
  checkedSlots: readonly CheckedSlot[],
): Violation[] {
  const { position } = current.slot;
  const previous = checkedSlots[position - 1];
  if (!previous) {
    return [];
  }
  const transition = createTransition(previous, current, {
    earlierChord: checkedSlots[position - 2]?.harmony?.departure,
    isFinal: position === checkedSlots.length - 1,
  });
  return TRANSITION_RULES.flatMap((rule) => rule(transition));
}
