import type { ReactNode } from "react";

import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { useLocale } from "@/hooks/useLocale";
import { createPreviewScore } from "@/music/exercises/partWriting/preview";
import { createPartWritingTask } from "@/music/exercises/partWriting/variant";
import { createQuizPreviewScore } from "@/music/exercises/quiz/preview";
import type { Exercise } from "@/types/resources";

type ExercisePreviewProps = {
  exercise: Exercise;
  seed: number;
  height: number;
  staffSpace: number;
};

export default function ExercisePreview({
  exercise: { prompt },
  seed,
  height,
  staffSpace,
}: ExercisePreviewProps): ReactNode {
  const { figureConvention } = useLocale();
  const score =
    prompt.kind === "partWriting"
      ? createPreviewScore(createPartWritingTask(prompt, seed), figureConvention)
      : createQuizPreviewScore(prompt, seed);
  return <ScoreThumbnail score={score} height={height} staffSpace={staffSpace} />;
}
