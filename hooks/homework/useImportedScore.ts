import { useEffect, useState } from "react";

import { importMusicXmlInSteps } from "@/music/formats/musicxml/importMusicXml";
import type { Score } from "@/music/score/model";
import { runInSlices } from "@/utils/runInSlices";

interface ImportedScore {
  /** Undefined during the import, and if there is no content or it is unreadable. */
  readonly score: Score | undefined;
  readonly isImporting: boolean;
}

/** Imports MusicXML `content` without blocking the UI. */
export function useImportedScore(content: string | null | undefined): ImportedScore {
  const [result, setResult] = useState<{ content: string; score?: Score }>();

  useEffect(() => {
    let isCurrent = true;
    if (content) {
      runInSlices(importMusicXmlInSteps(content)).then(
        ({ score }) => isCurrent && setResult({ content, score }),
        // The server stores the text unparsed, so it can be anything.
        () => isCurrent && setResult({ content }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [content]);

  const currentResult = result?.content === content ? result : undefined;
  return { score: currentResult?.score, isImporting: Boolean(content) && !currentResult };
}
