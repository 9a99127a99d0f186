import type { BarlineFields, ImportContext } from "./types";
import { findChild, getChildText, listChildren, parseInteger, type XmlElement } from "./xmlTree";
import type { Measure } from "../../../score/model";
import { INSTRUCTIONS } from "../extensions";

const MAX_ENDING_NUMBER = 9;
const DEFAULT_PASS_COUNT = 2;
const BAR_STYLES = new Map<string, Measure["endBarline"]>([
  ["regular", "single"],
  ["light-light", "double"],
  ["light-heavy", "final"],
]);

/** Reads the repeats, voltas and end barlines of a part from each measure's `<barline>` elements. */
export function readBarlines(
  barlinesByMeasure: readonly (readonly XmlElement[])[],
  context: ImportContext,
): BarlineFields[] {
  let openEndingNumbers: number[] = [];
  return barlinesByMeasure.map((barlines, measureIndex) => {
    const repeats = barlines.flatMap((barline) => listChildren(barline, "repeat"));
    const endings = barlines.flatMap((barline) => listChildren(barline, "ending"));
    const directions = repeats.map(({ attributes }) => attributes.direction);
    const isLast = measureIndex === barlinesByMeasure.length - 1;
    const endBarline = directions.includes("backward") ? "repeat" : readStyle(barlines, isLast);

    const endingStart = endings.find(({ attributes }) => attributes.type === "start");
    const endingNumbers = endingStart ? readEndingNumbers(endingStart) : openEndingNumbers;
    const closesEnding = endBarline === "repeat" || endings.some((end) => end !== endingStart);
    openEndingNumbers = closesEnding ? [] : endingNumbers;

    if (repeats.some(({ attributes }) => Number(attributes.times) > DEFAULT_PASS_COUNT)) {
      context.omissions.add("jumps");
    }
    return {
      ...(directions.includes("forward") && { startsRepeat: true }),
      ...(endBarline && { endBarline }),
      ...(endingNumbers.length > 0 && { endingNumbers }),
    };
  });
}

function readStyle(barlines: readonly XmlElement[], isLast: boolean): Measure["endBarline"] {
  const barline = barlines.find(({ attributes }) => (attributes.location ?? "right") === "right");
  const style = BAR_STYLES.get(getChildText(barline, "bar-style"));
  const isDefault =
    isLast && style === "final" && !findChild(barline, INSTRUCTIONS.explicitBarline);
  return isDefault ? undefined : style;
}

function readEndingNumbers({ attributes }: XmlElement): number[] {
  return (attributes.number ?? "")
    .split(/\D+/, MAX_ENDING_NUMBER)
    .flatMap((digits) => parseInteger(digits, 1, MAX_ENDING_NUMBER) ?? []);
}
