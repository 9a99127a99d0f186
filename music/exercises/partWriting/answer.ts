// The stored form of an answer: `{"soprano": ["C5", null], "alto": …}`, one item per slot.
import type { PartWritingTask } from "../../harmony/task";
import { type Voice, VOICES, type Voicing } from "../../harmony/voices";
import { formatPitch, parsePitch } from "../../theory/pitch";

type StoredAnswer = Partial<Record<Voice, (string | null)[]>>;

/** Narrower than `parsePitch`, to keep a stored note within what a staff can show. */
const STORED_PITCH_PATTERN = /^[A-G](#{0,3}|b{0,3})(-[12]|\d)$/;

/** Returns one voicing per slot, holding only the given note. */
export function createEmptyAnswer(task: PartWritingTask): Voicing[] {
  return task.slots.map(({ givenNote }) =>
    givenNote ? { [givenNote.voice]: givenNote.pitch } : {},
  );
}

export function serializeAnswer(voicings: readonly Voicing[]): string {
  const lines = VOICES.map((voice) => [
    voice,
    voicings.map(({ [voice]: pitch }) => (pitch ? formatPitch(pitch) : null)),
  ]);
  return JSON.stringify(Object.fromEntries(lines));
}

/** Throws a `SyntaxError` if `answer` is not in the stored form. */
export function parseAnswer(answer: string, task: PartWritingTask): Voicing[] {
  const lines: unknown = JSON.parse(answer);
  if (!isStoredAnswer(lines)) {
    throw new SyntaxError("answer is not an object of pitch name lists");
  }
  return task.slots.map(({ position }) => {
    const notes = VOICES.flatMap((voice) => {
      const name = lines[voice]?.[position];
      return name ? [[voice, parsePitch(name)] as const] : [];
    });
    return Object.fromEntries(notes);
  });
}

export function isCompleteVoicing(voicing: Voicing): boolean {
  return VOICES.every((voice) => voicing[voice]);
}

function isStoredAnswer(value: unknown): value is StoredAnswer {
  const isStoredPitch = (name: unknown): boolean =>
    name === null || (typeof name === "string" && STORED_PITCH_PATTERN.test(name));
  return (
    typeof value === "object" &&
    value !== null &&
    Object.values(value).every((line) => Array.isArray(line) && line.every(isStoredPitch))
  );
}
