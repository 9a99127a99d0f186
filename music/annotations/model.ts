import type { Schemas, Submission } from "@/types/resources";

import type { HarmonyFinding } from "../harmony/scoreCheck";
import { RULE_SEVERITIES } from "../harmony/violation";

export type FindingAnnotation = HarmonyFinding & { readonly kind: "finding" };
export type CircleAnnotation = Schemas["CircleAnnotation"];
export type CommentAnnotation = Schemas["CommentAnnotation"];
export type StrokeAnnotation = Schemas["StrokeAnnotation"];

/** What a teacher adds by hand. */
export type ManualAnnotation = CircleAnnotation | CommentAnnotation | StrokeAnnotation;

/** A numbered annotation, whose text is listed beside the score. */
export type Remark = FindingAnnotation | CommentAnnotation;

export function splitAnnotations(annotations: Submission["annotations"]): {
  findings: FindingAnnotation[];
  manualAnnotations: ManualAnnotation[];
} {
  return {
    // A later version of the app can store a rule that this one cannot describe.
    findings: annotations.filter(
      (item) => item.kind === "finding" && item.violation.rule in RULE_SEVERITIES,
    ) as FindingAnnotation[],
    manualAnnotations: annotations.filter((item) => item.kind !== "finding"),
  };
}

export function listRemarks(
  findings: readonly FindingAnnotation[],
  annotations: readonly ManualAnnotation[],
): Remark[] {
  return [...findings, ...annotations.filter((item) => item.kind === "comment")];
}

/** Identifies a finding across versions of a score, for as long as its notes are unchanged. */
export function getFindingKey({
  violation: { rule, reason, notes },
  positions,
}: HarmonyFinding): string {
  return [
    rule,
    reason,
    ...notes.map(({ pitch }) => [pitch.step, pitch.alter, pitch.octave]),
    ...positions.map((item) => [item.measureIndex, item.offset, item.staffIndex, item.voiceIndex]),
  ].join(" ");
}
