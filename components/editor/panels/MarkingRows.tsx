import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getItem } from "@/music/arrays";
import { findAnnotation, setAnnotation } from "@/music/editing/annotations";
import { findSelectedEvent } from "@/music/editing/editorState";
import { toggleEndBarline, toggleRepeatStart } from "@/music/editing/measures";
import { toggleArticulation, toggleSlur } from "@/music/editing/range";
import { GLYPHS } from "@/music/engraving/glyphs";
import type { Score } from "@/music/score/model";

import { drawGlyph, drawLabel, KEY_DRAWINGS } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";

const ARTICULATION_KEYS = [
  { articulation: "staccato", drawing: drawGlyph(GLYPHS.articStaccatoAbove, 14) },
  { articulation: "tenuto", drawing: drawGlyph(GLYPHS.articTenutoAbove) },
  { articulation: "accent", drawing: drawGlyph(GLYPHS.articAccentAbove) },
  { articulation: "fermata", drawing: drawGlyph(GLYPHS.fermataAbove, 9) },
] as const;
const DYNAMIC_KEYS = ["pp", "p", "mp", "mf", "f", "ff", "sf", "fp"].map((text) => ({
  text,
  drawing: drawLabel("dynamic", text, 8),
}));

/** Articulations, slurs, barlines and dynamics. Each key adds its marking or removes it. */
export default function MarkingRows({ editor }: Pick<PanelProps, "editor">): ReactNode {
  const { t } = useTranslation("editor");
  const { state, applyEdit } = editor;
  const event = findSelectedEvent(state);
  const dynamic = findAnnotation(state, "dynamic")?.text;
  const { measureIndex } = state.selection ?? state.caret;
  const measure = getItem(state.score.measures, measureIndex);

  function editBarline(update: (score: Score) => Score): void {
    applyEdit((current) => ({ ...current, score: update(current.score) }));
  }

  return (
    <>
      <KeyRow>
        <PanelKey
          label={t("keys.slur")}
          symbol={KEY_DRAWINGS.slur}
          isSelected={Boolean(event?.isSlurred)}
          onPress={() => applyEdit(toggleSlur)}
        />
        {ARTICULATION_KEYS.map(({ articulation, drawing }) => (
          <PanelKey
            key={articulation}
            label={t(`keys.${articulation}`)}
            symbol={drawing}
            isSelected={Boolean(event?.articulations?.includes(articulation))}
            onPress={() => applyEdit((current) => toggleArticulation(current, articulation))}
          />
        ))}
        <PanelKey
          label={t("keys.repeatStart")}
          symbol={KEY_DRAWINGS.repeatStart}
          isSelected={Boolean(measure.startsRepeat)}
          onPress={() => editBarline((score) => toggleRepeatStart(score, measureIndex))}
        />
        <PanelKey
          label={t("keys.repeatEnd")}
          symbol={KEY_DRAWINGS.repeatEnd}
          isSelected={measure.endBarline === "repeat"}
          onPress={() => editBarline((score) => toggleEndBarline(score, measureIndex, "repeat"))}
        />
        <PanelKey
          label={t("keys.doubleBarline")}
          symbol={KEY_DRAWINGS.doubleBarline}
          isSelected={measure.endBarline === "double"}
          onPress={() => editBarline((score) => toggleEndBarline(score, measureIndex, "double"))}
        />
      </KeyRow>
      <KeyRow>
        {DYNAMIC_KEYS.map(({ text, drawing }) => (
          <PanelKey
            key={text}
            label={t("dynamic", { text })}
            symbol={drawing}
            isSelected={dynamic === text}
            onPress={() =>
              applyEdit((current) =>
                setAnnotation(current, "dynamic", { text: dynamic === text ? "" : text }),
              )
            }
          />
        ))}
      </KeyRow>
    </>
  );
}
