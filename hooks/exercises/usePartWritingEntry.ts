import { useEffect, useEffectEvent, useState } from "react";

import {
  createHistory,
  pushState,
  redoStep,
  replaceState,
  undoStep,
} from "@/music/editing/history";
import { serializeAnswer } from "@/music/exercises/partWriting/answer";
import {
  alterNote,
  createEntryState,
  deleteNote,
  enterNotes,
  type EntryOrder,
  type EntryState,
  moveCaret,
  shiftOctave,
} from "@/music/exercises/partWriting/entry";
import {
  createTaskScore,
  readVoicings,
  type SlotAddress,
} from "@/music/exercises/partWriting/taskScore";
import type { PlayedResponse } from "@/music/exercises/playedResponse";
import type { GradedPartWriting } from "@/music/exercises/regradeAttempt";
import type { Voicing } from "@/music/harmony/voices";

import { useLocale } from "../useLocale";

export interface PartWritingEntry {
  readonly state: EntryState;
  readonly voicings: readonly Voicing[];
  readonly order: EntryOrder;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly setOrder: (order: EntryOrder) => void;
  readonly enterNotes: (played: PlayedResponse) => void;
  readonly shiftOctave: (octaveCount: number) => void;
  readonly alterNote: (alter: number) => void;
  readonly deleteNote: () => void;
  readonly moveCaret: (target: Partial<SlotAddress>) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
}

/** Holds the answer being written, with its undo history, and reports each change of its notes. */
export function usePartWritingEntry(
  { task, voicings: initialVoicings }: GradedPartWriting,
  onAnswerChange: (answer: string) => void,
): PartWritingEntry {
  const { figureConvention } = useLocale();
  const [order, setOrder] = useState<EntryOrder>("byChord");
  const [history, setHistory] = useState(() => {
    const score = createTaskScore(task, initialVoicings, figureConvention);
    return createHistory(createEntryState(task, score));
  });
  const state = history.present;
  const voicings = readVoicings(state.task, state.score);
  const canUndo = history.past.length > 0;
  const canRedo = history.future.length > 0;

  const reportAnswer = useEffectEvent(() => {
    if (canUndo || canRedo) {
      onAnswerChange(serializeAnswer(voicings));
    }
  });
  useEffect(() => reportAnswer(), [state.score]);

  function applyEdit(edit: (current: EntryState) => EntryState): void {
    setHistory((current) => {
      const edited = edit(current.present);
      return edited.score === current.present.score
        ? replaceState(current, edited)
        : pushState(current, edited);
    });
  }

  return {
    state,
    voicings,
    order,
    canUndo,
    canRedo,
    setOrder,
    enterNotes: (played) => applyEdit((current) => enterNotes(current, played, order)),
    shiftOctave: (octaveCount) => applyEdit((current) => shiftOctave(current, octaveCount, order)),
    alterNote: (alter) => applyEdit((current) => alterNote(current, alter, order)),
    deleteNote: () => applyEdit((current) => deleteNote(current, order)),
    moveCaret: (target) => applyEdit((current) => moveCaret(current, target)),
    undoEdit: () => setHistory(undoStep),
    redoEdit: () => setHistory(redoStep),
  };
}
