import fc from "fast-check";

import { arbitraryScore } from "@/test/factories/arbitraryScores";

import { exportMusicXml } from "./exportMusicXml";
import { SOFTWARE_NAME } from "./extensions";
import { ImportError } from "./importError";
import { importMusicXml } from "./importMusicXml";
import { exportMidi } from "../midi/exportMidi";
import { createPrintDocument } from "../print/printDocument";

const VALUES = ["", "0", "-1", "2", "3", "7", "0.5", "99", "1e-9", "1e99", "constructor", "long"];
const CONTENT_PATTERN = /(?<=>)[^<>\n]+(?=<)/g;
const ATTRIBUTE_PATTERN = /(?<==")[^"]*/g;
const LEAF_ELEMENT_PATTERN = /<([\w-]+)>[^<]*<\/\1>|<[^<>]+\/>/g;
const LINE_PATTERN =
  /^<(note|backup|forward|attributes|direction|harmony|figured-bass|barline).*$/gm;

const mutation = fc.record({
  rule: fc.oneof(
    fc.tuple(fc.constantFrom(CONTENT_PATTERN, ATTRIBUTE_PATTERN), fc.constantFrom(...VALUES)),
    fc.tuple(fc.constantFrom(LEAF_ELEMENT_PATTERN, LINE_PATTERN), fc.constantFrom("", "$&$&")),
  ),
  matchIndex: fc.noBias(fc.nat()),
});

function applyMutation(xml, { rule: [pattern, replacement], matchIndex }) {
  const matches = [...xml.matchAll(pattern)];
  const { 0: text, index } = matches[matchIndex % matches.length] ?? { 0: "", index: 0 };
  return xml.slice(0, index) + xml.slice(index).replace(text, replacement);
}

function importUnlessRefused(xml) {
  try {
    return importMusicXml(xml).score;
  } catch (error) {
    if (error instanceof ImportError) {
      return undefined;
    }
    throw error;
  }
}

it("refuses a mutated file, or imports a score that engraves and exports", () => {
  const mutations = fc.array(mutation, { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(arbitraryScore, fc.boolean(), mutations, (original, isNative, changes) => {
      const nativeXml = exportMusicXml(original, { includesEngraving: true });
      const xml = isNative ? nativeXml : nativeXml.replace(SOFTWARE_NAME, "other");
      const score = importUnlessRefused(changes.reduce(applyMutation, xml));
      fc.pre(score !== undefined);

      expect(createPrintDocument(score).match(/.{0,40}(NaN|Infinity)/)).toBeNull();
      expect(exportMidi(score).length).toBeGreaterThan(0);
      expect(importUnlessRefused(exportMusicXml(score, { includesEngraving: true }))).toBeDefined();
    }),
    { numRuns: 200 },
  );
});
