// A part as the file states it, before its notes are arranged in complete voices.
import type { XmlElement } from "./xmlTree";
import type { Clef } from "../../../score/clef";
import type { Duration, Ticks } from "../../../score/duration";
import type { Annotation, Articulation, ClefChange, Measure, Note } from "../../../score/model";
import type { TimeSignature } from "../../../score/timeSignature";
import type { Interval } from "../../../theory/interval";
import type { Key } from "../../../theory/key";
import type { Omission } from "../omissions";

export interface ImportContext {
  /** The app wrote the file, so its voices, ties and text are taken exactly as they are. */
  readonly isNative: boolean;
  readonly omissions: Set<Omission>;
}

/** Staff indices in this file count within the part. */
export interface DraftEvent {
  readonly offset: Ticks;
  readonly staffIndex: number;
  readonly voiceNumber: number;
  readonly duration: Duration;
  readonly isHidden: boolean;
  readonly stem: "up" | "down" | undefined;
  notes: Note[];
  articulations: Articulation[] | undefined;
  /** Set if a slur starts here; "open" until its last event is read. */
  slurEnd: DraftEvent | "open" | undefined;
}

export interface DraftAnnotation {
  readonly annotation: Annotation;
  /** The index among the annotations of the measure in a native file, and otherwise 0. */
  readonly sortIndex: number;
}

export type BarlineFields = Pick<Measure, "startsRepeat" | "endBarline" | "endingNumbers">;

export interface DraftMeasure {
  readonly number: string;
  readonly events: DraftEvent[];
  readonly annotations: DraftAnnotation[];
  /** By staff, starting with the clef that the previous measure ends with. */
  readonly clefChanges: readonly ClefChange[][];
  readonly barlines: XmlElement[];
  keys: readonly Key[];
  timeSignature: TimeSignature;
  /** By staff. Only a native file states these two. */
  voiceCounts: readonly number[];
  reversedVoiceIndices: readonly number[][];
  /** The furthest offset that the content reaches. */
  ticks: Ticks;
}

/** What holds from one element of a part to the next. */
export interface PartState extends ImportContext {
  readonly staffCount: number;
  /** The first events of unfinished slurs, by voice and slur number. */
  readonly openSlurs: Map<string, DraftEvent>;
  ticksPerDivision: number;
  clefs: readonly Clef[];
  keys: readonly Key[];
  timeSignature: TimeSignature;
  transposition: Interval | undefined;
  hasNotes: boolean;
}
