const MAX_UNDO_STEPS = 100;

/** An immutable undo history. `past` is oldest first; `future` is nearest first. */
export interface History<State> {
  readonly past: readonly State[];
  readonly present: State;
  readonly future: readonly State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

/** Adds an undo step and discards the redo steps. */
export function pushState<State>(history: History<State>, present: State): History<State> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

/** Changes the present without an undo step, as a caret move does. */
export function replaceState<State>(history: History<State>, present: State): History<State> {
  return { ...history, present };
}

export function undoStep<State>(history: History<State>): History<State> {
  const present = history.past.at(-1);
  if (present === undefined) {
    return history;
  }
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const [present, ...future] = history.future;
  if (present === undefined) {
    return history;
  }
  return { past: [...history.past, history.present], present, future };
}
