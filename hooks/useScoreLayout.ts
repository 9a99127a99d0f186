import { useMemo, useState } from "react";

import { layoutScore, type ScoreLayout } from "@/music/engraving/scoreLayout";
import type { Score } from "@/music/score/model";

type IncrementalLayout = (score: Score, width: number, minMeasureCount: number) => ScoreLayout;

function createIncrementalLayout(): IncrementalLayout {
  let previous: ScoreLayout | undefined;
  return (score, width, minMeasureCount) => {
    previous = layoutScore(score, width, { previous, minMeasureCount });
    return previous;
  };
}

/** Breaks `score` into systems of `width` staff spaces, reusing those that an edit left alone. */
export function useScoreLayout(
  score: Score,
  width: number,
  minMeasureCount = Infinity,
): ScoreLayout {
  const [updateLayout] = useState(createIncrementalLayout);
  return useMemo(
    () => updateLayout(score, width, minMeasureCount),
    [updateLayout, score, width, minMeasureCount],
  );
}
