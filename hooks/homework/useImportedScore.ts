import { useMemo } from "react";

import { importMusicXml } from "@/music/formats/musicxml/importMusicXml";
import type { Score } from "@/music/score/model";

function readScore(content: string): Score | undefined {
  try {
    return importMusicXml(content).score;
  } catch {
    // The server stores the text unparsed, so it can be anything.
    return undefined;
  }
}

/** Returns the score of MusicXML `content`, or undefined if there is none or it is unreadable. */
export function useImportedScore(content: string | null | undefined): Score | undefined {
  return useMemo(() => (content ? readScore(content) : undefined), [content]);
}
