import { useMemo, useState } from "react";

import { type FindingAnnotation, getFindingKey, splitAnnotations } from "@/music/annotations/model";
import { checkScoreHarmony } from "@/music/harmony/scoreCheck";
import type { Score } from "@/music/score/model";
import {
  type CorrectionDraft,
  type FindingDecision,
  saveCorrectionDraft,
} from "@/store/homework/teacherDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { Submission } from "@/types/resources";
import { formatMark } from "@/utils/marks";

import { useLocale } from "../useLocale";
import { useStableCallback } from "../useStableCallback";
import { useImportedScore } from "./useImportedScore";

export interface Correction {
  score: Score | undefined;
  isImporting: boolean;
  draft: CorrectionDraft;
  isDraftSaved: boolean;
  /** The student has resubmitted since the teacher began. */
  isResubmitted: boolean;
  /** The checker's suggestions, whatever the teacher has decided about them. */
  findings: readonly FindingAnnotation[];
  updateDraft: (changes: Partial<CorrectionDraft>) => void;
}

/** The teacher's work on one submission. Each change is saved on the phone. */
export function useCorrection(submission: Submission): Correction {
  const dispatch = useAppDispatch();
  const { language } = useLocale();
  const { score, isImporting } = useImportedScore(submission.scoreContent);
  const [openedVersion] = useState(submission.version);
  const savedDraft = useAppSelector((state) => state.teacherDrafts.corrections[submission.id]);
  const returned = useMemo(
    () => splitAnnotations(submission.annotations),
    [submission.annotations],
  );
  const findings = useMemo(
    () => (score ? listFindings(score, returned.findings) : []),
    [score, returned],
  );
  const draft: CorrectionDraft = savedDraft ?? {
    version: openedVersion,
    markText: submission.mark === null ? "" : formatMark(submission.mark, language),
    comment: submission.comment,
    decisions: createDecisions(returned.findings, "accepted"),
    annotations: returned.manualAnnotations,
    annotatedFile: submission.annotatedFile,
  };

  return {
    score,
    isImporting,
    draft,
    isDraftSaved: savedDraft !== undefined,
    isResubmitted: draft.version !== submission.version,
    findings,
    updateDraft: useStableCallback((changes: Partial<CorrectionDraft>) => {
      dispatch(
        saveCorrectionDraft({ submissionId: submission.id, draft: { ...draft, ...changes } }),
      );
    }),
  };
}

export function createDecisions(
  findings: readonly FindingAnnotation[],
  decision: FindingDecision | undefined,
): CorrectionDraft["decisions"] {
  return Object.fromEntries(findings.map((finding) => [getFindingKey(finding), decision]));
}

/** A finding that was returned stays, even if the checker no longer reports it. */
function listFindings(
  score: Score,
  returnedFindings: readonly FindingAnnotation[],
): FindingAnnotation[] {
  const suggestions = (checkScoreHarmony(score) ?? []).map((finding): FindingAnnotation => ({
    ...finding,
    kind: "finding",
  }));
  return [
    ...new Map(
      [...suggestions, ...returnedFindings].map((finding) => [getFindingKey(finding), finding]),
    ).values(),
  ];
}
