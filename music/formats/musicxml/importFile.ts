import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { extractScore, isArchive } from "./archive";
import { checkScoreSize } from "./importError";
import { importMusicXml, type ImportResult } from "./importMusicXml";

/** Imports a plain or compressed file, whatever its extension. An untitled score takes its name. */
export function importMusicXmlFile(bytes: Uint8Array, fileName: string): ImportResult {
  checkScoreSize(bytes.length);
  const text = legacyHookDecode(isArchive(bytes) ? extractScore(bytes) : bytes);
  const { score, omissions } = importMusicXml(text);
  return { score: { ...score, title: score.title || fileName.replace(/\.\w+$/, "") }, omissions };
}
