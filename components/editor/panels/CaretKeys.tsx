import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";
import { type OffsetLister, stepCaret } from "@/music/editing/editorState";

import PanelKey from "../PanelKey";

type CaretKeysProps = Pick<ScoreEditor, "applyEdit"> & { listOffsets?: OffsetLister };

export default function CaretKeys({ applyEdit, listOffsets }: CaretKeysProps): ReactNode {
  const { t } = useTranslation("notation");
  return (
    <>
      <PanelKey
        label={t("previous")}
        symbol="arrow-back"
        onPress={() => applyEdit((state) => stepCaret(state, -1, listOffsets))}
      />
      <PanelKey
        label={t("next")}
        symbol="arrow-forward"
        onPress={() => applyEdit((state) => stepCaret(state, 1, listOffsets))}
      />
    </>
  );
}
