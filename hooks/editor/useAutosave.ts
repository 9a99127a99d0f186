import { useEffect, useRef, useState } from "react";

import type { Score } from "@/music/score/model";
import { useAppDispatch } from "@/store/hooks";
import { type Autosave, startAutosave } from "@/store/scores/autosave";
import type { OpenedScore } from "@/store/scores/scores";

import { useStableCallback } from "../useStableCallback";

export type SaveStatus = "saved" | "saving" | "failed";

export function useAutosave(
  scoreId: string,
  opened: OpenedScore,
  score: Score,
): { saveStatus: SaveStatus; flushEdits: () => Promise<boolean> } {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState({ score: opened.score, isSaved: true });
  const autosave = useRef<Autosave>(undefined);
  const getScore = useStableCallback(() => score);

  useEffect(() => {
    const onResult = (resultScore: Score, isSaved: boolean): void =>
      setResult({ score: resultScore, isSaved });
    autosave.current = dispatch(startAutosave({ scoreId, opened, getScore, onResult }));
    return autosave.current.stopAutosave;
  }, [dispatch, scoreId, opened, getScore]);

  const progress = result.score === score ? "saved" : "saving";
  return {
    saveStatus: result.isSaved ? progress : "failed",
    flushEdits: async () => autosave.current?.flushEdits() ?? true,
  };
}
