import { useState } from "react";

import type { EditorState } from "@/music/editing/editorState";
import { getRange } from "@/music/editing/range";
import { isRest, listOnsets } from "@/music/editing/rhythm";
import type { ExcerptOptions } from "@/music/playback/excerpt";
import { compareVoices } from "@/music/score/choralVoices";
import type { Score, ScoreTime, VoiceAddress } from "@/music/score/model";

import { useScorePlayback } from "../playback/useScorePlayback";

export interface Mixer {
  readonly tempoPercent: number;
  readonly mute: readonly VoiceAddress[];
  readonly solo: readonly VoiceAddress[];
}

export interface EditorPlayback {
  readonly isPlaying: boolean;
  readonly cursor: ScoreTime | undefined;
  readonly mixer: Mixer;
  readonly togglePlayback: (state: EditorState) => void;
  /** Applies at once to a playback in progress. */
  readonly updateMixer: (state: EditorState, changes: Partial<Mixer>) => void;
}

export function hasVoice(voices: readonly VoiceAddress[], voice: VoiceAddress): boolean {
  return voices.some((other) => compareVoices(other, voice) === 0);
}

export function useEditorPlayback(): EditorPlayback {
  const { isPlaying, cursor, playScore, stopPlayback } = useScorePlayback();
  const [mixer, setMixer] = useState<Mixer>({ tempoPercent: 100, mute: [], solo: [] });

  function togglePlayback(state: EditorState): void {
    if (isPlaying) {
      stopPlayback();
    } else {
      playScore(state.score, { ...getPassage(state), ...getMixOptions(mixer) });
    }
  }

  function updateMixer(state: EditorState, changes: Partial<Mixer>): void {
    const newMixer = { ...mixer, ...changes };
    setMixer(newMixer);
    if (isPlaying) {
      playScore(state.score, { ...getPassage(state), start: cursor, ...getMixOptions(newMixer) });
    }
  }

  return { isPlaying, cursor, mixer, togglePlayback, updateMixer };
}

function getMixOptions({ tempoPercent, mute, solo }: Mixer): ExcerptOptions {
  return {
    tempoRatio: tempoPercent / 100,
    isVoiceAudible: (voice) => (solo.length > 0 ? hasVoice(solo, voice) : !hasVoice(mute, voice)),
  };
}

/** Returns the range, or the rest of the score from the caret; if that is silent, all of it. */
function getPassage(state: EditorState): Pick<ExcerptOptions, "start" | "end"> {
  if (state.rangeAnchor) {
    const { start, end } = getRange(state);
    return { start, end };
  }
  return hasNotesFrom(state.score, state.caret) ? { start: state.caret } : {};
}

function hasNotesFrom(score: Score, { measureIndex, offset }: ScoreTime): boolean {
  return score.measures.slice(measureIndex).some((measure, index) =>
    measure.staves
      .flatMap((staff) => staff.voices)
      .some((events) => {
        const lastOnset = listOnsets(events)[events.findLastIndex((event) => !isRest(event))];
        return lastOnset !== undefined && (index > 0 || lastOnset >= offset);
      }),
  );
}
