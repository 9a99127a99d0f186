import { type ReactNode, useCallback } from "react";
import { useWindowDimensions } from "react-native";

import ScoreView from "@/components/score/ScoreView";
import { VOICE_COLORS } from "@/constants/colors";
import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";
import { getItem } from "@/music/arrays";
import { listAnalysisOffsets, placeCaret, toggleRange } from "@/music/editing/editorState";
import { moveBySteps } from "@/music/editing/pitchEdits";
import { getRange } from "@/music/editing/range";
import { findTapTarget } from "@/music/editing/tapTarget";
import { getVoiceChoice } from "@/music/editing/voiceChoice";
import type { Point } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";
import type { HarmonyFinding } from "@/music/harmony/scoreCheck";
import type { ScoreTime, VoiceAddress } from "@/music/score/model";

import Caret from "../Caret";
import type { PanelName } from "../types";
import ColumnHighlight from "./ColumnHighlight";
import FindingMarks from "./FindingMarks";
import NoteHandle from "./NoteHandle";
import RangeHighlight from "./RangeHighlight";
import SelectionAnnouncer from "./SelectionAnnouncer";
import ZoomArea from "./ZoomArea";

/** The staff space at 100%, in points, by the window's height. */
function getBaseStaffSpace(windowHeight: number): number {
  if (windowHeight < 600) {
    return 7;
  }
  return windowHeight < 1000 ? 9 : 11;
}

type EditorCanvasProps = {
  editor: ScoreEditor;
  panel: PanelName;
  cursor: ScoreTime | undefined;
  findings: readonly HarmonyFinding[] | undefined;
  zoomPercent: number;
  onZoom: (zoomPercent: number) => void;
  onRangeStart: () => void;
};

export default function EditorCanvas({
  editor,
  panel,
  cursor,
  findings,
  zoomPercent,
  onZoom,
  onRangeStart,
}: EditorCanvasProps): ReactNode {
  const { height } = useWindowDimensions();
  const { state, applyEdit } = editor;
  const { score, caret, selection, rangeAnchor } = state;
  const { staffIndex, voiceIndex } = caret;
  const { selectedIndex } = getVoiceChoice(score, caret);
  const color = getItem(VOICE_COLORS, selectedIndex);
  const isEnteringNotes = panel === "notes" || panel === "more";
  const listOffsets = panel === "analysis" ? listAnalysisOffsets : undefined;

  const getVoiceColor = useCallback(
    (voice: VoiceAddress) =>
      voice.staffIndex === staffIndex && voice.voiceIndex === voiceIndex ? color : undefined,
    [staffIndex, voiceIndex, color],
  );

  function moveCaret(system: EngravedSystem, point: Point): void {
    applyEdit((current) =>
      placeCaret(current, findTapTarget(current, system, point, listOffsets), listOffsets),
    );
  }

  function startRange(system: EngravedSystem, point: Point): void {
    applyEdit((current) =>
      toggleRange(
        placeCaret({ ...current, rangeAnchor: undefined }, findTapTarget(current, system, point)),
      ),
    );
    onRangeStart();
  }

  function renderUnderlay(system: EngravedSystem): ReactNode {
    const column = cursor ?? (panel === "analysis" ? caret : undefined);
    return (
      <>
        {findings && <FindingMarks system={system} findings={findings} layer="underlay" />}
        {rangeAnchor && <RangeHighlight system={system} range={getRange(state)} color={color} />}
        {column && <ColumnHighlight system={system} time={column} />}
        {isEnteringNotes && !rangeAnchor && !cursor && (
          <Caret system={system} position={caret} voiceNumber={selectedIndex + 1} color={color} />
        )}
      </>
    );
  }

  return (
    <ZoomArea zoomPercent={zoomPercent} onZoom={onZoom}>
      <SelectionAnnouncer state={state} />
      <ScoreView
        score={score}
        staffSpace={(getBaseStaffSpace(height) * zoomPercent) / 100}
        focus={{ measureIndex: (cursor ?? caret).measureIndex, staffIndex }}
        getVoiceColor={isEnteringNotes ? getVoiceColor : undefined}
        renderUnderlay={renderUnderlay}
        renderOverlay={(system) =>
          findings && <FindingMarks system={system} findings={findings} layer="overlay" />
        }
        renderControls={(system, pointsPerSpace) =>
          isEnteringNotes &&
          selection &&
          !rangeAnchor && (
            <NoteHandle
              system={system}
              pointsPerSpace={pointsPerSpace}
              selection={selection}
              color={color}
              onMove={(stepCount) => applyEdit((current) => moveBySteps(current, stepCount))}
            />
          )
        }
        onTap={moveCaret}
        onLongPress={startRange}
      />
    </ZoomArea>
  );
}
