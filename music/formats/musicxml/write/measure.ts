import { isWritableFigure, writeAnnotation, writeFiguredBass } from "./annotations";
import { writeAttributes, writeClef } from "./attributes";
import { writeLeftBarline, writeRightBarline } from "./barlines";
import { type PartContext, writeCursorMove } from "./context";
import { writeEvents } from "./notes";
import { getItem } from "../../../arrays";
import type { Ticks } from "../../../score/duration";
import type { StaffMeasure } from "../../../score/model";
import { INSTRUCTIONS } from "../extensions";

/** Writes the content of one part's `<measure>`. */
export function writeMeasure(context: PartContext): string {
  const { measure, part } = context;
  const staves = measure.staves.slice(part.start, part.end);
  const voices = staves.flatMap((_, index) => writeVoices(part.start + index, context));
  return [
    writeVoiceCounts(staves),
    writeReversedVoices(staves),
    writeLeftBarline(context),
    writeAttributes(context),
    voices.join(writeCursorMove(-measure.ticks, context)),
    writeRightBarline(context),
  ].join("");
}

function writeVoiceCounts(staves: readonly StaffMeasure[]): string {
  const endsWithEmptyVoice = staves.some(({ voices }) => !voices.at(-1)?.length);
  const counts = staves.map(({ voices }) => voices.length);
  return endsWithEmptyVoice ? `<?${INSTRUCTIONS.voiceCounts} ${counts.join(" ")}?>\n` : "";
}

function writeReversedVoices(staves: readonly StaffMeasure[]): string {
  const lists = staves.map(({ reversedVoiceIndices = [] }) => reversedVoiceIndices.join(","));
  return lists.some(Boolean) ? `<?${INSTRUCTIONS.reversedVoices} ${lists.join(";")}?>\n` : "";
}

/**
 * Writes each voice of a staff from one barline to the next. The first voice carries the clef
 * changes and annotations, and the last one, which is the bass, the figures.
 */
function writeVoices(staffIndex: number, context: PartContext): string[] {
  const { measure, part } = context;
  const { voices, clefChanges = [] } = getItem(measure.staves, staffIndex);
  const voiceIndices = voices.flatMap((events, index) => (events.length > 0 ? index : []));
  const annotations = measure.annotations.filter((item) => item.staffIndex === staffIndex);
  const figures = voiceIndices.length > 0 ? annotations.filter(isWritableFigure) : [];
  const directions = [...clefChanges, ...annotations.filter((item) => !figures.includes(item))];

  const writeDirections = (startOffset: Ticks, endOffset: Ticks): string =>
    filterByOffset(directions, startOffset, endOffset)
      .map((item) =>
        "clef" in item
          ? writeCursorMove(item.offset - startOffset, context) +
            `<attributes>${writeClef(item.clef, staffIndex - part.start + 1)}</attributes>\n` +
            writeCursorMove(startOffset - item.offset, context)
          : writeAnnotation(item, startOffset, context),
      )
      .join("");

  if (voiceIndices.length === 0) {
    return [writeDirections(0, measure.ticks) + writeCursorMove(measure.ticks, context)];
  }
  return voiceIndices.map((voiceIndex) => {
    const hasDirections = directions.length > 0 && voiceIndex === voiceIndices[0];
    const hasFigures = figures.length > 0 && voiceIndex === voiceIndices.at(-1);
    const notes = writeEvents({ staffIndex, voiceIndex }, context);
    let xml = "";
    let start = 0;
    getItem(voices, voiceIndex).forEach(({ duration }, index) => {
      const end = start + duration.ticks;
      if (hasDirections) {
        xml += writeDirections(start, end);
      }
      if (hasFigures) {
        xml += writeFiguredBass(filterByOffset(figures, start, end), start, end, context);
      }
      xml += notes[index];
      start = end;
    });
    return xml;
  });
}

function filterByOffset<Item extends { readonly offset: Ticks }>(
  items: readonly Item[],
  startOffset: Ticks,
  endOffset: Ticks,
): Item[] {
  return items.filter(({ offset }) => startOffset <= offset && offset < endOffset);
}
