import { execFileSync } from "node:child_process";

import { buildSync } from "esbuild";

import { createArchive, createMusicXml, createNoteXml } from "@/test/factories/musicXml";

const MEGABYTE = 1024 * 1024;
const HEAP_CAP_MEGABYTES = 160;
/** The whole process, with Node itself and the buffers that the heap cap does not count. */
const MEMORY_CAP_MEGABYTES = 300;
const MEASURE = createNoteXml("C4", 1).repeat(40);

const [{ text: script }] = buildSync({
  entryPoints: [require.resolve("@/test/importStandardInput")],
  bundle: true,
  minify: true,
  platform: "node",
  write: false,
}).outputFiles;

function fillScore(xml) {
  return `<score-partwise>${xml.repeat((9 * MEGABYTE) / xml.length)}</score-partwise>`;
}

function createAttributes(count) {
  return Array.from({ length: count }, (_, index) => `a${index}=""`).join(" ");
}

it.each([
  [
    "an archive that expands to 40 MB",
    () => createArchive(Buffer.alloc(40 * MEGABYTE)),
    "fileTooLarge",
  ],
  ["three million nested elements", () => fillScore("<a>"), "notMusicXml"],
  ["two million empty elements", () => fillScore("<a/>"), "fileTooLarge"],
  ["two million processing instructions", () => fillScore("<?a?>"), "fileTooLarge"],
  ["an element with 800,000 attributes", () => `<a ${createAttributes(800_000)}/>`, "notMusicXml"],
  ["2,501 full measures", () => createMusicXml(Array(2_501).fill(MEASURE)), "tooManyMeasures"],
  [
    "a billion staves",
    () => createMusicXml([MEASURE], { attributes: "<staves>1000000000</staves>" }),
    "tooManyStaves",
  ],
])("refuses %s under a memory cap", (_, createInput, expectedCode) => {
  const nodeArguments = [`--max-old-space-size=${HEAP_CAP_MEGABYTES}`, "--eval", script];

  const output = execFileSync(process.execPath, nodeArguments, { input: createInput() });

  const { code, memoryBytes } = JSON.parse(output);
  expect(code).toBe(expectedCode);
  expect(memoryBytes).toBeLessThan(MEMORY_CAP_MEGABYTES * MEGABYTE);
});
