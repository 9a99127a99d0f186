import { createEmptyAnswer } from "./answer";
import { createTaskScore, getScorePosition } from "./taskScore";
import { getItem } from "../../arrays";
import type { PartWritingTask } from "../../harmony/task";
import type { Score } from "../../score/model";
import type { FigureConvention } from "../../theory/figuredBass";

/** Returns the given voice alone, with its figures; without a given voice, the numerals. */
export function createPreviewScore(task: PartWritingTask, convention: FigureConvention): Score {
  const score = createTaskScore(task, createEmptyAnswer(task), convention);
  const voice = task.givenVoice?.voice ?? "bass";
  const { staffIndex, voiceIndex } = getScorePosition(task, { position: 0, voice });
  const annotationKind = task.givenVoice ? "figuredBass" : "romanNumeral";
  const measures = score.measures.map((measure) => {
    const staff = getItem(measure.staves, staffIndex);
    return {
      ...measure,
      staves: [{ ...staff, voices: [getItem(staff.voices, voiceIndex)] }],
      annotations: measure.annotations
        .filter(({ kind }) => kind === annotationKind)
        .map((annotation) => ({ ...annotation, staffIndex: 0 })),
    };
  });
  return { ...score, parts: [{ name: "", staffCount: 1 }], measures };
}
