import {
  createArchive,
  createBackupXml,
  createMusicXml,
  createNoteXml,
} from "@/test/factories/musicXml";

import { importMusicXmlFile } from "./importFile";
import { importMusicXml } from "./importMusicXml";
import { runSteps } from "../../steps";

const NOTE = createNoteXml("C4", 4);
const XML = createMusicXml([NOTE], { header: "<movement-title>Chœur</movement-title>" });
const OVERSIZED_XML = XML + " ".repeat(11 * 1024 * 1024);
const UNCOMPRESSED_SIZE_OFFSET = 22;

function importFile(content) {
  return runSteps(importMusicXmlFile(new Uint8Array(Buffer.from(content)), "Minuet in G.musicxml"));
}

function matchRefusal(code, details = {}) {
  return expect.objectContaining({ code, details });
}

it.each([
  ["UTF-8 with a byte order mark", `\ufeff${XML}`],
  ["little-endian UTF-16", Buffer.from(`\ufeff${XML}`, "utf16le")],
  ["big-endian UTF-16", Buffer.from(`\ufeff${XML}`, "utf16le").swap16()],
  ["a file with leading blank lines", `\r\n\r\n${XML}`],
  ["an archive", createArchive(XML, "Chœur.musicxml")],
])("reads %s", (_, content) => {
  expect(importFile(content)).toEqual(importMusicXml(XML));
});

it("names an untitled score after its file", () => {
  expect(importFile(createMusicXml([NOTE])).score.title).toBe("Minuet in G");
});

it.each([
  ["an empty file", "", matchRefusal("notMusicXml")],
  ["a PDF", "%PDF-1.7", matchRefusal("notMusicXml")],
  ["other XML", "<svg/>", matchRefusal("notMusicXml")],
  ["deep nesting", `<score-partwise>${"<a>".repeat(1e6)}`, matchRefusal("notMusicXml")],
  ["a truncated file", XML.slice(0, -30), matchRefusal("malformedXml", { lineNumber: 4 })],
  [
    "a custom entity",
    '<!DOCTYPE score-partwise [<!ENTITY a "aaaa">]><score-partwise>&a;</score-partwise>',
    matchRefusal("malformedXml", { lineNumber: 1 }),
  ],
  ["a truncated archive", createArchive(XML).subarray(0, 100), matchRefusal("invalidArchive")],
  ["more than 10 MB", OVERSIZED_XML, matchRefusal("fileTooLarge")],
  ["no measure", createMusicXml([]), matchRefusal("noMeasures")],
  ["2,501 measures", createMusicXml(Array(2501).fill("")), matchRefusal("tooManyMeasures")],
  [
    "33 staves",
    createMusicXml([NOTE], { attributes: "<staves>33</staves>" }),
    matchRefusal("tooManyStaves"),
  ],
  [
    "five voices on a staff",
    createMusicXml([(NOTE + createBackupXml(4)).repeat(5)]),
    matchRefusal("tooManyVoices", { measureNumber: "1" }),
  ],
  [
    "a microtone",
    createMusicXml([NOTE, NOTE.replace("<octave>", "<alter>0.5</alter><octave>")]),
    matchRefusal("microtone", { measureNumber: "2" }),
  ],
  [
    "a note of a billion quarters",
    createMusicXml([createNoteXml("C4", 1e9)]),
    matchRefusal("measureTooLong", { measureNumber: "1" }),
  ],
  [
    "1,001 notes in a measure",
    createMusicXml([NOTE.repeat(1001)], { divisions: 1024 }),
    matchRefusal("measureTooLong", { measureNumber: "1" }),
  ],
  [
    "a label of 2,001 characters",
    createMusicXml([`<harmony><function>${"V".repeat(2001)}</function></harmony>`]),
    matchRefusal("textTooLong", { measureNumber: "1" }),
  ],
  [
    "a negative duration",
    createMusicXml([createNoteXml("C4", -1)]),
    matchRefusal("invalidValue", { measureNumber: "1", elementName: "duration" }),
  ],
])("refuses %s", (_, content, expectedError) => {
  expect(() => importFile(content)).toThrow(expectedError);
});

it("refuses an archive that expands past the limit, whatever its header says", () => {
  const archive = createArchive(OVERSIZED_XML);
  archive.writeUInt32LE(XML.length, UNCOMPRESSED_SIZE_OFFSET);

  expect(() => importFile(archive)).toThrow(matchRefusal("fileTooLarge"));
});
