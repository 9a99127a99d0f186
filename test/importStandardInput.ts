// Imports the file on standard input, and prints its refusal code and the memory then in use.
import { readFileSync } from "node:fs";

import { importMusicXmlFile } from "@/music/formats/musicxml/importFile";
import { runSteps } from "@/music/steps";

try {
  runSteps(importMusicXmlFile(readFileSync(0), "input.musicxml"));
} catch (error) {
  console.log(JSON.stringify({ code: error.code, memoryBytes: process.memoryUsage.rss() }));
}
