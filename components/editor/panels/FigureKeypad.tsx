import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/common/SegmentedControl";
import { appendFigure } from "@/music/editing/labelTyping";
import type { FigureConvention } from "@/music/theory/figuredBass";

import { drawLabel } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { KeypadProps } from "../types";

const CONVENTIONS = ["standard", "french"] as const;
const COMMON_FIGURES: Record<FigureConvention, readonly string[]> = {
  standard: ["5 3", "6 3", "6 4", "7 5", "6 5", "4 3", "4 2"],
  french: ["6 4", "7 +", "+6", "+4", "+2", "6 5", "4 3"],
};
const NUMBERS = [..."23456789"];

type FigureKeypadProps = KeypadProps & {
  convention: FigureConvention;
  onSelectConvention: (convention: FigureConvention) => void;
};

/** The first row writes a whole figure; the others build one from the top down. */
export default function FigureKeypad({
  text,
  convention,
  caretKeys,
  onChange,
  onSelectConvention,
}: FigureKeypadProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);

  function renderKey(character: string, label = character): ReactNode {
    return (
      <PanelKey
        key={character}
        label={label}
        symbol={drawLabel(character === "/" ? "chordSymbol" : "figuredBass", character, 11)}
        onPress={() => onChange(appendFigure(text, character))}
      />
    );
  }

  return (
    <>
      <KeyRow>
        {COMMON_FIGURES[convention].map((figure) => (
          <PanelKey
            key={figure}
            label={figure}
            symbol={drawLabel("figuredBass", figure, 9)}
            isSelected={text === figure}
            onPress={() => onChange(text === figure ? "" : figure)}
          />
        ))}
      </KeyRow>
      <KeyRow>{NUMBERS.map((number) => renderKey(number))}</KeyRow>
      <KeyRow>
        {renderKey("b", t("notation:flat"))}
        {renderKey("n", t("notation:natural"))}
        {renderKey("#", t("notation:sharp"))}
        {renderKey("+", t("analysis.plus"))}
        {renderKey("/", t("analysis.slash"))}
        {caretKeys}
      </KeyRow>
      <SegmentedControl
        label={t("analysis.convention")}
        options={CONVENTIONS.map((value) => ({ value, label: t(`analysis.conventions.${value}`) }))}
        value={convention}
        onChange={onSelectConvention}
      />
    </>
  );
}
