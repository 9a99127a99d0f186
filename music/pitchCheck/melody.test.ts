import { createScore } from "@/test/factories/scores";

import { extractMelody, listSingableVoices, listTargetNotes } from "./melody";

it("offers only the voices that have notes", () => {
  const score = createScore([["r/1", "E4/1"], ["r/1"]]);

  expect(listSingableVoices(score)).toEqual([{ staffIndex: 0, voiceIndex: 1 }]);
});

it("asks for tied notes once, and for the top note of a chord", () => {
  const melody = extractMelody(createScore([["C5~ C5 r D4+B4"]]), { staffIndex: 0, voiceIndex: 0 });

  expect(listTargetNotes(melody).map(({ midiNumber }) => midiNumber)).toEqual([72, 71]);
});
