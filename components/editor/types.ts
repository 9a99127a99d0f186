import type { ReactNode } from "react";

import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";

export type PanelName = "notes" | "more" | "analysis" | "findings";

export type SheetName =
  | "analysisKey"
  | "menu"
  | "playback"
  | "rename"
  | "shortcuts"
  | "staff"
  | "submit"
  | "tempo"
  | "text"
  | "transpose";

export interface PanelProps {
  readonly editor: ScoreEditor;
  readonly onSelectPanel: (name: PanelName) => void;
  readonly onOpenSheet: (name: SheetName) => void;
}

export interface SheetProps {
  readonly editor: ScoreEditor;
  readonly onClose: () => void;
}

export interface KeypadProps {
  /** The label at the caret. */
  readonly text: string;
  readonly caretKeys: ReactNode;
  readonly onChange: (text: string) => void;
}
