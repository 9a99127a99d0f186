import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import RadioRow from "@/components/common/RadioRow";
import { useDateLabels } from "@/hooks/homework/useDateLabels";
import { useOpenHomework } from "@/hooks/homework/useOpenHomework";
import type { Score } from "@/music/score/model";

import SubmitPanel from "./SubmitPanel";

type SubmitScoreFormProps = { score: Score; scoreId: string; onSubmitted: () => void };

/** The editor's Submit as homework. */
export default function SubmitScoreForm({
  score,
  scoreId,
  onSubmitted,
}: SubmitScoreFormProps): ReactNode {
  const { t } = useTranslation("homework");
  const { formatDayAndTime } = useDateLabels();
  const openHomework = useOpenHomework();
  const linkedHomework = openHomework.filter(({ draftScoreId }) => draftScoreId === scoreId);
  const choices = linkedHomework.length > 0 ? linkedHomework : openHomework;
  const [homeworkId, setHomeworkId] = useState<string>();
  const homework = choices.length === 1 ? choices[0] : choices.find(({ id }) => id === homeworkId);
  return (
    <>
      <CardList>
        {choices.map(({ id, title, dueAt }) => (
          <RadioRow
            key={id}
            title={title}
            subtitle={t("dueOn", { date: formatDayAndTime(dueAt) })}
            isSelected={id === homework?.id}
            onSelect={() => setHomeworkId(id)}
          />
        ))}
      </CardList>
      {homework && (
        <SubmitPanel
          homework={homework}
          work={{ kind: "score", score, scoreId }}
          onSubmitted={onSubmitted}
        />
      )}
    </>
  );
}
