import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";
import { type ENTRY_VALUES, selectValue } from "@/music/editing/editorSession";
import type { NoteValue } from "@/music/score/duration";

import { VALUE_DRAWINGS } from "../keyDrawings";
import PanelKey from "../PanelKey";

type ValueKeyProps = Pick<ScoreEditor, "runCommand"> & {
  value: (typeof ENTRY_VALUES)[number];
  selectedValue: NoteValue;
};

export default function ValueKey({ value, selectedValue, runCommand }: ValueKeyProps): ReactNode {
  const { t } = useTranslation("editor");
  const { haptics } = useDevice();

  function pressKey(): void {
    haptics.playEffect("selection");
    runCommand(selectValue(value));
  }

  return (
    <PanelKey
      label={t(`values.${value}`)}
      symbol={VALUE_DRAWINGS[value]}
      isSelected={value === selectedValue}
      onPress={pressKey}
    />
  );
}
