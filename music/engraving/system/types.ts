import type { Ticks } from "../../score/duration";
import type { Annotation, ScoreEvent, ScorePosition, VoiceAddress } from "../../score/model";
import type { Pitch } from "../../theory/pitch";
import type { Bounds } from "../glyphs";
import type { TextRun } from "../labels/label";
import type { Point } from "../shapes";

/** The centre of a notehead. */
export interface EngravedNote extends Point {
  readonly pitch: Pitch;
}

export interface EngravedEvent extends ScorePosition {
  readonly event: ScoreEvent;
  /** The centre of the main notehead or of the rest. */
  readonly x: number;
  readonly notes: readonly EngravedNote[];
  /** Noteheads, stem, flag, accidentals, dots and articulations; empty for a hidden rest. */
  readonly path: string;
}

/** The beams, ties, slurs and tuplet marks of one voice. */
export interface EngravedVoice extends VoiceAddress {
  readonly path: string;
}

export interface EngravedMeasure {
  readonly measureIndex: number;
  readonly left: number;
  /** Where the notes' room ends: before a clef change and the barline. */
  readonly right: number;
  readonly ticks: Ticks;
  /** The left edge of the noteheads at each onset, in time order. */
  readonly columns: readonly { readonly offset: Ticks; readonly x: number }[];
}

export interface EngravedAnnotation extends Bounds {
  readonly measureIndex: number;
  readonly annotation: Annotation;
}

/** Coordinates are staff spaces from the top left corner; path data is in path units. */
export interface EngravedSystem {
  /** Wider than requested if one measure cannot fit; the renderer then scales the system down. */
  readonly width: number;
  readonly height: number;
  readonly staffTops: readonly number[];
  readonly staffLinesPath: string;
  /** Signatures, barlines, ledger lines and braces. */
  readonly symbolsPath: string;
  readonly labelsPath: string;
  readonly textRuns: readonly TextRun[];
  readonly events: readonly EngravedEvent[];
  readonly voices: readonly EngravedVoice[];
  readonly measures: readonly EngravedMeasure[];
  readonly annotations: readonly EngravedAnnotation[];
}
