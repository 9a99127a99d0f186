import type { ReactNode } from "react";

import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";
import { setAlter } from "@/music/editing/pitchEdits";
import { getAccidentalGlyph } from "@/music/engraving/glyphs";

import PanelKey from "../PanelKey";

type AccidentalKeyProps = Pick<ScoreEditor, "applyEdit"> & { label: string; alter: number };

export default function AccidentalKey({ label, alter, applyEdit }: AccidentalKeyProps): ReactNode {
  return (
    <PanelKey
      label={label}
      symbol={[getAccidentalGlyph(alter)]}
      onPress={() => applyEdit((state) => setAlter(state, alter))}
    />
  );
}
