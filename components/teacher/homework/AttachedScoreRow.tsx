import type { ReactNode } from "react";

import ScoreSummaryRow from "@/components/homework/ScoreSummaryRow";
import { useOpenedScore } from "@/hooks/scores/useOpenedScore";

type AttachedScoreRowProps = { title: string; scoreId: string };

/** One of the teacher's own scores, with its first bars. */
export default function AttachedScoreRow({ title, scoreId }: AttachedScoreRowProps): ReactNode {
  return <ScoreSummaryRow title={title} score={useOpenedScore(scoreId).currentData?.score} />;
}
