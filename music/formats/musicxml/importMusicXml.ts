import { FIGURE_CONVENTION_FIELD, SOFTWARE_NAME } from "./extensions";
import { checkScoreSize, ImportError } from "./importError";
import { type Omission, OMISSIONS } from "./omissions";
import { buildMeasures } from "./read/buildMeasures";
import { readParts } from "./read/parts";
import { normalizeText } from "./read/text";
import type { ImportContext } from "./read/types";
import { findChild, getChildText, listChildren, parseXml, type XmlElement } from "./read/xmlTree";
import type { Score } from "../../score/model";
import { runSteps, type Steps } from "../../steps";

const ROOT_NAMES = ["score-partwise", "score-timewise"];

export interface ImportResult {
  readonly score: Score;
  readonly omissions: readonly Omission[];
}

/** Throws `ImportError` if `text` is malformed, past a limit, or has a note that cannot be kept. */
export function importMusicXml(text: string): ImportResult {
  return runSteps(importMusicXmlInSteps(text));
}

export function* importMusicXmlInSteps(text: string): Steps<ImportResult> {
  const root = yield* parseRoot(text);
  const identification = findChild(root, "identification");
  const conventionField = findChild(identification, "miscellaneous")?.children.find(
    ({ attributes }) => attributes.name === FIGURE_CONVENTION_FIELD,
  );
  const software = listChildren(findChild(identification, "encoding"), "software");
  const isNative = software.length === 1 && software[0]?.text === SOFTWARE_NAME;
  const context: ImportContext = { isNative, omissions: new Set() };
  const parts = yield* readParts(root, context);
  const composer = readComposer(root, context);
  const score: Score = {
    title: readTitle(root, context),
    ...(composer && { composer }),
    figureConvention: conventionField?.text.trim() === "french" ? "french" : "standard",
    parts: parts.map(({ name, state: { staffCount, transposition } }) =>
      transposition ? { name, staffCount, transposition } : { name, staffCount },
    ),
    measures: yield* buildMeasures(parts, context),
  };
  return { score, omissions: OMISSIONS.filter((omission) => context.omissions.has(omission)) };
}

function* parseRoot(text: string): Steps<XmlElement> {
  checkScoreSize(text.length);
  const xml = text.trimStart();
  const topLevelElements = xml.startsWith("<") ? (yield* parseXml(xml)).children : [];
  const root = topLevelElements.find(({ name }) => ROOT_NAMES.includes(name));
  if (!root) {
    throw new ImportError("notMusicXml");
  }
  return root;
}

function readTitle(root: XmlElement, context: ImportContext): string {
  return (
    normalizeText(findChild(findChild(root, "work"), "work-title")?.text, context) ||
    normalizeText(findChild(root, "movement-title")?.text, context) ||
    normalizeText(findCredit(root, "title"), context)
  );
}

function readComposer(root: XmlElement, context: ImportContext): string {
  const creators = listChildren(findChild(root, "identification"), "creator");
  const composer = creators.find(({ attributes }) => attributes.type === "composer");
  return normalizeText(composer?.text ?? findCredit(root, "composer"), context);
}

function findCredit(root: XmlElement, type: string): string | undefined {
  const credits = listChildren(root, "credit");
  const credit = credits.find((element) => getChildText(element, "credit-type") === type);
  return findChild(credit, "credit-words")?.text;
}
