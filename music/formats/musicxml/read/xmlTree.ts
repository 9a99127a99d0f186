import { SaxesParser } from "saxes";

import type { Steps } from "../../../steps";
import { ImportError } from "../importError";

/** MusicXML nests about ten elements deep. */
const MAX_DEPTH = 32;
/** Bounds the memory of the tree. MusicXML has about 60,000 elements and attributes per MB. */
const MAX_NODE_COUNT = 750_000;
const MAX_ATTRIBUTE_COUNT = 100;
const CHUNK_LENGTH = 8_192;
/** Most elements share this, because the parser's own empty dictionaries are large. */
const NO_ATTRIBUTES = {};

/** A processing instruction is an element too: its target is the name and its body the text. */
export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: XmlElement[];
  text: string;
}

/** Returns the document node. The parser loads no DTD and expands no custom entity. */
export function* parseXml(text: string): Steps<XmlElement> {
  const document: XmlElement = { name: "", attributes: NO_ATTRIBUTES, children: [], text: "" };
  const ancestors: XmlElement[] = [];
  let current = document;
  let nodeCount = 0;
  let attributeCount = 0;

  const parser = new SaxesParser();
  parser.on("attribute", () => {
    if (++attributeCount > MAX_ATTRIBUTE_COUNT) {
      throw new ImportError("notMusicXml");
    }
  });
  parser.on("opentag", (tag) => {
    const attributes = attributeCount > 0 ? { ...tag.attributes } : NO_ATTRIBUTES;
    const element: XmlElement = { name: tag.name, attributes, children: [], text: "" };
    nodeCount += 1 + attributeCount;
    attributeCount = 0;
    current.children.push(element);
    if (ancestors.push(current) > MAX_DEPTH) {
      throw new ImportError("notMusicXml");
    }
    current = element;
  });
  parser.on("closetag", () => (current = ancestors.pop() ?? document));
  parser.on("text", (content) => (current.text += content));
  parser.on("cdata", (content) => (current.text += content));
  parser.on("processinginstruction", ({ target, body }) => {
    nodeCount++;
    current.children.push({ name: target, attributes: NO_ATTRIBUTES, children: [], text: body });
  });
  parser.on("error", () => {
    throw new ImportError("malformedXml", { lineNumber: parser.line });
  });
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    // Much of a typical file is indentation, and a regular expression skips it faster.
    parser.write(text.slice(start, start + CHUNK_LENGTH).replace(/\n[ \t]+</g, "\n<"));
    if (nodeCount > MAX_NODE_COUNT) {
      throw new ImportError("fileTooLarge");
    }
    yield;
  }
  parser.close();
  return document;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the trimmed text of the child `name`, or "" if there is none. */
export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text.trim() ?? "";
}

/** Returns the number in `element`, or throws if it is not from `min` to `max`. */
export function readNumber(element: XmlElement, min: number, max: number): number {
  const value = element.text.trim() === "" ? NaN : Number(element.text);
  if (!(value >= min && value <= max)) {
    throw new ImportError("invalidValue", { elementName: element.name });
  }
  return value;
}

export function readInteger(element: XmlElement, min: number, max: number): number {
  const value = readNumber(element, min, max);
  if (!Number.isInteger(value)) {
    throw new ImportError("invalidValue", { elementName: element.name });
  }
  return value;
}

export function requireChild(element: XmlElement, name: string): XmlElement {
  const child = findChild(element, name);
  if (!child) {
    throw new ImportError("invalidValue", { elementName: name });
  }
  return child;
}

/** For a value that decides no pitch or rhythm: returns undefined instead of throwing. */
export function parseInteger(
  text: string | undefined,
  min: number,
  max: number,
): number | undefined {
  const value = text ? Number(text) : NaN;
  return Number.isInteger(value) && value >= min && value <= max ? value : undefined;
}
