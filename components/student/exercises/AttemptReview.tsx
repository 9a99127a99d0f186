import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import InlineNotice from "@/components/common/InlineNotice";
import { regradeAttempt } from "@/music/exercises/regradeAttempt";
import type { AttemptCreate, Exercise } from "@/types/resources";

import PartWritingReview from "./partWriting/PartWritingReview";
import QuizReview from "./quiz/QuizReview";

type AttemptReviewProps = {
  exercise: Exercise;
  attempt: Pick<AttemptCreate, "seed" | "answer" | "score">;
  previousBestScore?: number;
  onFixShown?: () => void;
};

/** Regrades a stored answer and explains each error, for the student or their teacher. */
export default function AttemptReview({
  exercise,
  attempt,
  previousBestScore,
  onFixShown,
}: AttemptReviewProps): ReactNode {
  const { t } = useTranslation("exercises");
  const graded = regradeAttempt(exercise.prompt, attempt);
  const recordedScoreText = t("result.recordedScore", { score: attempt.score });
  if (!graded.isAnswerReadable) {
    return <EmptyState title={t("result.unreadable")} hint={recordedScoreText} />;
  }
  return (
    <>
      {graded.score !== attempt.score && (
        <InlineNotice tone="warning" message={`${t("result.regraded")} ${recordedScoreText}`} />
      )}
      {graded.kind === "partWriting" ? (
        <PartWritingReview
          graded={graded}
          previousBestScore={previousBestScore}
          onFixShown={onFixShown}
        />
      ) : (
        <QuizReview graded={graded} previousBestScore={previousBestScore} />
      )}
    </>
  );
}
