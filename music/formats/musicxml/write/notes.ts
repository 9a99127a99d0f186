import { type PartContext, writeDuration, writeStaffNumber } from "./context";
import { getItem } from "../../../arrays";
import { hasStem } from "../../../engraving/measure/noteheads";
import type { VoiceLayout } from "../../../engraving/measure/types";
import { UP } from "../../../engraving/metrics";
import { type Duration, getFlagCount } from "../../../score/duration";
import { createMeasureRest } from "../../../score/events";
import type { Articulation, Note, ScoreEvent, VoiceAddress } from "../../../score/model";
import { getFullMeasureTicks } from "../../../score/timeSignature";
import { type EventRange, findTupletRanges } from "../../../score/tuplets";
import { isSamePitch, type Pitch } from "../../../theory/pitch";
import { VOICES_PER_STAFF } from "../extensions";

const MAX_SLUR_NUMBER = 16;
const ACCIDENTAL_NAMES = new Map([
  [-3, "triple-flat"],
  [-2, "flat-flat"],
  [-1, "flat"],
  [0, "natural"],
  [1, "sharp"],
  [2, "double-sharp"],
  [3, "triple-sharp"],
]);

/** Returns the `<note>` elements of each event of one voice. */
export function writeEvents(address: VoiceAddress, context: PartContext): string[] {
  const { staffIndex, voiceIndex } = address;
  const { measure, previous, part } = context;
  const events = getItem(getItem(measure.staves, staffIndex).voices, voiceIndex);
  const layout = context.layout?.staves[staffIndex]?.voices[voiceIndex];
  const voiceNumber = (staffIndex - part.start) * VOICES_PER_STAFF + voiceIndex + 1;
  const voice = `<voice>${voiceNumber}</voice>`;
  const staff = writeStaffNumber(staffIndex, context);
  const tupletRanges = findTupletRanges(events);

  return events.map((event, index) => {
    const before = events[index - 1] ?? previous?.staves[staffIndex]?.voices[voiceIndex]?.at(-1);
    const duration = writeDuration(event.duration.ticks, context);
    const type = `<type>${event.duration.value}</type>${"<dot/>".repeat(event.duration.dotCount)}`;
    const ratio = writeTupletRatio(event.duration);
    const marks =
      writeSlur(event, before, voiceNumber) +
      writeTupletBracket(tupletRanges, index) +
      (event.articulations?.map(writeArticulation).join("") ?? "");

    if (event.notes.length === 0) {
      const content = isMeasureRest(event, context)
        ? `<rest measure="yes"/>${duration}${voice}`
        : `<rest/>${duration}${voice}${type}${ratio}`;
      const visibility = event.isHidden ? ' print-object="no"' : "";
      return `<note${visibility}>${content}${staff}${writeNotations(marks)}</note>\n`;
    }
    const notes = event.notes.map((note, noteIndex) => {
      const isFirst = noteIndex === 0;
      const hasAccidental = layout?.events[index]?.noteheads[noteIndex]?.accidental;
      return (
        `<note>${isFirst ? "" : "<chord/>"}${writePitch(note.pitch)}${duration}` +
        `${writeTies("tie", note, before)}${voice}${type}` +
        `${hasAccidental ? writeAccidental(note.pitch) : ""}${ratio}` +
        `${layout ? writeStem(layout, index) : ""}${staff}` +
        `${layout && isFirst ? writeBeams(layout, index) : ""}` +
        `${writeNotations(writeTies("tied", note, before) + (isFirst ? marks : ""))}</note>\n`
      );
    });
    return notes.join("");
  });
}

function isMeasureRest({ duration }: ScoreEvent, { measure }: PartContext): boolean {
  return (
    duration.ticks === measure.ticks &&
    duration.ticks === getFullMeasureTicks(measure.timeSignature) &&
    duration.value === createMeasureRest(duration.ticks).duration.value &&
    !duration.tuplet
  );
}

function writePitch({ step, alter, octave }: Pitch): string {
  const alteration = alter === 0 ? "" : `<alter>${alter}</alter>`;
  return `<pitch><step>${step}</step>${alteration}<octave>${octave}</octave></pitch>`;
}

function writeAccidental({ alter }: Pitch): string {
  return `<accidental>${ACCIDENTAL_NAMES.get(alter)}</accidental>`;
}

/** MusicXML states a tie twice: `<tie>` for its sound and `<tied>` for its curve. */
function writeTies(name: "tie" | "tied", note: Note, before: ScoreEvent | undefined): string {
  const isEnd = before?.notes.some((other) => other.isTied && isSamePitch(other.pitch, note.pitch));
  return (isEnd ? `<${name} type="stop"/>` : "") + (note.isTied ? `<${name} type="start"/>` : "");
}

function writeSlur(event: ScoreEvent, before: ScoreEvent | undefined, voiceNumber: number): string {
  if (Boolean(event.isSlurred) === Boolean(before?.isSlurred)) {
    return "";
  }
  const number = ((voiceNumber - 1) % MAX_SLUR_NUMBER) + 1;
  return `<slur type="${event.isSlurred ? "start" : "stop"}" number="${number}"/>`;
}

function writeTupletRatio({ tuplet }: Duration): string {
  if (!tuplet) {
    return "";
  }
  return (
    `<time-modification><actual-notes>${tuplet.actual}</actual-notes>` +
    `<normal-notes>${tuplet.normal}</normal-notes>` +
    `<normal-type>${tuplet.unit}</normal-type></time-modification>`
  );
}

function writeTupletBracket(ranges: readonly EventRange[], index: number): string {
  const range = findRange(ranges, index);
  const start = range?.start === index ? '<tuplet type="start"/>' : "";
  return range?.end === index + 1 ? `${start}<tuplet type="stop"/>` : start;
}

function writeArticulation(name: Articulation): string {
  return name === "fermata" ? "<fermata/>" : `<articulations><${name}/></articulations>`;
}

function writeNotations(content: string): string {
  return content && `<notations>${content}</notations>`;
}

function writeStem({ events }: VoiceLayout, index: number): string {
  const layout = getItem(events, index);
  return hasStem(layout) ? `<stem>${layout.direction === UP ? "up" : "down"}</stem>` : "";
}

function writeBeams({ events, beamRanges }: VoiceLayout, index: number): string {
  const range = findRange(beamRanges, index);
  if (!range) {
    return "";
  }
  const countBeams = (eventIndex: number): number =>
    findRange([range], eventIndex)
      ? getFlagCount(getItem(events, eventIndex).event.duration.value)
      : 0;
  const hook = index === range.start ? "forward hook" : "backward hook";
  return Array.from({ length: countBeams(index) }, (_, level) => {
    const type = getBeamType(countBeams(index - 1) > level, countBeams(index + 1) > level);
    return `<beam number="${level + 1}">${type ?? hook}</beam>`;
  }).join("");
}

function getBeamType(joinsPrevious: boolean, joinsNext: boolean): string | undefined {
  if (joinsPrevious) {
    return joinsNext ? "continue" : "end";
  }
  return joinsNext ? "begin" : undefined;
}

function findRange(ranges: readonly EventRange[], index: number): EventRange | undefined {
  return ranges.find(({ start, end }) => start <= index && index < end);
}
