import { FIGURE_CONVENTION_FIELD, SOFTWARE_NAME } from "./extensions";
import type { MeasureContext } from "./write/context";
import { computeTicksPerDivision } from "./write/divisions";
import { writeMeasure } from "./write/measure";
import { layoutMeasure } from "../../engraving/measure/layoutMeasure";
import { getMeasureNumber } from "../../engraving/systemPlan";
import type { Measure, Part, Score } from "../../score/model";
import { listPartStaves } from "../../score/parts";
import { mapInSteps, runSteps, type Steps } from "../../steps";
import { escapeMarkup } from "../markup";

const PROLOG =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" ' +
  '"http://www.musicxml.org/dtds/partwise.dtd">';
const ENGRAVING_ELEMENTS = ["accidental", "beam", "stem"];

interface ExportOptions {
  /** Also writes accidentals, stems and beams, for other programs. It lays out every measure. */
  readonly includesEngraving?: boolean;
}

interface CacheEntry extends MeasureContext {
  readonly parts: readonly Part[];
  readonly xmlByPart: readonly string[];
}

const measureCache = new WeakMap<Measure, CacheEntry>();

/** Writes MusicXML 4.0 from which `importMusicXml` restores `score` exactly. */
export function exportMusicXml(score: Score, options?: ExportOptions): string {
  return runSteps(exportMusicXmlInSteps(score, options));
}

export function* exportMusicXmlInSteps(
  score: Score,
  { includesEngraving = false }: ExportOptions = {},
): Steps<string> {
  const { measures, parts } = score;
  const ticksPerDivision = yield* computeTicksPerDivision(measures);
  const xmlByMeasure = yield* mapInSteps(measures, (measure, index) => {
    const previous = measures[index - 1];
    const next = measures[index + 1];
    const layout = includesEngraving ? layoutMeasure(measure, previous) : undefined;
    return getMeasureXml({ measure, previous, next, ticksPerDivision, layout }, parts);
  });

  const firstNumber = getMeasureNumber(score, 0);
  const lines = [PROLOG, '<score-partwise version="4.0">', writeHeader(score, includesEngraving)];
  parts.forEach((_, partIndex) => {
    lines.push(`<part id="P${partIndex + 1}">`);
    xmlByMeasure.forEach((xmlByPart, index) => {
      const number = firstNumber + index;
      const implicit = number === 0 ? ' implicit="yes"' : "";
      lines.push(`<measure number="${number}"${implicit}>\n${xmlByPart[partIndex]}</measure>`);
    });
    lines.push("</part>");
  });
  lines.push("</score-partwise>\n");
  return lines.join("\n");
}

function getMeasureXml(context: MeasureContext, parts: readonly Part[]): readonly string[] {
  const cached = measureCache.get(context.measure);
  const isCurrent =
    cached?.parts === parts &&
    cached.previous === context.previous &&
    cached.next === context.next &&
    cached.ticksPerDivision === context.ticksPerDivision &&
    cached.layout === context.layout;
  if (isCurrent) {
    return cached.xmlByPart;
  }
  const xmlByPart = listPartStaves(parts).map((part) => writeMeasure({ ...context, part }));
  measureCache.set(context.measure, { ...context, parts, xmlByPart });
  return xmlByPart;
}

function writeHeader(score: Score, includesEngraving: boolean): string {
  const { title, composer, figureConvention, parts } = score;
  const creator = composer ? `<creator type="composer">${escapeMarkup(composer)}</creator>` : "";
  const supports = ENGRAVING_ELEMENTS.map(
    (name) => `<supports element="${name}" type="${includesEngraving ? "yes" : "no"}"/>`,
  );
  return [
    `<work><work-title>${escapeMarkup(title)}</work-title></work>`,
    `<identification>${creator}`,
    `<encoding><software>${SOFTWARE_NAME}</software>${supports.join("")}</encoding>`,
    "<miscellaneous>",
    `<miscellaneous-field name="${FIGURE_CONVENTION_FIELD}">${figureConvention}</miscellaneous-field>`,
    "</miscellaneous>",
    "</identification>",
    "<part-list>",
    ...parts.map(
      ({ name }, index) =>
        `<score-part id="P${index + 1}"><part-name>${escapeMarkup(name)}</part-name></score-part>`,
    ),
    "</part-list>",
  ].join("\n");
}
