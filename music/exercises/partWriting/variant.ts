import type { PartWritingPrompt } from "@/types/resources";

import { getItem } from "../../arrays";
import { createTask, type PartWritingTask } from "../../harmony/task";
import type { Voice } from "../../harmony/voices";
import { parseTimeSignature } from "../../score/timeSignature";
import { parseInterval, transposePitch } from "../../theory/interval";
import { parseKey, transposeKey } from "../../theory/key";
import { parsePitch } from "../../theory/pitch";
import { transposeLabel } from "../../theory/progression";

const GIVEN_VOICES: Record<PartWritingPrompt["promptType"], Voice | undefined> = {
  figuredBass: "bass",
  unfiguredBass: "bass",
  soprano: "soprano",
  numerals: undefined,
};

/** Returns the variant of `prompt` that `seed` selects; seed 0 is the home key. */
export function createPartWritingTask(prompt: PartWritingPrompt, seed: number): PartWritingTask {
  const interval = parseInterval(
    getItem(prompt.transpositions, seed % prompt.transpositions.length),
  );
  const voice = GIVEN_VOICES[prompt.promptType];
  const pitches = prompt.givenVoice.map((name) => transposePitch(parsePitch(name), interval));
  return createTask({
    key: transposeKey(parseKey(prompt.key), interval),
    timeSignature: parseTimeSignature(prompt.metre),
    labels: prompt.progression.split(" ").map((label) => transposeLabel(label, interval)),
    givenVoice: voice && { voice, pitches },
    vocabulary: prompt.vocabulary,
  });
}
