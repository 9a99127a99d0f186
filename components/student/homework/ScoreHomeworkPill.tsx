import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import SubmissionPill from "@/components/homework/SubmissionPill";
import { selectHomeworkList } from "@/services/homework.service";
import { useAppSelector } from "@/store/hooks";

type ScoreHomeworkPillProps = { scoreId: string };

/** Marks the card of a score that is the working copy of homework. It makes no request. */
export default function ScoreHomeworkPill({ scoreId }: ScoreHomeworkPillProps): ReactNode {
  const { t } = useTranslation("homework");
  const homework = useAppSelector((state) =>
    selectHomeworkList(state).data?.find(({ draftScoreId }) => draftScoreId === scoreId),
  );
  if (!homework) {
    return null;
  }
  return homework.submission ? (
    <SubmissionPill status={homework.submission.status} />
  ) : (
    <StatusPill label={t("scorePill")} tone="warning" />
  );
}
