// The file in which the phone stores a score: JSON Lines, with a header and then a measure a line.
import { sumBy } from "../arrays";
import type { Measure, Score } from "../score/model";

const FORMAT_VERSION = 1;

interface Header extends Omit<Score, "measures"> {
  readonly version: number;
  readonly measureCount: number;
}

class ScoreFileError extends Error {
  override readonly name = "ScoreFileError";
}

const lineCache = new WeakMap<Measure, string>();

/** Serialises only the measures that were not parsed or serialised before. */
export function serializeScore({ measures, ...fields }: Score): string {
  const header: Header = { version: FORMAT_VERSION, measureCount: measures.length, ...fields };
  return [JSON.stringify(header)].concat(measures.map(serializeMeasure)).join("\n");
}

/** Throws `ScoreFileError` if `text` is corrupt, truncated or of another format version. */
export function parseScore(text: string): Score {
  try {
    return parseLines(text.split("\n"));
  } catch (cause) {
    throw new ScoreFileError(`the score file is unreadable: ${String(cause)}`, { cause });
  }
}

function serializeMeasure(measure: Measure): string {
  const cachedLine = lineCache.get(measure);
  if (cachedLine) {
    return cachedLine;
  }
  const line = JSON.stringify(measure);
  lineCache.set(measure, line);
  return line;
}

function parseLines([headerLine = "", ...measureLines]: readonly string[]): Score {
  const { version, measureCount, ...fields } = JSON.parse(headerLine) as Header;
  if (version !== FORMAT_VERSION) {
    throw new RangeError(`version=${version} is not supported; expected ${FORMAT_VERSION}`);
  }
  if (measureLines.length !== measureCount) {
    throw new RangeError(`found ${measureLines.length} measures for measureCount=${measureCount}`);
  }
  const staffCount = sumBy(fields.parts, (part) => part.staffCount);
  const measures = measureLines.map((line, measureIndex) => {
    const measure = JSON.parse(line) as Measure;
    if (measure.staves.length !== staffCount) {
      throw new RangeError(`measureIndex=${measureIndex} does not have staffCount=${staffCount}`);
    }
    lineCache.set(measure, line);
    return measure;
  });
  return { ...fields, measures };
}
