import type { ScoreMark } from "@/components/harmony/scoreMark";
import { createRemarkMark } from "@/components/homework/annotations/annotationLayer";
import {
  type FindingAnnotation,
  getFindingKey,
  listRemarks,
  type ManualAnnotation,
  type Remark,
} from "@/music/annotations/model";
import type { CorrectionDraft, FindingDecision } from "@/store/homework/teacherDrafts.slice";

export interface DraftRemark {
  remark: Remark;
  mark: ScoreMark;
  /** A comment counts as accepted. */
  decision: FindingDecision | undefined;
}

/** Numbers the findings and comments. A dismissed finding keeps its number. */
export function listDraftRemarks(
  findings: readonly FindingAnnotation[],
  annotations: readonly ManualAnnotation[],
  decisions: CorrectionDraft["decisions"],
): DraftRemark[] {
  return listRemarks(findings, annotations).map((remark, index) => {
    const decision = remark.kind === "comment" ? "accepted" : decisions[getFindingKey(remark)];
    const mark = createRemarkMark(remark, index);
    return {
      remark,
      decision,
      mark: decision === "accepted" ? mark : { ...mark, tone: "warning" },
    };
  });
}
