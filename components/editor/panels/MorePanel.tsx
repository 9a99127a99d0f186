import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/common/Icon";
import type { editor as editorText } from "@/locales/en";
import { copySelection, pasteSelection, toggleDots } from "@/music/editing/editorSession";
import { toggleRange } from "@/music/editing/editorState";
import { deleteSelection, insertTuplet } from "@/music/editing/noteEntry";
import { moveBySteps, respellNote } from "@/music/editing/pitchEdits";
import { GLYPHS } from "@/music/engraving/glyphs";

import { drawGlyph, KEY_DRAWINGS } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";
import AccidentalKey from "./AccidentalKey";
import CaretKeys from "./CaretKeys";
import MarkingRows from "./MarkingRows";
import NotesKey from "./NotesKey";
import ValueKey from "./ValueKey";

const TUPLET_RATIOS = [
  { actual: 2, normal: 3 },
  { actual: 3, normal: 2 },
  { actual: 4, normal: 3 },
  { actual: 5, normal: 4 },
  { actual: 6, normal: 4 },
  { actual: 7, normal: 4 },
] as const;

/** The second panel: ranges, rarer values and accidentals, tuplets and markings. */
export default function MorePanel({ editor, onSelectPanel, onOpenSheet }: PanelProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);
  const { session, state, runCommand, applyEdit } = editor;
  const { duration, clipboard } = session;

  function describeKey(
    name: keyof typeof editorText.keys,
    symbol: IconName,
  ): { label: string; caption: string; symbol: IconName } {
    return { label: t(`keys.${name}`), caption: t(`keys.${name}`), symbol };
  }

  function startTuplet(ratio: (typeof TUPLET_RATIOS)[number]): void {
    applyEdit((current) => insertTuplet(current, { ...ratio, unit: duration.value }));
    onSelectPanel("notes");
  }

  return (
    <>
      <KeyRow pinnedKey={<NotesKey onSelectPanel={onSelectPanel} />}>
        <PanelKey
          {...describeKey("staff", "reorder-four-outline")}
          onPress={() => onOpenSheet("staff")}
        />
        <PanelKey
          {...describeKey("tempo", "speedometer-outline")}
          onPress={() => onOpenSheet("tempo")}
        />
        <PanelKey
          {...describeKey("select", "scan-outline")}
          isSelected={state.rangeAnchor !== undefined}
          onPress={() => applyEdit(toggleRange)}
        />
        <PanelKey
          {...describeKey("copy", "copy-outline")}
          onPress={() => runCommand(copySelection)}
        />
        <PanelKey
          {...describeKey("paste", "clipboard-outline")}
          isDisabled={clipboard.length === 0}
          onPress={() => runCommand(pasteSelection)}
        />
        <PanelKey
          {...describeKey("transpose", "swap-vertical")}
          label={t("sheets.transpose")}
          isDisabled={!state.selection && !state.rangeAnchor}
          onPress={() => onOpenSheet("transpose")}
        />
      </KeyRow>
      <KeyRow>
        <ValueKey value="32nd" selectedValue={duration.value} runCommand={runCommand} />
        <PanelKey
          label={t("keys.doubleDot")}
          symbol={KEY_DRAWINGS.doubleDot}
          isSelected={duration.dotCount === 2}
          onPress={() => runCommand(toggleDots(2))}
        />
        {TUPLET_RATIOS.map((ratio) => (
          <PanelKey
            key={ratio.actual}
            label={t(`tuplets.${ratio.actual}`)}
            caption={`${ratio.actual}:${ratio.normal}`}
            symbol={drawGlyph(GLYPHS[`tuplet${ratio.actual}`], 9)}
            onPress={() => startTuplet(ratio)}
          />
        ))}
      </KeyRow>
      <KeyRow>
        <AccidentalKey label={t("keys.doubleFlat")} alter={-2} applyEdit={applyEdit} />
        <AccidentalKey label={t("keys.doubleSharp")} alter={2} applyEdit={applyEdit} />
        <PanelKey
          {...describeKey("respell", "swap-horizontal")}
          label={t("shortcuts.respell.action")}
          onPress={() => applyEdit(respellNote)}
        />
        <PanelKey
          label={t("keys.stepUp")}
          symbol="arrow-up"
          onPress={() => applyEdit((current) => moveBySteps(current, 1))}
        />
        <PanelKey
          label={t("keys.stepDown")}
          symbol="arrow-down"
          onPress={() => applyEdit((current) => moveBySteps(current, -1))}
        />
        <CaretKeys applyEdit={applyEdit} />
        <PanelKey
          label={t("notation:delete")}
          symbol="backspace-outline"
          onPress={() => applyEdit(deleteSelection)}
        />
      </KeyRow>
      <MarkingRows editor={editor} />
    </>
  );
}
