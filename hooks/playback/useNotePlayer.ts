import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { sequenceChords, type SoundingNote } from "@/music/playback/soundingNote";
import type { Playback } from "@/services/device/audio/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { postNotice } from "@/store/notices.slice";

const DEFAULT_CHORD_DURATION_SEC = 0.7;

interface NotePlayer {
  readonly isPlaying: boolean;
  readonly playNotes: (notes: readonly SoundingNote[]) => Playback;
  /** Plays chords of MIDI numbers one after another; an empty chord is a rest. */
  readonly playChords: (chords: readonly (readonly number[])[], durationSec?: number) => Playback;
  readonly stopPlayback: () => void;
}

/** Plays notes at the reference pitch, and stops when the screen or the app is left. */
export function useNotePlayer(): NotePlayer {
  const { synth, lifecycle } = useDevice();
  const dispatch = useAppDispatch();
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const currentPlayback = useRef<Playback>(undefined);
  const [isPlaying, setIsPlaying] = useState(false);

  const stopPlayback = useCallback(() => currentPlayback.current?.stop(), []);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe((isInForeground) => isInForeground || stopPlayback());
      return () => {
        unsubscribe();
        stopPlayback();
      };
    }, [lifecycle, stopPlayback]),
  );

  function playNotes(notes: readonly SoundingNote[]): Playback {
    const playback = synth.playNotes(notes, referenceHz);
    currentPlayback.current = playback;
    setIsPlaying(true);
    void playback.ended
      .catch(() => dispatch(postNotice({ messageKey: "playbackFailed" })))
      .then(() => currentPlayback.current === playback && setIsPlaying(false));
    return playback;
  }

  return {
    isPlaying,
    playNotes,
    playChords: (chords, durationSec) =>
      playNotes(sequenceChords(chords, durationSec ?? DEFAULT_CHORD_DURATION_SEC)),
    stopPlayback,
  };
}
