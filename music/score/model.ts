// The immutable score. An edit returns a new score that shares the unchanged measures, which gives
// undo and layout caching by reference. Each measure states its own clefs, keys and metre.
import type { Clef } from "./clef";
import type { Duration, Ticks } from "./duration";
import type { TimeSignature } from "./timeSignature";
import type { FigureConvention } from "../theory/figuredBass";
import type { Interval } from "../theory/interval";
import type { Key } from "../theory/key";
import type { Pitch } from "../theory/pitch";

export interface Note {
  readonly pitch: Pitch;
  /** Tied to the same pitch in the voice's next event. */
  readonly isTied?: boolean;
}

export type Articulation = "staccato" | "tenuto" | "accent" | "fermata";

/** A note, a chord or, with no notes, a rest. */
export interface ScoreEvent {
  readonly duration: Duration;
  /** Lowest on the staff first. */
  readonly notes: readonly Note[];
  /** A rest that takes time but is not drawn. */
  readonly isHidden?: boolean;
  /** A slur continues from this event to the voice's next one. */
  readonly isSlurred?: boolean;
  readonly articulations?: readonly Articulation[];
}

export interface ClefChange {
  readonly offset: Ticks;
  readonly clef: Clef;
}

export interface StaffMeasure {
  /** The clef at the start of the measure. */
  readonly clef: Clef;
  /** Changes inside the measure, in time order. */
  readonly clefChanges?: readonly ClefChange[];
  readonly key: Key;
  /** Each voice is empty, or fills the measure exactly. */
  readonly voices: readonly (readonly ScoreEvent[])[];
  /** Among several voices, stems point up at even indices. These voices take the other direction. */
  readonly reversedVoiceIndices?: readonly number[];
}

export type AnnotationKind =
  "romanNumeral" | "figuredBass" | "chordSymbol" | "text" | "dynamic" | "tempo";

export interface Annotation {
  readonly kind: AnnotationKind;
  readonly offset: Ticks;
  readonly staffIndex: number;
  /** By kind: `vi=G:ii`, `6 4`, `Bbm7/F`, free text, `mf`, `Andante`. */
  readonly text: string;
  /** Set for a tempo with a metronome mark. */
  readonly quartersPerMinute?: number;
}

export interface Measure {
  readonly timeSignature: TimeSignature;
  /** The actual length, which is shorter than the time signature's in a pickup. */
  readonly ticks: Ticks;
  readonly staves: readonly StaffMeasure[];
  readonly annotations: readonly Annotation[];
  readonly startsRepeat?: boolean;
  /** By default a single line, and a final barline in the last measure. */
  readonly endBarline?: "single" | "double" | "final" | "repeat";
  /** Set on each measure under a volta bracket: the passes, from 1, in which it is played. */
  readonly endingNumbers?: readonly number[];
}

/** Consecutive staves that one performer reads; several are joined by a brace. */
export interface Part {
  readonly name: string;
  readonly staffCount: number;
  /** For a transposing instrument: the interval from the written pitch to the sounding one. */
  readonly transposition?: Interval;
}

export interface Score {
  readonly title: string;
  readonly composer?: string;
  readonly figureConvention: FigureConvention;
  readonly parts: readonly Part[];
  readonly measures: readonly Measure[];
}

/** A moment in a score; `offset` counts from the start of the measure. */
export interface ScoreTime {
  readonly measureIndex: number;
  readonly offset: Ticks;
}

export interface VoiceAddress {
  readonly staffIndex: number;
  readonly voiceIndex: number;
}

export interface ScorePosition extends ScoreTime, VoiceAddress {}
