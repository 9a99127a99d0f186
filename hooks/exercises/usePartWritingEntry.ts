import { useEffect, useEffectEvent, useState } from "react";

import {
  createHistory,
  pushState,
  redoStep,
  replaceState,
  undoStep,
} from "@/music/editing/history";
import {
  createEmptyAnswer,
  parseAnswer,
  serializeAnswer,
} from "@/music/exercises/partWriting/answer";
import {
  alterNote,
  createEntryState,
  deleteNote,
  enterNote,
  type EntryOrder,
  type EntryState,
  moveCaret,
} from "@/music/exercises/partWriting/entry";
import {
  createTaskScore,
  readVoicings,
  type SlotAddress,
} from "@/music/exercises/partWriting/taskScore";
import type { PartWritingTask } from "@/music/harmony/task";
import type { Voicing } from "@/music/harmony/voices";

import { useLocale } from "../useLocale";

export interface PartWritingEntry {
  readonly state: EntryState;
  readonly voicings: readonly Voicing[];
  readonly order: EntryOrder;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly setOrder: (order: EntryOrder) => void;
  readonly enterNote: (midiNumber: number) => void;
  readonly alterNote: (alter: number) => void;
  readonly deleteNote: () => void;
  readonly moveCaret: (target: Partial<SlotAddress>) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
}

/** Holds the answer being written, with its undo history, and reports each change of its notes. */
export function usePartWritingEntry(
  task: PartWritingTask,
  initialAnswer: string | undefined,
  onAnswerChange: (answer: string) => void,
): PartWritingEntry {
  const { figureConvention } = useLocale();
  const [order, setOrder] = useState<EntryOrder>("byChord");
  const [history, setHistory] = useState(() => {
    const voicings = initialAnswer ? parseAnswer(initialAnswer, task) : createEmptyAnswer(task);
    return createHistory(createEntryState(task, createTaskScore(task, voicings, figureConvention)));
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
    enterNote: (midiNumber) => applyEdit((current) => enterNote(current, midiNumber, order)),
    alterNote: (alter) => applyEdit((current) => alterNote(current, alter, order)),
    deleteNote: () => applyEdit((current) => deleteNote(current, order)),
    moveCaret: (target) => applyEdit((current) => moveCaret(current, target)),
    undoEdit: () => setHistory(undoStep),
    redoEdit: () => setHistory(redoStep),
  };
}
