import { useEffect, useState } from "react";

import { createExcerpt, type Excerpt, type ExcerptOptions } from "@/music/playback/excerpt";
import type { Score, ScoreTime } from "@/music/score/model";
import type { Playback } from "@/services/device/audio/types";

import { useNotePlayer } from "./useNotePlayer";

const CURSOR_INTERVAL_MS = 40;

export interface ScorePlayback {
  readonly isPlaying: boolean;
  /** The onset being played; undefined when stopped. */
  readonly cursor: ScoreTime | undefined;
  readonly playScore: (score: Score, options?: ExcerptOptions) => void;
  readonly stopPlayback: () => void;
}

export function useScorePlayback(): ScorePlayback {
  const { isPlaying, playNotes, stopPlayback } = useNotePlayer();
  const [current, setCurrent] = useState<{ excerpt: Excerpt; playback: Playback }>();
  const [cursor, setCursor] = useState<ScoreTime>();

  useEffect(() => {
    if (!isPlaying || !current) {
      return undefined;
    }
    const timer = setInterval(() => {
      setCursor(findCursor(current.excerpt, current.playback.getPositionSec()));
    }, CURSOR_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, current]);

  function playScore(score: Score, options?: ExcerptOptions): void {
    const excerpt = createExcerpt(score, options);
    setCursor(findCursor(excerpt, 0));
    setCurrent({ excerpt, playback: playNotes(excerpt.notes) });
  }

  return { isPlaying, cursor: isPlaying ? cursor : undefined, playScore, stopPlayback };
}

function findCursor({ cursorSteps }: Excerpt, positionSec: number): ScoreTime | undefined {
  const nextIndex = cursorSteps.findIndex(({ startSec }) => startSec > positionSec);
  return cursorSteps[(nextIndex < 0 ? cursorSteps.length : nextIndex) - 1]?.time;
}
