import { type Candidate, createCandidate, includesTone, type Slot } from "./slot";
import type { Voice } from "./voices";
import { getBeatCount, type TimeSignature } from "../score/timeSignature";
import { type Chord, createChord, isCadentialSixFour } from "../theory/chord";
import { getScaleDegree, type Key } from "../theory/key";
import { isSamePitchClass, type Pitch } from "../theory/pitch";
import { type Harmony, parseProgression } from "../theory/progression";

interface TaskDefinition {
  readonly key: Key;
  readonly timeSignature: TimeSignature;
  /** One Roman numeral per slot. In an open task they are only a sample answer. */
  readonly labels: readonly string[];
  readonly givenVoice?: { readonly voice: Voice; readonly pitches: readonly Pitch[] };
  /** The numerals that the student chooses from. A task that has any is open. */
  readonly vocabulary: readonly string[];
}

/** A note-against-note exercise in four voices, with one slot per beat. */
export interface PartWritingTask extends TaskDefinition {
  readonly isOpen: boolean;
  readonly slots: readonly Slot[];
}

export function createTask(definition: TaskDefinition): PartWritingTask {
  const { key, timeSignature, labels, givenVoice, vocabulary } = definition;
  const isOpen = vocabulary.length > 0;
  const beatCount = getBeatCount(timeSignature);
  const vocabularyCandidates = vocabulary.map((label) => createCandidate(createChord(label, key)));

  const slots = parseProgression(labels, key).map((harmony, position, harmonies): Slot => {
    const pitch = givenVoice?.pitches[position];
    const givenNote = pitch && { voice: givenVoice.voice, pitch };
    const candidates = isOpen
      ? vocabularyCandidates.filter(({ arrival }) => fitsGivenNote(arrival, givenNote))
      : [createRequiredCandidate(harmony, harmonies[position + 1])];
    return { position, beatIndex: position % beatCount, beatCount, givenNote, candidates };
  });
  return { ...definition, isOpen, slots };
}

/** Returns the candidate for a written numeral; `next` is the harmony that follows it. */
export function createRequiredCandidate(harmony: Harmony, next: Harmony | undefined): Candidate {
  const { arrival, departure } = harmony;
  const spellings = [...new Set([...arrival.tones, ...departure.tones])];
  const isMajorKeyGermanSixth = departure.numeral.name === "Ger" && departure.key.mode === "major";
  if (isMajorKeyGermanSixth && isCadentialSixFour(next?.arrival)) {
    spellings.push(getScaleDegree(departure.key, 2, 1));
  }
  return { arrival, departure, spellings };
}

function fitsGivenNote(chord: Chord, givenNote: Slot["givenNote"]): boolean {
  if (!givenNote) {
    return true;
  }
  return givenNote.voice === "bass"
    ? isSamePitchClass(chord.bass, givenNote.pitch)
    : includesTone(chord.tones, givenNote.pitch);
}
