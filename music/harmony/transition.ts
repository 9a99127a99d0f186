import { analyzePairMotion, type PairMotion } from "./pairMotion";
import type { CheckedSlot } from "./slot";
import type { VoiceNote } from "./violation";
import type { Voice, VoicePair } from "./voices";
import type { Chord } from "../theory/chord";
import { getInterval, type Interval } from "../theory/interval";
import { getMidiNumber, isSamePitchClass, type PitchClass } from "../theory/pitch";
import { spellMidiNumber } from "../theory/spelling";

/** One voice across two slots. */
export interface VoiceMove {
  readonly voice: Voice;
  readonly from: VoiceNote;
  readonly to: VoiceNote;
  readonly interval: Interval;
}

/** Two voices across two slots. */
export interface PairMove {
  readonly voices: VoicePair;
  readonly upper: VoiceMove;
  readonly lower: VoiceMove;
  readonly motion: PairMotion;
}

/** Everything that a rule about two adjacent slots reads. */
export interface Transition {
  readonly previous: CheckedSlot;
  readonly current: CheckedSlot;
  /** Set only if both slots are correct. */
  readonly chords: { readonly from: Chord; readonly to: Chord } | undefined;
  /** The chord before `previous`, if that slot is correct. */
  readonly earlierChord: Chord | undefined;
  readonly isRootUnchanged: boolean;
  readonly isFinal: boolean;
  /** The voices that have a note in both slots, and each pair of them. */
  readonly moves: readonly VoiceMove[];
  readonly pairs: readonly PairMove[];
}

export function createTransition(
  previous: CheckedSlot,
  current: CheckedSlot,
  { earlierChord, isFinal }: Pick<Transition, "earlierChord" | "isFinal">,
): Transition {
  const from = previous.harmony?.departure;
  const to = current.harmony?.arrival;
  const chords = from && to && { from, to };
  const moves = listMoves(spellAtPivot(previous, from), spellAtPivot(current, to));
  return {
    previous,
    current,
    chords,
    earlierChord,
    isRootUnchanged: chords !== undefined && isSamePitchClass(chords.from.root, chords.to.root),
    isFinal,
    moves,
    pairs: moves.flatMap((upper, index) =>
      moves.slice(index + 1).map((lower) => createPairMove(upper, lower)),
    ),
  };
}

/** Returns the moves of the voices that leave `tone`. */
export function listMovesFrom(transition: Transition, tone: PitchClass | undefined): VoiceMove[] {
  return transition.moves.filter((move) => isSamePitchClass(move.from.pitch, tone));
}

export function listPairNotes({ upper, lower }: PairMove): VoiceNote[] {
  return [upper.from, lower.from, upper.to, lower.to];
}

/** An enharmonic pivot accepts either spelling, so each side is judged in its own reading. */
function spellAtPivot(checked: CheckedSlot, reading: Chord | undefined): readonly VoiceNote[] {
  if (!reading || checked.harmony?.arrival === checked.harmony?.departure) {
    return checked.notes;
  }
  return checked.notes.map((note) => ({
    ...note,
    pitch: spellMidiNumber(getMidiNumber(note.pitch), reading.key, reading.tones),
  }));
}

function listMoves(fromNotes: readonly VoiceNote[], toNotes: readonly VoiceNote[]): VoiceMove[] {
  return fromNotes.flatMap((from) => {
    const to = toNotes.find((note) => note.voice === from.voice);
    return to ? { voice: from.voice, from, to, interval: getInterval(from.pitch, to.pitch) } : [];
  });
}

function createPairMove(upper: VoiceMove, lower: VoiceMove): PairMove {
  return {
    voices: [upper.voice, lower.voice],
    upper,
    lower,
    motion: analyzePairMotion(upper.from.pitch, lower.from.pitch, upper.to.pitch, lower.to.pitch),
  };
}
