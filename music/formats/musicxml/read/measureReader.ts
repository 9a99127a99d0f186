import { readAttributes } from "./attributes";
import { type AnnotationContent, readDirection, readSound } from "./directions";
import { readTicks } from "./durations";
import { readFigures, readHarmony } from "./harmony";
import { checkMeasureTicks, MeasureCursor } from "./measureCursor";
import { readNotation } from "./notations";
import { type ParsedNote, readNote, readStaffIndex } from "./notes";
import type { DraftEvent, DraftMeasure, PartState } from "./types";
import { MAX_VOICE_COUNT } from "./voiceAssignment";
import { findChild, getChildText, parseInteger, type XmlElement } from "./xmlTree";
import { getLastItem } from "../../../arrays";
import type { Ticks } from "../../../score/duration";
import type { AnnotationKind } from "../../../score/model";
import { INSTRUCTIONS } from "../extensions";
import { ImportError } from "../importError";

/** Bounds the layout passes whose cost is quadratic in the content of a measure. */
const MAX_ELEMENT_COUNT = 2000;
const ANNOTATION_KINDS: readonly AnnotationKind[] = [
  "romanNumeral",
  "figuredBass",
  "chordSymbol",
  "text",
  "dynamic",
  "tempo",
];

/** Reads one `<measure>` of one part, element by element. */
export class MeasureReader {
  private readonly state: PartState;
  private readonly measure: DraftMeasure;
  private readonly cursor = new MeasureCursor();
  /** The current chord: one event for each staff and length that its notes have. */
  private chordEvents: DraftEvent[] = [];
  /** `<figured-bass>` elements that wait for their note. */
  private readonly pendingFigures: XmlElement[] = [];

  constructor(number: string, state: PartState) {
    this.state = state;
    this.measure = {
      number,
      events: [],
      annotations: [],
      clefChanges: state.clefs.map((clef) => [{ offset: 0, clef }]),
      barlines: [],
      keys: state.keys,
      timeSignature: state.timeSignature,
      voiceCounts: [],
      ticks: 0,
    };
  }

  readMeasure({ children }: XmlElement): DraftMeasure {
    if (children.length > MAX_ELEMENT_COUNT * this.state.staffCount) {
      throw new ImportError("measureTooLong");
    }
    children.forEach((child) => this.readElement(child));
    const { annotations, clefChanges, ticks } = this.measure;
    if (annotations.length > MAX_ELEMENT_COUNT) {
      throw new ImportError("measureTooLong");
    }
    checkMeasureTicks(ticks);
    clefChanges.forEach((changes) => changes.sort((first, second) => first.offset - second.offset));
    this.state.clefs = clefChanges.map((changes) => getLastItem(changes).clef);
    return this.measure;
  }

  private readElement(element: XmlElement): void {
    const { cursor, measure, state } = this;
    switch (element.name) {
      case "note":
        return this.addNote(readNote(element, state));
      case "backup":
        return cursor.moveBy(-this.readElementTicks(element));
      case "forward":
        cursor.moveBy(this.readElementTicks(element));
        measure.ticks = Math.max(measure.ticks, cursor.offset);
        return;
      case "attributes":
        return readAttributes(element, cursor.offset, measure, state);
      case "direction":
        return this.addAtCursor(element, readDirection(element, state));
      case "sound":
        return this.addAtCursor(element, readSound(element, state));
      case "harmony":
        return this.addAtCursor(element, readHarmony(element, state));
      case "figured-bass":
        this.pendingFigures.push(element);
        return;
      case "barline":
        measure.barlines.push(element);
        return;
      case INSTRUCTIONS.voiceCounts:
        measure.voiceCounts = element.text
          .split(" ")
          .map((count) => parseInteger(count, 0, MAX_VOICE_COUNT) ?? 0);
    }
  }

  private readElementTicks(element: XmlElement): Ticks {
    return readTicks(findChild(element, "duration"), this.state.ticksPerDivision);
  }

  private addNote(note: ParsedNote | undefined): void {
    if (!note) {
      return;
    }
    const event = this.findChordEvent(note) ?? this.addEvent(note);
    const { pitch, isTied } = note;
    if (pitch) {
      event.notes.push(isTied ? { pitch, isTied } : { pitch });
      this.state.hasNotes = true;
    }
    note.notations.forEach((element) => readNotation(element, event, this.measure, this.state));
    if (this.pendingFigures.length > 0) {
      this.addPendingFigures(event);
    }
  }

  private findChordEvent(note: ParsedNote): DraftEvent | undefined {
    if (!note.isChordMember) {
      return undefined;
    }
    return this.chordEvents.find(
      ({ staffIndex, duration }) =>
        staffIndex === note.staffIndex && duration.ticks === note.duration.ticks,
    );
  }

  private addEvent(note: ParsedNote): DraftEvent {
    const chord = note.isChordMember ? this.chordEvents[0] : undefined;
    const event: DraftEvent = {
      offset: chord?.offset ?? this.cursor.offset,
      staffIndex: note.staffIndex,
      voiceNumber: note.voiceNumber ?? chord?.voiceNumber ?? 1,
      duration: note.duration,
      isHidden: note.isHidden,
      notes: [],
      articulations: undefined,
      slurEnd: undefined,
    };
    if (chord) {
      this.chordEvents.push(event);
    } else {
      this.chordEvents = [event];
      this.cursor.advancePastNote(note.statedTicks, note.duration.ticks);
    }
    this.measure.events.push(event);
    this.measure.ticks = Math.max(this.measure.ticks, event.offset + event.duration.ticks);
    return event;
  }

  /** Several figures under one note follow each other by their durations. */
  private addPendingFigures(event: DraftEvent): void {
    let { offset } = event;
    for (const element of this.pendingFigures.splice(0)) {
      const text = readFigures(element);
      if (text) {
        this.addAnnotation(element, { kind: "figuredBass", text }, offset, event.staffIndex);
      }
      offset += findChild(element, "duration") ? this.readElementTicks(element) : 0;
    }
  }

  private addAtCursor(element: XmlElement, contents: readonly AnnotationContent[]): void {
    const divisions = Number(getChildText(element, "offset")) || 0;
    const offset = this.cursor.offset + Math.round(divisions * this.state.ticksPerDivision);
    const staffIndex = readStaffIndex(findChild(element, "staff"), this.state);
    contents.forEach((content) =>
      this.addAnnotation(element, content, Math.max(0, offset), staffIndex),
    );
  }

  private addAnnotation(
    element: XmlElement,
    content: AnnotationContent,
    offset: Ticks,
    staffIndex: number,
  ): void {
    const [index, kindName] = getChildText(element, INSTRUCTIONS.annotation).split(" ");
    const kind = ANNOTATION_KINDS.find((name) => name === kindName) ?? content.kind;
    this.measure.annotations.push({
      annotation: { ...content, kind, offset, staffIndex },
      sortIndex: Number(index) || 0,
    });
  }
}
