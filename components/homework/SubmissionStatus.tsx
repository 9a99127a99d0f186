import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import type { SubmissionSummary } from "@/types/resources";

import MarkText from "./MarkText";

type SubmissionStatusProps = { submission: SubmissionSummary };

/** The end of a row: Submitted, Late or the mark. Late stays beside the mark. */
export default function SubmissionStatus({
  submission: { status, isLate, mark },
}: SubmissionStatusProps): ReactNode {
  const { t } = useTranslation("homework");
  return (
    <>
      {status === "submitted" && <StatusPill label={t("status.submitted")} tone="info" />}
      {isLate && <StatusPill label={t("status.late")} tone="danger" />}
      {mark !== null && <MarkText mark={mark} />}
    </>
  );
}
