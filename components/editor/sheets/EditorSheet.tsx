import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "@/components/common/BottomSheet";
import RenameForm from "@/components/scores/RenameForm";
import SubmitScoreForm from "@/components/student/homework/SubmitScoreForm";
import type { EditorPlayback } from "@/hooks/editor/useEditorPlayback";

import type { SheetName } from "../types";
import AnalysisKeyForm from "./AnalysisKeyForm";
import EditorMenu, { type EditorMenuProps } from "./EditorMenu";
import PlaybackSettings from "./PlaybackSettings";
import ShortcutList from "./ShortcutList";
import StaffSettings from "./StaffSettings";
import TempoForm from "./TempoForm";
import TextForm from "./TextForm";
import TransposeForm from "./TransposeForm";

type EditorSheetProps = EditorMenuProps & {
  name: SheetName;
  scoreId: string;
  playback: EditorPlayback;
};

/** One sheet whose content changes, because iOS cannot open a modal while another one closes. */
export default function EditorSheet({
  name,
  scoreId,
  playback,
  ...menuProps
}: EditorSheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const { editor, onClose } = menuProps;
  const sheetProps = { editor, onClose };

  function renameScore(title: string): void {
    editor.applyEdit((state) => ({ ...state, score: { ...state.score, title } }));
    onClose();
  }

  return (
    <BottomSheet isVisible title={t(`sheets.${name}`)} onClose={onClose}>
      {name === "analysisKey" && <AnalysisKeyForm {...sheetProps} />}
      {name === "menu" && <EditorMenu {...menuProps} />}
      {name === "playback" && <PlaybackSettings state={editor.state} playback={playback} />}
      {name === "rename" && <RenameForm title={editor.state.score.title} onRename={renameScore} />}
      {name === "shortcuts" && <ShortcutList />}
      {name === "staff" && <StaffSettings {...sheetProps} />}
      {name === "submit" && (
        <SubmitScoreForm score={editor.state.score} scoreId={scoreId} onSubmitted={onClose} />
      )}
      {name === "tempo" && <TempoForm {...sheetProps} />}
      {name === "text" && <TextForm {...sheetProps} />}
      {name === "transpose" && <TransposeForm {...sheetProps} />}
    </BottomSheet>
  );
}
