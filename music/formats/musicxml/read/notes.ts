// Reads the content of one `<note>`.
import { type DurationElements, readDuration, readTicks } from "./durations";
import type { DraftEvent, PartState } from "./types";
import { parseInteger, readInteger, readNumber, type XmlElement } from "./xmlTree";
import type { Duration, Ticks } from "../../../score/duration";
import { type Pitch, type Step, STEPS } from "../../../theory/pitch";
import { ImportError } from "../importError";

const MAX_ALTER = 3;
const MAX_OCTAVE = 9;
const MAX_VOICE_NUMBER = 9999;
const STANDARD_ACCIDENTAL_PATTERN = /^\s*((double|triple|natural|sharp|flat)-?)+\s*$/;

type NoteElements = DurationElements & Partial<Record<string, XmlElement>>;

export interface ParsedNote {
  /** Undefined for a rest. */
  readonly pitch: Pitch | undefined;
  readonly duration: Duration;
  /** The content of `<duration>`, by which the file's own cursor advances. */
  readonly statedTicks: Ticks;
  readonly staffIndex: number;
  readonly voiceNumber: number | undefined;
  readonly stem: DraftEvent["stem"];
  readonly isChordMember: boolean;
  readonly isHidden: boolean;
  readonly isTied: boolean;
  /** The children of every `<notations>`. */
  readonly notations: readonly XmlElement[];
}

/** Returns undefined for a note that takes no time. */
export function readNote(element: XmlElement, state: PartState): ParsedNote | undefined {
  const elements: NoteElements = {};
  const notations: XmlElement[] = [];
  let dotCount = 0;
  let isTied = false;
  element.children.forEach((child) => {
    if (child.name === "dot") {
      dotCount++;
    } else if (child.name === "notations") {
      child.children.forEach((notation) => notations.push(notation));
    } else if (child.name === "tie") {
      isTied ||= child.attributes.type === "start";
    } else {
      elements[child.name] = child;
    }
  });

  const statedTicks = elements.grace ? 0 : readTicks(elements.duration, state.ticksPerDivision);
  if (statedTicks === 0) {
    if (!elements.rest) {
      state.omissions.add("graceNotes");
    }
    return undefined;
  }
  if (!elements.pitch && !elements.rest && !elements.unpitched) {
    throw new ImportError("invalidValue", { elementName: "pitch" });
  }
  recordOmissions(elements, state);
  const stem = elements.stem?.text;
  return {
    pitch: elements.pitch && readPitch(elements.pitch),
    duration: readDuration(elements, dotCount, statedTicks, state.ticksPerDivision),
    statedTicks,
    staffIndex: readStaffIndex(elements.staff, state),
    voiceNumber: parseInteger(elements.voice?.text, 0, MAX_VOICE_NUMBER),
    stem: stem === "up" || stem === "down" ? stem : undefined,
    isChordMember: elements.chord !== undefined,
    isHidden: !elements.pitch && element.attributes["print-object"] === "no",
    isTied: isTied || notations.some(isTieStart),
    notations,
  };
}

/** Reads a `<staff>` element. */
export function readStaffIndex(element: XmlElement | undefined, state: PartState): number {
  return (parseInteger(element?.text, 1, state.staffCount) ?? 1) - 1;
}

function isTieStart({ name, attributes }: XmlElement): boolean {
  return name === "tied" && attributes.type === "start";
}

function readPitch(element: XmlElement): Pitch {
  let step = "";
  let alter = 0;
  let octave: number | undefined;
  for (const child of element.children) {
    if (child.name === "step") {
      step = child.text.trim().toUpperCase();
    } else if (child.name === "octave") {
      octave = readInteger(child, 0, MAX_OCTAVE);
    } else if (child.name === "alter") {
      alter = readNumber(child, -MAX_ALTER, MAX_ALTER);
    }
  }
  if (!Number.isInteger(alter)) {
    throw new ImportError("microtone");
  }
  if (octave === undefined || !STEPS.includes(step as Step)) {
    throw new ImportError("invalidValue", { elementName: "pitch" });
  }
  return { step: step as Step, alter, octave };
}

function recordOmissions(elements: NoteElements, { omissions }: PartState): void {
  const { lyric, unpitched, accidental, notehead } = elements;
  if (lyric) {
    omissions.add("lyrics");
  }
  if (unpitched) {
    omissions.add("unpitchedNotes");
  }
  const hasSpecialAccidental = accidental && !STANDARD_ACCIDENTAL_PATTERN.test(accidental.text);
  if (hasSpecialAccidental || (notehead && notehead.text.trim() !== "normal")) {
    omissions.add("otherMarks");
  }
}
