import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { extractScore, isArchive } from "./archive";
import { checkScoreSize } from "./importError";
import { importMusicXmlInSteps, type ImportResult } from "./importMusicXml";
import type { Steps } from "../../steps";

/** Imports a plain or compressed file, whatever its extension. An untitled score takes its name. */
export function* importMusicXmlFile(bytes: Uint8Array, fileName: string): Steps<ImportResult> {
  checkScoreSize(bytes.length);
  const text = legacyHookDecode(isArchive(bytes) ? yield* extractScore(bytes) : bytes);
  const { score, omissions } = yield* importMusicXmlInSteps(text);
  return { score: { ...score, title: score.title || fileName.replace(/\.\w+$/, "") }, omissions };
}
