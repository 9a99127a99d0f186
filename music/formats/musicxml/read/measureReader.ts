import { readAttributes } from "./attributes";
import { type AnnotationContent, readDirection, readSound } from "./directions";
import { readTicks } from "./durations";
import { readFigures, readHarmony } from "./harmony";
import { MeasureCursor } from "./measureCursor";
import { checkMeasureContent } from "./measureLimits";
import { readNotation } from "./notations";
import { type ParsedNote, readNote, readStaffIndex } from "./notes";
import type { DraftEvent, DraftMeasure, PartState } from "./types";
import { findChild, getChildText, parseInteger, type XmlElement } from "./xmlTree";
import { getLastItem } from "../../../arrays";
import type { Ticks } from "../../../score/duration";
import type { AnnotationKind } from "../../../score/model";
import { INSTRUCTIONS, VOICES_PER_STAFF } from "../extensions";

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
      reversedVoiceIndices: [],
      ticks: 0,
    };
  }

  readMeasure({ children }: XmlElement): DraftMeasure {
    children.forEach((child) => this.readElement(child));
    checkMeasureContent(this.measure);
    const { clefChanges } = this.measure;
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
          .map((count) => parseInteger(count, 0, VOICES_PER_STAFF) ?? 0);
        return;
      case INSTRUCTIONS.reversedVoices:
        measure.reversedVoiceIndices = element.text
          .split(";")
          .map((list) => list.match(/\d/g)?.map(Number) ?? []);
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
      stem: note.stem,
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
    const offsetElement = findChild(element, "offset");
    // By default the offset of a direction only nudges its position on the page.
    const isTimed = element.name !== "direction" || offsetElement?.attributes.sound === "yes";
    const divisions = isTimed ? Number(offsetElement?.text) || 0 : 0;
    const offset = this.cursor.offset + Math.round(divisions * this.state.ticksPerDivision);
    const staffIndex = readStaffIndex(findChild(element, "staff"), this.state);
    const isBetweenStaves =
      !this.state.isNative && staffIndex > 0 && element.attributes.placement === "above";
    contents.forEach((content) => {
      // Dynamics are engraved below their staff.
      const index = content.kind === "dynamic" && isBetweenStaves ? staffIndex - 1 : staffIndex;
      this.addAnnotation(element, content, Math.max(0, offset), index);
    });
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
