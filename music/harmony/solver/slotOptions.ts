// The ways to fill one slot.
import { getMidiNumber, type Pitch } from "../../theory/pitch";
import { checkSlot } from "../checkSlot";
import { isCrossing } from "../pairMotion";
import { VOICING_RULES } from "../rules";
import { type Candidate, type CheckedSlot, includesTone, type Slot } from "../slot";
import { isAdvice } from "../violation";
import { isInVoiceRange, VOCAL_OCTAVES, type Voice, VOICES, type Voicing } from "../voices";

/** One chord in one voicing. It is checked on first use, because a search visits few options. */
export class SlotOption {
  private checkedSlot: CheckedSlot | undefined;
  private validity: boolean | undefined;

  constructor(
    readonly slot: Slot,
    readonly candidate: Candidate,
    readonly voicing: Required<Voicing>,
  ) {}

  get checked(): CheckedSlot {
    this.checkedSlot ??= checkSlot({ ...this.slot, candidates: [this.candidate] }, this.voicing);
    return this.checkedSlot;
  }

  /** Whether the voicing keeps every rule about a single chord. */
  get isValid(): boolean {
    this.validity ??=
      this.checked.slotErrors.length === 0 &&
      VOICING_RULES.every((rule) => rule(this.checked).every(isAdvice));
    return this.validity;
  }
}

/** Returns the options that replace exactly `changeCount` of the slot's written notes. */
export type OptionLookup = (changeCount: number) => readonly SlotOption[];

interface PitchOption {
  readonly pitch: Pitch;
  readonly changeCount: number;
}

export function createOptionLookup(slot: Slot, written: Voicing): OptionLookup {
  const optionsByChangeCount: SlotOption[][] = [];
  const readings = slot.candidates.map((candidate) => ({
    candidate,
    voicePitches: VOICES.map((voice) => listPitchOptions(slot, candidate, voice, written[voice])),
  }));
  return (changeCount) =>
    (optionsByChangeCount[changeCount] ??= readings.flatMap(({ candidate, voicePitches }) =>
      combinePitches(voicePitches, changeCount).map(
        (voicing) => new SlotOption(slot, candidate, voicing),
      ),
    ));
}

function listPitchOptions(
  { givenNote }: Slot,
  { arrival, spellings }: Candidate,
  voice: Voice,
  writtenPitch: Pitch | undefined,
): PitchOption[] {
  if (voice === givenNote?.voice) {
    return [{ pitch: givenNote.pitch, changeCount: 0 }];
  }
  const isKeepable = writtenPitch && includesTone(spellings, writtenPitch);
  return (voice === "bass" ? [arrival.bass] : arrival.tones)
    .flatMap(({ step, alter }) => VOCAL_OCTAVES.map((octave) => ({ step, alter, octave })))
    .filter((pitch) => isInVoiceRange(voice, getMidiNumber(pitch)))
    .map((pitch) =>
      isKeepable && getMidiNumber(pitch) === getMidiNumber(writtenPitch)
        ? { pitch: writtenPitch, changeCount: 0 }
        : { pitch, changeCount: writtenPitch ? 1 : 0 },
    );
}

/** Returns the uncrossed voicings that take one pitch per voice and have `changeCount` changes. */
function combinePitches(
  voicePitches: readonly (readonly PitchOption[])[],
  changeCount: number,
): Required<Voicing>[] {
  const voicings: Required<Voicing>[] = [];
  const pitches: Pitch[] = [];

  function addVoice(voiceIndex: number, remainingChangeCount: number): void {
    if (remainingChangeCount < 0 || remainingChangeCount > VOICES.length - voiceIndex) {
      return;
    }
    const options = voicePitches[voiceIndex];
    if (!options) {
      const [soprano, alto, tenor, bass] = pitches as [Pitch, Pitch, Pitch, Pitch];
      voicings.push({ soprano, alto, tenor, bass });
      return;
    }
    const upperPitch = pitches[voiceIndex - 1];
    for (const option of options) {
      if (!upperPitch || !isCrossing(upperPitch, option.pitch)) {
        pitches[voiceIndex] = option.pitch;
        addVoice(voiceIndex + 1, remainingChangeCount - option.changeCount);
      }
    }
  }

  addVoice(0, changeCount);
  return voicings;
}
