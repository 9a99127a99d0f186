import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import type { SubmissionSummary } from "@/types/resources";

const STATUS_TONES = { submitted: "info", late: "danger", corrected: "primary" } as const;

type SubmissionPillProps = { status: SubmissionSummary["status"] };

export default function SubmissionPill({ status }: SubmissionPillProps): ReactNode {
  const { t } = useTranslation("homework");
  return (
    <StatusPill
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === "corrected" ? "checkmark-circle" : undefined}
    />
  );
}
