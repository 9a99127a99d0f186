import { type Chord, isDominant } from "../../theory/chord";
import type { PitchClass } from "../../theory/pitch";
import { listMovesFrom, type Transition } from "../transition";
import { createViolation, type Violation, type VoiceNote } from "../violation";
import { isInnerVoice } from "../voices";

type NotePair = readonly [from: VoiceNote, to: VoiceNote];

/** Returns at most one violation for each letter that changes accidental. */
export function findFalseRelations(transition: Transition): Violation[] {
  const { chords } = transition;
  if (!chords || (chords.from.numeral.name === "N" && isDominant(chords.to))) {
    return [];
  }
  return chords.from.tones.flatMap((tone) => {
    const pairs = listCrossRelatedNotes(transition, tone);
    const pair =
      pairs.find(isBetweenOuterVoices) ?? pairs.find(([, to]) => !isAcceptedArrival(to, chords.to));
    return pair ? createViolation("falseRelation", pair) : [];
  });
}

function listCrossRelatedNotes(transition: Transition, tone: PitchClass): NotePair[] {
  const arrivals = transition.moves.filter(
    ({ to }) => to.pitch.step === tone.step && to.pitch.alter !== tone.alter,
  );
  const hasChromaticStep = arrivals.some((move) => move.interval.steps === 0);
  if (hasChromaticStep) {
    return [];
  }
  return arrivals.flatMap(({ to }) =>
    listMovesFrom(transition, tone).map(({ from }) => [from, to] as const),
  );
}

function isBetweenOuterVoices([from, to]: NotePair): boolean {
  return from.voice !== to.voice && !isInnerVoice(from.voice) && !isInnerVoice(to.voice);
}

function isAcceptedArrival(note: VoiceNote, chord: Chord): boolean {
  return note.voice === "bass" || chord.seventh !== undefined || chord.loweredSixth !== undefined;
}
