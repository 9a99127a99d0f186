import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SegmentedControl from "@/components/common/SegmentedControl";
import { findAnnotation, getAnalysisKey, setAnnotation } from "@/music/editing/annotations";
import { listAnalysisOffsets } from "@/music/editing/editorState";
import { deleteLastReading, deleteLastToken } from "@/music/editing/labelTyping";
import type { FigureConvention } from "@/music/theory/figuredBass";

import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";
import CaretKeys from "./CaretKeys";
import ChordKeypad from "./ChordKeypad";
import FigureKeypad from "./FigureKeypad";
import NotesKey from "./NotesKey";
import RomanKeypad from "./RomanKeypad";

const KINDS = ["romanNumeral", "figuredBass", "chordSymbol"] as const;

/** Writes the label of the chord at the caret. */
export default function AnalysisPanel({
  editor,
  onSelectPanel,
  onOpenSheet,
}: PanelProps): ReactNode {
  const { t } = useTranslation("editor");
  const [kind, setKind] = useState<(typeof KINDS)[number]>("romanNumeral");
  const { state, applyEdit } = editor;
  const text = findAnnotation(state, kind)?.text ?? "";
  const deleteLastPart = kind === "romanNumeral" ? deleteLastReading : deleteLastToken;

  function writeLabel(newText: string): void {
    if (newText !== text) {
      applyEdit((current) => setAnnotation(current, kind, { text: newText }));
    }
  }

  function selectConvention(figureConvention: FigureConvention): void {
    applyEdit((current) => ({ ...current, score: { ...current.score, figureConvention } }));
  }

  const caretKeys = (
    <>
      <CaretKeys applyEdit={applyEdit} listOffsets={listAnalysisOffsets} />
      <PanelKey
        label={t("analysis.delete")}
        symbol="backspace-outline"
        onPress={() => writeLabel(deleteLastPart(text))}
      />
    </>
  );
  const keypadProps = { text, caretKeys, onChange: writeLabel };

  return (
    <>
      <KeyRow>
        <View style={styles.kinds}>
          <SegmentedControl
            label={t("keys.analysis")}
            options={KINDS.map((value) => ({ value, label: t(`analysis.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </View>
        <PanelKey
          label={t("keys.text")}
          caption={t("keys.text")}
          symbol="text-outline"
          onPress={() => onOpenSheet("text")}
        />
        <NotesKey onSelectPanel={onSelectPanel} />
      </KeyRow>
      {kind === "romanNumeral" && (
        <RomanKeypad
          {...keypadProps}
          mode={getAnalysisKey(state).mode}
          onSelectKey={() => onOpenSheet("analysisKey")}
        />
      )}
      {kind === "figuredBass" && (
        <FigureKeypad
          {...keypadProps}
          convention={state.score.figureConvention}
          onSelectConvention={selectConvention}
        />
      )}
      {kind === "chordSymbol" && <ChordKeypad {...keypadProps} />}
    </>
  );
}

const styles = StyleSheet.create({ kinds: { flexGrow: 8 } });
