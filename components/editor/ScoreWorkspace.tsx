import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { findKeyCommand } from "@/hooks/editor/keyCommands";
import { useAutosave } from "@/hooks/editor/useAutosave";
import { useEditorPlayback } from "@/hooks/editor/useEditorPlayback";
import { useScoreEditor } from "@/hooks/editor/useScoreEditor";
import { useStableCallback } from "@/hooks/useStableCallback";
import { snapCaret } from "@/music/editing/editorState";
import { checkScoreHarmony } from "@/music/harmony/scoreCheck";
import type { HardwareKeyPress } from "@/services/device/types";
import type { OpenedScore } from "@/store/scores/scores";

import EditorCanvas from "./canvas/EditorCanvas";
import EditorBar from "./EditorBar";
import EditorLayout from "./EditorLayout";
import AnalysisPanel from "./panels/AnalysisPanel";
import FindingsPanel from "./panels/FindingsPanel";
import MorePanel from "./panels/MorePanel";
import NotesPanel from "./panels/NotesPanel";
import EditorSheet from "./sheets/EditorSheet";
import type { PanelName, SheetName } from "./types";
import UnsavedGuard from "./UnsavedGuard";

type ScoreWorkspaceProps = { scoreId: string; opened: OpenedScore };

/** The editor of one opened score: its bar, canvas, input panel and sheets. */
export default function ScoreWorkspace({ scoreId, opened }: ScoreWorkspaceProps): ReactNode {
  const { HardwareKeyListener } = useDevice();
  const isFocused = useIsFocused();
  const [panel, setPanel] = useState<PanelName>("notes");
  const [sheet, setSheet] = useState<SheetName>();
  const [zoomPercent, setZoomPercent] = useState(100);
  const playback = useEditorPlayback();
  const editor = useScoreEditor(opened.score, playback.isPlaying);
  const { score } = editor.state;
  const { saveStatus, flushEdits } = useAutosave(scoreId, opened, score);
  const findings = useMemo(
    () => (panel === "findings" ? checkScoreHarmony(score) : undefined),
    [panel, score],
  );

  const selectPanel = useStableCallback((name: PanelName) => {
    editor.applyEdit((state) => ({
      ...state,
      caret: snapCaret(state),
      rangeAnchor: name === "more" ? state.rangeAnchor : undefined,
    }));
    setPanel(name);
  });

  const handleKeyPress = useStableCallback((keyPress: HardwareKeyPress) => {
    if (keyPress.code === "Space") {
      playback.togglePlayback(editor.state);
      return true;
    }
    if (keyPress.character === "?") {
      setSheet("shortcuts");
      return true;
    }
    const command = findKeyCommand(keyPress);
    if (command) {
      editor.runCommand(command);
    }
    return command !== undefined;
  });

  const panelProps = { editor, onSelectPanel: selectPanel, onOpenSheet: setSheet };
  return (
    <>
      <EditorBar
        editor={editor}
        playback={playback}
        saveStatus={saveStatus}
        onOpenMenu={() => setSheet("menu")}
      />
      <EditorLayout
        canvas={
          <EditorCanvas
            editor={editor}
            panel={panel}
            cursor={playback.cursor}
            findings={findings}
            zoomPercent={zoomPercent}
            onZoom={setZoomPercent}
            onRangeStart={() => setPanel("more")}
          />
        }
      >
        {panel === "notes" && <NotesPanel {...panelProps} />}
        {panel === "more" && <MorePanel {...panelProps} />}
        {panel === "analysis" && <AnalysisPanel {...panelProps} />}
        {panel === "findings" && <FindingsPanel {...panelProps} findings={findings} />}
      </EditorLayout>
      {sheet && (
        <EditorSheet
          {...panelProps}
          name={sheet}
          scoreId={scoreId}
          playback={playback}
          zoomPercent={zoomPercent}
          onZoom={setZoomPercent}
          onClose={() => setSheet(undefined)}
        />
      )}
      {/* The listener takes the focus, which a text field in a sheet needs. */}
      {isFocused && !sheet && <HardwareKeyListener onKeyPress={handleKeyPress} />}
      <UnsavedGuard saveStatus={saveStatus} onSave={flushEdits} />
    </>
  );
}
