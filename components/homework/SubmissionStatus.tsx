import type { ReactNode } from "react";

import type { SubmissionSummary } from "@/types/resources";

import MarkText from "./MarkText";
import SubmissionPill from "./SubmissionPill";

type SubmissionStatusProps = { submission: SubmissionSummary };

/** The end of a row: Submitted, Late or the mark. Late stays beside the mark. */
export default function SubmissionStatus({
  submission: { status, isLate, mark },
}: SubmissionStatusProps): ReactNode {
  return (
    <>
      {status === "submitted" && <SubmissionPill status="submitted" />}
      {isLate && <SubmissionPill status="late" />}
      {mark !== null && <MarkText mark={mark} />}
    </>
  );
}
