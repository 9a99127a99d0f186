import type { TFunction } from "i18next";

import type { Violation, VoiceNote } from "@/music/harmony/violation";
import { type Voice, VOICE_RANGES } from "@/music/harmony/voices";
import { formatNoteName, formatPitchName, type NoteNaming } from "@/music/theory/noteNames";

type Translate = TFunction<"harmony">;

/** Returns the sentences that explain `violation`, naming its voices and notes. */
export function describeViolation(violation: Violation, t: Translate, naming: NoteNaming): string {
  const { rule, reason, voices, notes, expectedTone } = violation;
  const [first, last] = [notes[0], notes.at(-1)];
  const range = first && VOICE_RANGES[first.voice];
  const values = {
    voices: formatVoiceList(voices, t),
    firstVoice: first ? t(`voices.${first.voice}`) : "",
    lastVoice: last ? t(`voices.${last.voice}`) : "",
    firstNote: first ? formatNoteName(first.pitch, naming) : "",
    lastNote: last ? formatNoteName(last.pitch, naming) : "",
    firstPitch: first ? formatPitchName(first.pitch, naming) : "",
    lastPitch: last ? formatPitchName(last.pitch, naming) : "",
    firstChord: formatChord(notes, first?.position, naming),
    chord: formatChord(notes, last?.position, naming),
    expected: expectedTone ? formatNoteName(expectedTone, naming) : "",
    lowest: range ? formatPitchName(range.lowest, naming) : "",
    highest: range ? formatPitchName(range.highest, naming) : "",
  };
  const message = capitalizeSentence(t(`rules.${rule}.message`, values));
  return reason ? `${message} ${capitalizeSentence(t(`reasons.${reason}`, values))}` : message;
}

function formatVoiceList(voices: readonly Voice[], t: Translate): string {
  const names: string[] = voices.map((voice) => t(`voices.${voice}`));
  const second = names.pop() ?? "";
  return names.length > 0 ? t("voicePair", { first: names.join(", "), second }) : second;
}

/** Names the notes at `position` from the lowest voice upward. */
function formatChord(
  notes: readonly VoiceNote[],
  position: number | undefined,
  naming: NoteNaming,
): string {
  return notes
    .filter((note) => note.position === position)
    .map((note) => formatNoteName(note.pitch, naming))
    .reverse()
    .join("–");
}

function capitalizeSentence(sentence: string): string {
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
