import { type Key, parseKey } from "@/music/theory/key";
import { formatPitchName } from "@/music/theory/noteNames";
import { spellMidiNumber } from "@/music/theory/spelling";

import { useLocale } from "../useLocale";

const C_MAJOR = parseKey("C");

/** Returns a function that names a MIDI number in `key`, in the user's note names. */
export function useNoteName(key: Key = C_MAJOR): (midiNumber: number) => string {
  const { noteNaming } = useLocale();
  return (midiNumber) => formatPitchName(spellMidiNumber(midiNumber, key), noteNaming);
}
