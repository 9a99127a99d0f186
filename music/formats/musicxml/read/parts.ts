import { DEFAULT_KEY, DEFAULT_TIME_SIGNATURE } from "./attributes";
import type { DraftPart } from "./buildMeasures";
import { MeasureReader } from "./measureReader";
import { normalizeText } from "./text";
import type { DraftMeasure, ImportContext, PartState } from "./types";
import { findChild, listChildren, parseInteger, type XmlElement } from "./xmlTree";
import { getItem, getLastItem, groupBy } from "../../../arrays";
import { CLEFS } from "../../../score/clef";
import { TICKS_PER_QUARTER } from "../../../score/duration";
import { MAX_MEASURE_COUNT, MAX_STAFF_COUNT } from "../../../score/limits";
import { listPartStaves } from "../../../score/parts";
import type { Steps } from "../../../steps";
import { ImportError, runInMeasure } from "../importError";

const EMPTY_MEASURE: XmlElement = { name: "measure", attributes: {}, children: [], text: "" };

interface PartSource {
  readonly id: string | undefined;
  readonly measures: readonly XmlElement[];
}

interface NamedPart extends DraftPart {
  readonly name: string;
}

/** Checks the limits on measures and staves before it reads any note. */
export function* readParts(root: XmlElement, context: ImportContext): Steps<NamedPart[]> {
  const sources = listPartSources(root).filter(({ measures }) => measures.length > 0);
  if (sources.length === 0) {
    throw new ImportError("noMeasures");
  }
  if (sources.length > MAX_STAFF_COUNT) {
    throw new ImportError("tooManyStaves");
  }
  const measureCount = Math.max(...sources.map(({ measures }) => measures.length));
  if (measureCount > MAX_MEASURE_COUNT) {
    throw new ImportError("tooManyMeasures");
  }
  const parts = listPartStaves(
    sources.map(({ id, measures }) => ({
      name: readPartName(root, id, context),
      staffCount: countStaves(measures),
    })),
  );
  if (getLastItem(parts).end > MAX_STAFF_COUNT) {
    throw new ImportError("tooManyStaves");
  }

  const namedParts: NamedPart[] = [];
  for (const [partIndex, { name, staffCount, start }] of parts.entries()) {
    const state = createPartState(staffCount, context);
    const measures: DraftMeasure[] = [];
    for (let measureIndex = 0; measureIndex < measureCount; measureIndex++) {
      const element = getItem(sources, partIndex).measures[measureIndex] ?? EMPTY_MEASURE;
      const number = element.attributes.number ?? String(measureIndex + 1);
      measures.push(
        runInMeasure(number, () => new MeasureReader(number, state).readMeasure(element)),
      );
      yield;
    }
    namedParts.push({ name, state, firstStaffIndex: start, measures });
  }
  return namedParts;
}

function listPartSources(root: XmlElement): PartSource[] {
  if (root.name === "score-partwise") {
    return listChildren(root, "part").map((part) => ({
      id: part.attributes.id,
      measures: listChildren(part, "measure"),
    }));
  }
  // A timewise score nests the other way round: each `<measure>` holds a `<part>` for every part.
  const partMeasures = listChildren(root, "measure").flatMap((measure) =>
    listChildren(measure, "part"),
  );
  const measuresById = groupBy(partMeasures, (part) => part.attributes.id);
  return [...measuresById].map(([id, measures]) => ({ id, measures }));
}

function readPartName(root: XmlElement, id: string | undefined, context: ImportContext): string {
  const scoreParts = listChildren(findChild(root, "part-list"), "score-part");
  const scorePart = scoreParts.find(({ attributes }) => attributes.id === id);
  const name = findChild(scorePart, "part-name");
  return name?.attributes["print-object"] === "no" ? "" : normalizeText(name?.text, context);
}

function countStaves(measures: readonly XmlElement[]): number {
  return measures
    .flatMap((measure) => listChildren(measure, "attributes"))
    .flatMap((attributes) => listChildren(attributes, "staves"))
    .reduce((count, staves) => Math.max(count, parseInteger(staves.text, 1, Infinity) ?? 1), 1);
}

function createPartState(staffCount: number, context: ImportContext): PartState {
  const clefs = Array.from({ length: staffCount }, (_, staffIndex) =>
    staffIndex === 0 ? CLEFS.treble : CLEFS.bass,
  );
  return {
    ...context,
    staffCount,
    openSlurs: new Map(),
    ticksPerDivision: TICKS_PER_QUARTER,
    clefs,
    keys: clefs.map(() => DEFAULT_KEY),
    timeSignature: DEFAULT_TIME_SIGNATURE,
    transposition: undefined,
    hasNotes: false,
  };
}
