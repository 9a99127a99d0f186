import { isPast } from "date-fns/isPast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Avatar from "@/components/common/Avatar";
import ListRow from "@/components/common/ListRow";
import StatusPill from "@/components/common/StatusPill";
import type { Schemas } from "@/types/resources";

import SubmissionRow from "./SubmissionRow";

type RecipientRowProps = { recipient: Schemas["RecipientResponse"]; dueAt: string };

export default function RecipientRow({
  recipient: { student, submission },
  dueAt,
}: RecipientRowProps): ReactNode {
  const { t } = useTranslation("homework");
  if (submission) {
    return <SubmissionRow submission={submission} omit="homework" />;
  }
  return (
    <ListRow
      title={student.displayName}
      leading={<Avatar name={student.displayName} />}
      trailing={
        <StatusPill label={t("status.missing")} tone={isPast(dueAt) ? "warning" : "neutral"} />
      }
    />
  );
}
