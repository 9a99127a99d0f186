import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import EmptyRow from "@/components/common/EmptyRow";
import type { SubmissionSummary } from "@/types/resources";

import SubmissionRow from "../homework/SubmissionRow";

const MAX_ROW_COUNT = 3;

type PendingSubmissionsProps = { submissions: readonly SubmissionSummary[] };

export default function PendingSubmissions({ submissions }: PendingSubmissionsProps): ReactNode {
  const { t } = useTranslation("home");
  if (submissions.length === 0) {
    return (
      <EmptyRow icon="checkmark-done" title={t("pending.empty")} hint={t("pending.emptyHint")} />
    );
  }
  return (
    <CardList>
      {submissions.slice(0, MAX_ROW_COUNT).map((submission) => (
        <SubmissionRow key={submission.id} submission={submission} />
      ))}
    </CardList>
  );
}
