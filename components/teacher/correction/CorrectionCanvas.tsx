import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import {
  type AnnotationLayer,
  useLayerDecorations,
} from "@/components/homework/annotations/annotationLayer";
import ScoreView from "@/components/score/ScoreView";
import { MAX_CONTENT_WIDTH } from "@/constants/theme";
import { createCircle, findAnnotationAt } from "@/music/annotations/geometry";
import type {
  CircleAnnotation,
  CommentAnnotation,
  ManualAnnotation,
} from "@/music/annotations/model";
import type { Point } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";
import { isSamePosition } from "@/music/score/events";
import type { Score, ScorePosition, ScoreTime } from "@/music/score/model";

import PenSurface from "./PenSurface";
import RemarkDialog from "./RemarkDialog";
import type { CorrectionTool } from "./ToolBar";

const PHONE_STAFF_SPACE = 8;
const TABLET_STAFF_SPACE = 13;
const EMPTY_LAYER: AnnotationLayer = { marks: [], annotations: [] };

type CorrectionCanvasProps = {
  score: Score;
  layer: AnnotationLayer;
  tool: CorrectionTool;
  cursor: ScoreTime | undefined;
  /** Scrolled into view. */
  focus: ScorePosition | undefined;
  onChange: (annotations: ManualAnnotation[]) => void;
};

/** The submitted score, on which the selected tool acts. */
export default function CorrectionCanvas({
  score,
  layer,
  tool,
  cursor,
  focus,
  onChange,
}: CorrectionCanvasProps): ReactNode {
  const { annotations } = layer;
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MAX_CONTENT_WIDTH;
  const [editedComment, setEditedComment] = useState<CommentAnnotation>();
  const decorations = useLayerDecorations(tool === "original" ? EMPTY_LAYER : layer, cursor);
  const omitAnnotation = (omitted: ManualAnnotation | undefined): ManualAnnotation[] =>
    annotations.filter((item) => item !== omitted);

  function toggleCircle(circle: CircleAnnotation): void {
    const existing = annotations.find(
      (item) =>
        item.kind === "circle" &&
        item.noteIndex === circle.noteIndex &&
        isSamePosition(item.position, circle.position),
    );
    onChange(existing ? omitAnnotation(existing) : [...annotations, circle]);
  }

  function editComment(position: ScorePosition): void {
    const comments = annotations.filter((item) => item.kind === "comment");
    const existing = comments.find((item) => isSamePosition(item.position, position));
    setEditedComment(existing ?? { kind: "comment", position, text: "" });
  }

  function saveComment(comment: CommentAnnotation, text: string): void {
    const others = omitAnnotation(comment);
    onChange(text === "" ? others : [...others, { ...comment, text }]);
    setEditedComment(undefined);
  }

  function applyTool(system: EngravedSystem, point: Point): void {
    const circle = createCircle(system, point);
    if (tool === "erase") {
      onChange(omitAnnotation(findAnnotationAt(system, annotations, point)));
    } else if (tool === "circle" && circle) {
      toggleCircle(circle);
    } else if (tool === "text" && circle) {
      editComment(circle.position);
    }
  }

  return (
    <>
      <ScoreView
        {...decorations}
        score={score}
        staffSpace={isTablet ? TABLET_STAFF_SPACE : PHONE_STAFF_SPACE}
        focus={cursor ? { measureIndex: cursor.measureIndex, staffIndex: 0 } : focus}
        renderControls={(system, pointsPerSpace) =>
          tool === "pen" && (
            <PenSurface
              system={system}
              pointsPerSpace={pointsPerSpace}
              onDraw={(stroke) => onChange([...annotations, stroke])}
            />
          )
        }
        onTap={applyTool}
      />
      {editedComment && (
        <RemarkDialog
          initialText={editedComment.text}
          onSave={(text) => saveComment(editedComment, text)}
          onCancel={() => setEditedComment(undefined)}
        />
      )}
    </>
  );
}
