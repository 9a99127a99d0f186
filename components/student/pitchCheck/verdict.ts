import { isInTune } from "@/music/detection/voice/intonation";

const VERDICTS = {
  inTune: { name: "inTune", tone: "primary", icon: "checkmark-circle" },
  flat: { name: "flat", tone: "danger", icon: "arrow-down-circle" },
  sharp: { name: "sharp", tone: "danger", icon: "arrow-up-circle" },
} as const;

/** Returns how an offset from the target is named, coloured and marked. */
export function getVerdict(centsOffset: number): (typeof VERDICTS)[keyof typeof VERDICTS] {
  if (isInTune(centsOffset)) {
    return VERDICTS.inTune;
  }
  return centsOffset < 0 ? VERDICTS.flat : VERDICTS.sharp;
}
