import type { Ticks } from "../../score/duration";
import type { Annotation, Measure, Note, ScoreEvent } from "../../score/model";
import type { EventRange } from "../../score/tuplets";
import type { Glyph } from "../glyphs";
import type { Label } from "../labels/label";
import type { Direction } from "../metrics";
import type { Shape } from "../shapes";

export interface Notehead {
  readonly note: Note;
  readonly y: number;
  readonly isTieEnd: boolean;
  /** The left edge, from the event's `x`. It is not 0 on the far side of the stem. */
  x: number;
  accidental: Glyph | undefined;
}

/** A note, chord or rest. The layout passes fill in the mutable fields. */
export interface EventLayout {
  readonly event: ScoreEvent;
  readonly offset: Ticks;
  readonly voiceIndex: number;
  /** The notehead or the rest. */
  readonly glyph: Glyph;
  /** Lowest first. */
  readonly noteheads: readonly Notehead[];
  /** The staff has several voices, so the voice decides the direction. */
  readonly isPolyphonic: boolean;
  readonly isMeasureRest: boolean;
  /** A slur arrives from the previous event. */
  readonly isSlurEnd: boolean;
  direction: Direction;
  isBeamed: boolean;
  /** The shift from the column that avoids other voices. */
  x: number;
  /** The y of the highest and of the lowest notehead; for a rest, of its origin. */
  topY: number;
  bottomY: number;
  /** Accidentals and dots, with x measured from the column. */
  readonly marks: Shape[];
}

export interface VoiceLayout {
  readonly events: readonly EventLayout[];
  readonly beamRanges: readonly EventRange[];
}

/** A vertical alignment: all that starts at one offset, on every staff. */
export interface Column {
  readonly offset: Ticks;
  /** The distance to the next column that the duration asks for. */
  readonly durationWidth: number;
  /** The least distance to the next column: `durationWidth`, or more to avoid a collision. */
  readonly minWidth: number;
}

/** A shape whose x is measured from the column at `offset`. */
export interface ColumnShape {
  readonly offset: Ticks;
  readonly shape: Shape;
}

export interface StaffLayout {
  readonly voices: readonly VoiceLayout[];
  readonly clefChanges: readonly ColumnShape[];
  readonly extents: readonly Extent[];
}

/** The horizontal room that something needs around the column at `offset`. */
export interface Extent {
  readonly offset: Ticks;
  readonly left: number;
  readonly right: number;
}

export interface AnnotationLayout {
  readonly annotation: Annotation;
  readonly label: Label;
}

/** Everything about a measure that does not depend on its system. */
export interface MeasureLayout {
  readonly measure: Measure;
  readonly staves: readonly StaffLayout[];
  readonly annotations: readonly AnnotationLayout[];
  readonly columns: readonly Column[];
  /** The distance from the start of the measure to the first column. */
  readonly leadingWidth: number;
  readonly minWidth: number;
}
