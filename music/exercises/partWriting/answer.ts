// The stored form of an answer: `{"soprano": ["C5", null], "alto": …}`, one item per slot.
import type { PartWritingTask } from "../../harmony/task";
import { type Voice, VOICES, type Voicing } from "../../harmony/voices";
import { formatPitch, parsePitch } from "../../theory/pitch";

type StoredAnswer = Partial<Record<Voice, (string | null)[]>>;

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

export function parseAnswer(answer: string, task: PartWritingTask): Voicing[] {
  const lines = JSON.parse(answer) as StoredAnswer;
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
