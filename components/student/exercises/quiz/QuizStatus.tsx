import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import type { QuizEntry } from "@/hooks/exercises/useQuizEntry";
import { useQuizText } from "@/hooks/exercises/useQuizText";

import RunnerStatus from "../RunnerStatus";

type QuizStatusProps = { entry: QuizEntry };

/** Names the current response, which the student can still change, and moves between questions. */
export default function QuizStatus({ entry }: QuizStatusProps): ReactNode {
  const { t } = useTranslation("quiz");
  const text = useQuizText();
  const { index, question, response, responses } = entry;
  return (
    <RunnerStatus
      position={t("position", { number: index + 1, total: responses.length })}
      detail={text.formatResponse(question, response)}
    >
      <IconButton
        icon="chevron-back"
        label={t("previous")}
        variant="outline"
        isDisabled={index === 0}
        onPress={() => entry.setIndex(index - 1)}
      />
      <Button
        label={t("next")}
        variant={response ? "filled" : "outline"}
        isCompact
        isDisabled={index === responses.length - 1}
        onPress={() => entry.setIndex(index + 1)}
      />
    </RunnerStatus>
  );
}
