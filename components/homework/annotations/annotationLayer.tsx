import { useCallback } from "react";

import ColumnHighlight from "@/components/editor/canvas/ColumnHighlight";
import MarkOverlay from "@/components/harmony/MarkOverlay";
import MarkUnderlay from "@/components/harmony/MarkUnderlay";
import { findMarkColor, type ScoreMark } from "@/components/harmony/scoreMark";
import type { SystemDecorations } from "@/components/score/types";
import type { CircleAnnotation, ManualAnnotation, Remark } from "@/music/annotations/model";
import type { ScorePosition, ScoreTime } from "@/music/score/model";

import InkPath from "./InkPath";

/** Everything that is drawn on a submitted score. */
export interface AnnotationLayer {
  marks: readonly ScoreMark[];
  annotations: readonly ManualAnnotation[];
}

export function createRemarkMark(remark: Remark, index: number): ScoreMark {
  return remark.kind === "comment"
    ? { number: index + 1, tone: "primary", positions: [remark.position] }
    : { number: index + 1, tone: "danger", positions: remark.positions };
}

/** Draws `layer` and the playback `cursor`. A mark in the warning tone is a suggestion. */
export function useLayerDecorations(
  { marks, annotations }: AnnotationLayer,
  cursor: ScoreTime | undefined,
): SystemDecorations {
  const getEventColor = useCallback(
    (position: ScorePosition) => findMarkColor(marks, position),
    [marks],
  );
  const suggestionCircles = marks
    .filter(({ tone }) => tone === "warning")
    .flatMap(({ positions }) =>
      positions.map((position): CircleAnnotation => ({ kind: "circle", position, noteIndex: 0 })),
    );
  return {
    getEventColor,
    renderUnderlay: (system) => (
      <>
        {cursor && <ColumnHighlight system={system} time={cursor} />}
        <MarkUnderlay system={system} marks={marks} />
      </>
    ),
    renderOverlay: (system) => (
      <>
        <InkPath system={system} annotations={suggestionCircles} isSuggestion />
        <InkPath system={system} annotations={annotations} />
        <MarkOverlay system={system} marks={marks} />
      </>
    ),
  };
}
