import { useEffect, useState } from "react";

import type { Score } from "@/music/score/model";
import { useAppDispatch } from "@/store/hooks";
import { readScorePreview } from "@/store/scores/scores";
import type { ScoreRecord } from "@/store/scores/scores.slice";

/** Returns the first measures of a score, once they have been read from the phone. */
export function useScorePreview({ id: scoreId, file }: ScoreRecord): Score | undefined {
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<{ scoreId: string; score: Score | undefined }>();
  const saveId = file?.saveId;

  useEffect(() => {
    let isCurrent = true;
    // An unreadable preview shows as a blank thumbnail; the score itself is another file.
    void dispatch(readScorePreview(scoreId))
      .catch(() => undefined)
      .then((score) => isCurrent && setPreview({ scoreId, score }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scoreId, saveId]);

  // A recycled list cell still holds the preview of its previous score.
  return preview?.scoreId === scoreId ? preview.score : undefined;
}
