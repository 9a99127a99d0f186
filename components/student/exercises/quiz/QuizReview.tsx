import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import { useQuizText } from "@/hooks/exercises/useQuizText";
import { getItem } from "@/music/arrays";
import type { GradedQuiz } from "@/music/exercises/regradeAttempt";

import CheckList from "../CheckList";
import ResultSummary from "../ResultSummary";
import ShowMoreButton, { INITIAL_CARD_COUNT } from "../ShowMoreButton";
import QuizErrorCard from "./QuizErrorCard";

type QuizReviewProps = { graded: GradedQuiz; previousBestScore: number | undefined };

export default function QuizReview({ graded, previousBestScore }: QuizReviewProps): ReactNode {
  const { t } = useTranslation("exercises");
  const text = useQuizText();
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  const { questions, responses, errors } = graded;
  const correctAnswers = questions.flatMap((question, index) =>
    errors.some(({ position }) => position === index)
      ? []
      : `${index + 1}. ${text.formatExpected(question)}`,
  );
  return (
    <>
      <CardList>
        <ResultSummary
          score={graded.score}
          errorCount={errors.length}
          detail={t("quiz.correctItems", { count: correctAnswers.length, total: questions.length })}
          previousBestScore={previousBestScore}
        />
      </CardList>
      {errors.slice(0, cardCount).map((error) => (
        <QuizErrorCard
          key={error.position}
          error={error}
          question={getItem(questions, error.position)}
          response={getItem(responses, error.position)}
        />
      ))}
      <ShowMoreButton
        hiddenCount={errors.length - cardCount}
        onPress={() => setCardCount(errors.length)}
      />
      <CheckList labels={correctAnswers} />
    </>
  );
}
