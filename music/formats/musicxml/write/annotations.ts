import { type PartContext, writeDuration, writeStaffNumber } from "./context";
import { writeChordSymbol, writeFigures, writeNumeral } from "./harmony";
import type { Ticks } from "../../../score/duration";
import type { Annotation, AnnotationKind } from "../../../score/model";
import { escapeMarkup } from "../../markup";
import { INSTRUCTIONS } from "../extensions";

const DYNAMIC_PATTERN = /^(p{1,6}|f{1,6}|mp|mf|sf|sfp|sfpp|fp|rf|rfz|sfz|sffz|fz|n|pf|sfzp)$/;
const KINDS_BELOW_STAFF: readonly AnnotationKind[] = ["romanNumeral", "figuredBass", "dynamic"];

/** Writes a `<harmony>` or, for anything else, a `<direction>`. */
export function writeAnnotation(
  annotation: Annotation,
  cursorOffset: Ticks,
  context: PartContext,
): string {
  const { kind, offset, staffIndex, quartersPerMinute } = annotation;
  const divisions = (offset - cursorOffset) / context.ticksPerDivision;
  const harmony = writeHarmony(annotation);
  const content = [
    writeInstruction(annotation, context),
    harmony ?? writeDirectionTypes(annotation),
    divisions === 0 ? "" : `<offset sound="yes">${divisions}</offset>`,
    writeStaffNumber(staffIndex, context),
    quartersPerMinute ? `<sound tempo="${quartersPerMinute}"/>` : "",
  ].join("");
  const name = harmony ? "harmony" : "direction";
  const placement = KINDS_BELOW_STAFF.includes(kind) ? "below" : "above";
  return `<${name} placement="${placement}">${content}</${name}>\n`;
}

export function isWritableFigure({ kind, text }: Annotation): boolean {
  return kind === "figuredBass" && writeFigures(text) !== undefined;
}

/** Writes the figures under one note. They have no offset: each lasts until the next one. */
export function writeFiguredBass(
  figures: readonly Annotation[],
  startOffset: Ticks,
  endOffset: Ticks,
  context: PartContext,
): string {
  const writeElement = (content: string, ticks: Ticks): string =>
    `<figured-bass>${content}${ticks > 0 ? writeDuration(ticks, context) : ""}</figured-bass>\n`;
  const sortedFigures = [...figures].sort((first, second) => first.offset - second.offset);
  const delayTicks = (sortedFigures[0]?.offset ?? startOffset) - startOffset;
  const elements = sortedFigures.map((figure, index) =>
    writeElement(
      writeInstruction(figure, context) + writeFigures(figure.text),
      (sortedFigures[index + 1]?.offset ?? endOffset) - figure.offset,
    ),
  );
  return (delayTicks > 0 ? writeElement("<figure/>", delayTicks) : "") + elements.join("");
}

function writeInstruction(annotation: Annotation, { measure }: PartContext): string {
  const index = measure.annotations.indexOf(annotation);
  return `<?${INSTRUCTIONS.annotation} ${index} ${annotation.kind}?>`;
}

function writeHarmony({ kind, text }: Annotation): string | undefined {
  if (kind === "romanNumeral") {
    return writeNumeral(text);
  }
  return kind === "chordSymbol" ? writeChordSymbol(text) : undefined;
}

function writeDirectionTypes({ kind, text, quartersPerMinute }: Annotation): string {
  const types: string[] = [];
  if (kind === "dynamic" && DYNAMIC_PATTERN.test(text)) {
    types.push(`<dynamics><${text}/></dynamics>`);
  } else if (text || !quartersPerMinute) {
    types.push(`<words>${escapeMarkup(text)}</words>`);
  }
  if (quartersPerMinute) {
    const rate = `<per-minute>${Math.round(quartersPerMinute)}</per-minute>`;
    types.push(`<metronome><beat-unit>quarter</beat-unit>${rate}</metronome>`);
  }
  return types.map((type) => `<direction-type>${type}</direction-type>`).join("");
}
