import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";

/** Returns from another panel to note entry. */
export default function NotesKey({ onSelectPanel }: Pick<PanelProps, "onSelectPanel">): ReactNode {
  const label = useTranslation("editor").t("keys.notes");
  return (
    <PanelKey
      label={label}
      caption={label}
      symbol="musical-notes-outline"
      onPress={() => onSelectPanel("notes")}
    />
  );
}
