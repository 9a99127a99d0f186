import { useState } from "react";

import { computeCentsOffset } from "@/music/detection/voice/intonation";
import { listTargetNotes, type TargetNote } from "@/music/pitchCheck/melody";
import type { Score } from "@/music/score/model";

export interface CheckedNote extends TargetNote {
  /** Undefined until the note has been sung. */
  readonly centsOffset?: number;
}

interface PitchCheckState {
  readonly melody: Score;
  readonly notes: readonly CheckedNote[];
  /** The note to sing; -1 once every note has a result. */
  readonly currentIndex: number;
  readonly lastSung?: { readonly target: TargetNote; readonly pitch: number };
}

export interface PitchCheck extends PitchCheckState {
  readonly startMelody: (melody: Score) => void;
  readonly selectNote: (index: number) => void;
  readonly judgePitch: (pitch: number) => void;
}

function createState(melody: Score): PitchCheckState {
  return { melody, notes: listTargetNotes(melody), currentIndex: 0 };
}

function recordPitch(state: PitchCheckState, pitch: number): PitchCheckState {
  const notes = state.notes.map((note, index) =>
    index === state.currentIndex
      ? { ...note, centsOffset: computeCentsOffset(pitch, note.midiNumber) }
      : note,
  );
  const unsungIndices = notes.flatMap((note, index) =>
    note.centsOffset === undefined ? index : [],
  );
  const currentIndex =
    unsungIndices.find((index) => index > state.currentIndex) ?? unsungIndices[0] ?? -1;
  const target = state.notes[state.currentIndex];
  return { ...state, notes, currentIndex, lastSung: target && { target, pitch } };
}

export function usePitchCheck(initialMelody: Score): PitchCheck {
  const [state, setState] = useState(() => createState(initialMelody));
  return {
    ...state,
    startMelody: (melody) => setState(createState(melody)),
    selectNote: (currentIndex) => setState((current) => ({ ...current, currentIndex })),
    judgePitch: (pitch) => setState((current) => recordPitch(current, pitch)),
  };
}
