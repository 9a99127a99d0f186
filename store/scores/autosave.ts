import type { Score } from "@/music/score/model";

import { postNotice } from "../notices.slice";
import type { AppThunk } from "../types";
import { queueScoreUpload } from "./scoreQueue";
import { type OpenedScore, saveScore } from "./scores";

const AUTOSAVE_INTERVAL_MS = 5_000;
/** Exporting a longer score would stall entry, so it is sent only when the editor is left. */
const MAX_LIVE_UPLOAD_STAFF_MEASURES = 128;

interface AutosaveOptions {
  readonly scoreId: string;
  readonly opened: OpenedScore;
  readonly getScore: () => Score;
  readonly onResult: (score: Score, isSaved: boolean) => void;
}

export interface Autosave {
  /** Saves at once and queues the upload. Resolves to false, with a notice, if the write fails. */
  readonly flushEdits: () => Promise<boolean>;
  readonly stopAutosave: () => void;
}

/** Saves a changed score every 5 seconds, when the app goes to the background, and when stopped. */
export function startAutosave({
  scoreId,
  opened,
  getScore,
  onResult,
}: AutosaveOptions): AppThunk<Autosave> {
  return (dispatch, _getState, { device }) => {
    let writtenScore: Score | undefined = opened.score;
    let lastWrite = Promise.resolve();

    function writeChanges(): Promise<void> {
      const score = getScore();
      if (score !== writtenScore) {
        writtenScore = score;
        lastWrite = dispatch(saveScore(scoreId, { ...opened, score })).then(
          () => onResult(score, true),
          () => {
            writtenScore = undefined;
            dispatch(postNotice({ messageKey: "writeFailed" }));
            onResult(score, false);
          },
        );
      }
      return lastWrite;
    }

    async function flushEdits(): Promise<boolean> {
      await writeChanges();
      dispatch(queueScoreUpload(scoreId));
      return writtenScore !== undefined;
    }

    const timer = setInterval(() => {
      if (getScore() === writtenScore) {
        return;
      }
      const { measures } = getScore();
      const staffMeasureCount = measures.length * (measures[0]?.staves.length ?? 0);
      void (staffMeasureCount > MAX_LIVE_UPLOAD_STAFF_MEASURES ? writeChanges() : flushEdits());
    }, AUTOSAVE_INTERVAL_MS);
    const unsubscribe = device.lifecycle.subscribe(
      (isInForeground) => isInForeground || flushEdits(),
    );

    function stopAutosave(): void {
      clearInterval(timer);
      unsubscribe();
      void flushEdits();
    }
    return { flushEdits, stopAutosave };
  };
}
