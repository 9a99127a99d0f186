import type { ReactNode } from "react";

import StaticScore from "@/components/score/StaticScore";
import type { Question } from "@/music/exercises/quiz/question";

import PassageHighlight from "../PassageHighlight";

const STAFF_SPACE = 7;

type QuestionExcerptProps = { question: Question };

/** The measures that a question is about. */
export default function QuestionExcerpt({ question }: QuestionExcerptProps): ReactNode {
  const { score, passage } = question;
  if (!passage) {
    return <StaticScore score={score} staffSpace={STAFF_SPACE} />;
  }
  const { start, end } = passage;
  // The function of some bars shows only against those before them.
  const firstIndex = question.topic === "phraseFunction" ? 0 : start.measureIndex;
  const measures = score.measures.slice(firstIndex, end.measureIndex + 1);
  return (
    <StaticScore
      score={{ ...score, measures }}
      staffSpace={STAFF_SPACE}
      renderUnderlay={(system) => (
        <PassageHighlight
          system={system}
          start={{ ...start, measureIndex: start.measureIndex - firstIndex }}
          end={{ ...end, measureIndex: measures.length - 1 }}
          color="danger"
        />
      )}
    />
  );
}
