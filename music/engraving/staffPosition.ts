import { STAFF_HEIGHT, STEP_HEIGHT } from "./metrics";
import type { Clef } from "../score/clef";
import { getDiatonicIndex, parsePitch, type Pitch, STEPS_PER_OCTAVE } from "../theory/pitch";

const SIGN_DIATONIC_INDICES: Record<Clef["sign"], number> = {
  G: getDiatonicIndex(parsePitch("G4")),
  C: getDiatonicIndex(parsePitch("C4")),
  F: getDiatonicIndex(parsePitch("F3")),
};

export function getClefY(clef: Clef): number {
  return STAFF_HEIGHT + 1 - clef.line;
}

export function getPitchY(pitch: Pitch, clef: Clef): number {
  const clefIndex = SIGN_DIATONIC_INDICES[clef.sign] + clef.octaveChange * STEPS_PER_OCTAVE;
  return getClefY(clef) - (getDiatonicIndex(pitch) - clefIndex) * STEP_HEIGHT;
}

export function isOnLine(y: number): boolean {
  return Number.isInteger(y);
}

export function needsLedgerLine(y: number): boolean {
  return y <= -1 || y >= STAFF_HEIGHT + 1;
}
