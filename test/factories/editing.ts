import { createEditCommand, createSession } from "@/music/editing/editorSession";
import { placeCaret } from "@/music/editing/editorState";
import { getValueTicks, TICKS_PER_QUARTER, TICKS_PER_WHOLE } from "@/music/score/duration";
import { formatPitch } from "@/music/theory/pitch";

/** Runs editor commands on `score` and returns the resulting state. */
export function runCommands(score, ...commands) {
  return commands.reduce((session, command) => command(session), createSession(score)).history
    .present;
}

/** Returns the command that applies `edit(state, ...editArguments)`. */
export function bindEdit(edit, ...editArguments) {
  return createEditCommand((state) => edit(state, ...editArguments));
}

export function moveTo(measureIndex, quarterCount, address = {}) {
  return bindEdit(placeCaret, {
    measureIndex,
    offset: quarterCount * TICKS_PER_QUARTER,
    ...address,
  });
}

function formatEvent({ duration, notes, isHidden, isSlurred }) {
  const denominator = TICKS_PER_WHOLE / getValueTicks(duration.value);
  return [
    notes.map(({ pitch }) => formatPitch(pitch)).join("+") || (isHidden ? "s" : "r"),
    denominator !== 4 && `/${denominator}`,
    ".".repeat(duration.dotCount),
    duration.tuplet && "t",
    notes.some((note) => note.isTied) && "~",
    isSlurred && "(",
  ]
    .filter(Boolean)
    .join("");
}

/** The inverse of `createScore` for one voice. */
export function formatVoice(score, staffIndex = 0, voiceIndex = 0) {
  return score.measures
    .map(({ staves }) => (staves[staffIndex].voices[voiceIndex] ?? []).map(formatEvent).join(" "))
    .join(" | ");
}
