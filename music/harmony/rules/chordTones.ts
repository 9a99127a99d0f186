import { type Chord, isRootPosition } from "../../theory/chord";
import { getChroma, type PitchClass } from "../../theory/pitch";
import { type Candidate, includesTone } from "../slot";
import { createViolation, type Violation, type VoiceNote } from "../violation";
import { VOICES } from "../voices";

/** Returns the slot errors of `notes` when they are read as `candidate`. */
export function findChordToneErrors(
  notes: readonly VoiceNote[],
  candidate: Candidate,
): Violation[] {
  const noteErrors = notes.flatMap((note) => findNoteError(note, candidate) ?? []);
  if (noteErrors.length > 0 || notes.length < VOICES.length) {
    return noteErrors;
  }
  const chromas = notes.map((note) => getChroma(note.pitch));
  const expectedTone = listRequiredTones(candidate.arrival).find(
    (tone) => !chromas.includes(getChroma(tone)),
  );
  return expectedTone
    ? [createViolation("missingChordTone", notes, { voices: [], expectedTone })]
    : [];
}

function findNoteError(note: VoiceNote, { arrival, spellings }: Candidate): Violation | undefined {
  const chroma = getChroma(note.pitch);
  if (!includesTone(spellings, note.pitch)) {
    const expectedTone = spellings.find((tone) => getChroma(tone) === chroma);
    return expectedTone
      ? createViolation("wrongSpelling", [note], { expectedTone })
      : createViolation("wrongChordTone", [note]);
  }
  if (note.voice === "bass" && chroma !== getChroma(arrival.bass)) {
    return createViolation("wrongInversion", [note], { expectedTone: arrival.bass });
  }
  return undefined;
}

/** A root-position chord may omit a perfect fifth. */
function listRequiredTones(chord: Chord): readonly PitchClass[] {
  const { quality } = chord.numeral;
  const hasPerfectFifth = (quality === "major" || quality === "minor") && !chord.loweredSixth;
  const [, , fifth] = chord.tones;
  return hasPerfectFifth && isRootPosition(chord)
    ? chord.tones.filter((tone) => tone !== fifth)
    : chord.tones;
}
