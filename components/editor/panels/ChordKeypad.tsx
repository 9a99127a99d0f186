import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { appendChordToken } from "@/music/editing/labelTyping";
import { GLYPHS } from "@/music/engraving/glyphs";
import { STEPS } from "@/music/theory/pitch";

import { drawGlyph, drawLabel, type KeyDrawing } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { KeypadProps } from "../types";

const TOKEN_ROWS = [
  STEPS,
  ["m", "maj7", "dim", "aug", "sus", "add"],
  ["2", "4", "5", "6", "7", "9", "11", "13"],
];

export default function ChordKeypad({ text, caretKeys, onChange }: KeypadProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);

  function renderKey(token: string, label = token, drawing?: KeyDrawing): ReactNode {
    return (
      <PanelKey
        key={token}
        label={label}
        symbol={drawing ?? drawLabel("chordSymbol", token, 9)}
        onPress={() => onChange(appendChordToken(text, token))}
      />
    );
  }

  return (
    <>
      {TOKEN_ROWS.map((tokens, index) => (
        <KeyRow key={index}>{tokens.map((token) => renderKey(token))}</KeyRow>
      ))}
      <KeyRow>
        {renderKey("b", t("notation:flat"), drawGlyph(GLYPHS.accidentalFlat, 8))}
        {renderKey("#", t("notation:sharp"), drawGlyph(GLYPHS.accidentalSharp, 8))}
        {renderKey("/", t("analysis.bassNote"))}
        {caretKeys}
      </KeyRow>
    </>
  );
}
