import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getItem } from "@/music/arrays";
import {
  type NumeralParts,
  parseNumeralParts,
  setNumeralParts,
  toggleNumeralCase,
} from "@/music/editing/labelTyping";
import { GLYPHS } from "@/music/engraving/glyphs";
import type { Mode } from "@/music/theory/key";

import { drawGlyph, drawLabel, type KeyDrawing } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { KeypadProps } from "../types";

const DEGREES: Record<Mode, readonly string[]> = {
  major: ["I", "ii", "iii", "IV", "V", "vi", "viio"],
  minor: ["i", "iio", "III", "iv", "V", "VI", "viio"],
};
/** The tonicised chords, in the order in which the slash key offers them. */
const TARGETS: Record<Mode, readonly string[]> = {
  major: ["V", "ii", "iii", "IV", "vi", ""],
  minor: ["V", "III", "iv", "VI", "VII", ""],
};
const FIGURES = ["53", "6", "64", "7", "65", "43", "42"];
const AUGMENTED_SIXTHS = ["It6", "Fr43", "Ger65"];

function getNextInCycle(items: readonly string[], current: string): string {
  return getItem(items, (items.indexOf(current) + 1) % items.length);
}

type RomanKeypadProps = KeypadProps & { mode: Mode; onSelectKey: () => void };

export default function RomanKeypad({
  text,
  mode,
  caretKeys,
  onChange,
  onSelectKey,
}: RomanKeypadProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);
  const parts = parseNumeralParts(text);

  function replaceNumeral(numeral: string): void {
    onChange(setNumeralParts(text, parseNumeralParts(numeral)));
  }

  function renderPartKey(
    part: keyof NumeralParts,
    value: string,
    label: string,
    drawing: KeyDrawing,
  ): ReactNode {
    const isSelected = parts[part] === value;
    return (
      <PanelKey
        key={value}
        label={label}
        symbol={drawing}
        isSelected={isSelected}
        onPress={() => onChange(setNumeralParts(text, { [part]: isSelected ? "" : value }))}
      />
    );
  }

  return (
    <>
      <KeyRow>
        {DEGREES[mode].map((degree) => {
          const { symbol, sign } = parseNumeralParts(degree);
          return (
            <PanelKey
              key={degree}
              label={symbol}
              symbol={drawLabel("romanNumeral", degree)}
              isSelected={parts.symbol.toUpperCase() === symbol.toUpperCase()}
              onPress={() => onChange(setNumeralParts(text, { symbol, sign }))}
            />
          );
        })}
      </KeyRow>
      <KeyRow>
        {FIGURES.map((figure) => {
          const rows = [...figure].join(" ");
          return renderPartKey("figure", figure, rows, drawLabel("figuredBass", rows, 9));
        })}
      </KeyRow>
      <KeyRow>
        {renderPartKey("prefix", "b", t("notation:flat"), drawGlyph(GLYPHS.accidentalFlat, 8))}
        {renderPartKey("prefix", "#", t("notation:sharp"), drawGlyph(GLYPHS.accidentalSharp, 8))}
        {renderPartKey("sign", "o", t("analysis.diminished"), drawLabel("romanNumeral", "o", 12))}
        {renderPartKey(
          "sign",
          "ø",
          t("analysis.halfDiminished"),
          drawLabel("romanNumeral", "ø", 12),
        )}
        {renderPartKey("sign", "+", t("analysis.augmented"), drawLabel("romanNumeral", "+", 16))}
        <PanelKey
          label={t("analysis.secondary")}
          symbol={drawLabel("romanNumeral", `/${parts.target || "V"}`)}
          isSelected={parts.target !== ""}
          onPress={() =>
            onChange(setNumeralParts(text, { target: getNextInCycle(TARGETS[mode], parts.target) }))
          }
        />
        <PanelKey
          label={t("analysis.cadential")}
          symbol={drawLabel("romanNumeral", "Cad64", 8)}
          onPress={() => replaceNumeral("Cad64")}
        />
      </KeyRow>
      <KeyRow>
        <PanelKey
          label={t("analysis.quality")}
          caption={t("analysis.quality")}
          symbol={drawLabel("chordSymbol", "I/i", 8)}
          onPress={() => onChange(toggleNumeralCase(text))}
        />
        <PanelKey
          label={t("analysis.augmentedSixth")}
          caption={t("analysis.augmentedSixthCaption")}
          symbol={drawLabel("figuredBass", "#6", 9)}
          onPress={() =>
            replaceNumeral(getNextInCycle(AUGMENTED_SIXTHS, parts.symbol + parts.figure))
          }
        />
        <PanelKey
          label={t("analysis.neapolitan")}
          caption={t("analysis.neapolitanCaption")}
          symbol={drawLabel("romanNumeral", "N", 9)}
          onPress={() => replaceNumeral("N6")}
        />
        <PanelKey
          label={t("sheets.analysisKey")}
          caption={t("analysis.key")}
          symbol={drawLabel("romanNumeral", "G:", 9)}
          onPress={onSelectKey}
        />
        {caretKeys}
      </KeyRow>
    </>
  );
}
