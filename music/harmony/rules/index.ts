import type { CheckedSlot } from "../slot";
import type { Transition } from "../transition";
import type { Violation } from "../violation";
import { findUnresolvedAugmentedSixth } from "./augmentedSixth";
import { findCadentialSixFourError } from "./cadentialSixFour";
import { findParallelFifths, findParallelOctaves, findUnequalFifths } from "./consecutives";
import { findDirectFifths, findDirectOctaves } from "./directIntervals";
import { findDoublings } from "./doubling";
import { findFalseRelations } from "./falseRelation";
import { findUnresolvedLeadingTones } from "./leadingTone";
import { findAugmentedIntervals, findExcessiveLeaps } from "./melodicIntervals";
import { findUnresolvedSevenths } from "./seventh";
import { findCrossings, findOverlaps, findRangeErrors, findSpacingErrors } from "./voiceLayout";

/** Penalties and advice about one chord. */
export const VOICING_RULES: readonly ((checked: CheckedSlot) => Violation[])[] = [
  findDoublings,
  findRangeErrors,
  findCrossings,
  findSpacingErrors,
];

/** Penalties and advice about two adjacent chords. */
export const TRANSITION_RULES: readonly ((transition: Transition) => Violation[])[] = [
  findParallelFifths,
  findParallelOctaves,
  findDirectFifths,
  findDirectOctaves,
  findUnresolvedLeadingTones,
  findUnresolvedSevenths,
  findUnresolvedAugmentedSixth,
  findAugmentedIntervals,
  findExcessiveLeaps,
  findFalseRelations,
  findCadentialSixFourError,
  findOverlaps,
  findUnequalFifths,
];
