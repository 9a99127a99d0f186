import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import ScrollContent from "@/components/common/ScrollContent";
import { createStyleHook } from "@/context/ThemeContext";
import type { Correction } from "@/hooks/homework/useCorrection";
import { useIsViewportShort } from "@/hooks/useIsViewportShort";
import { findEvent } from "@/music/score/events";
import type { Score, ScoreTime } from "@/music/score/model";

import CorrectionCanvas from "./CorrectionCanvas";
import { listDraftRemarks } from "./draftRemarks";
import RemarkList from "./RemarkList";
import ToolBar, { type CorrectionTool } from "./ToolBar";

type ScoreCorrectionProps = {
  score: Score;
  correction: Correction;
  cursor: ScoreTime | undefined;
  /** The mark and the comment, under the findings. */
  children: ReactNode;
};

/** The score, with the tools and findings under it or, in landscape, beside it. */
export default function ScoreCorrection({
  score,
  correction,
  cursor,
  children,
}: ScoreCorrectionProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isViewportShort = useIsViewportShort();
  const [tool, setTool] = useState<CorrectionTool>("scroll");
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const { findings, updateDraft } = correction;
  const { annotations, decisions } = correction.draft;
  const remarks = listDraftRemarks(findings, annotations, decisions);
  const marks = remarks.filter(({ decision }) => decision !== "dismissed").map(({ mark }) => mark);
  const selectedMark = marks.find(({ number }) => number === selectedNumber);

  return (
    <View style={[styles.container, width > height && styles.row]}>
      <View style={styles.canvas}>
        <CorrectionCanvas
          score={score}
          layer={{ marks, annotations }}
          tool={tool}
          cursor={cursor}
          focus={selectedMark?.positions.find((position) => findEvent(score, position))}
          onChange={(next) => updateDraft({ annotations: next })}
        />
      </View>
      <View style={width > height ? styles.container : styles.panel}>
        {!isViewportShort && <ToolBar tool={tool} onSelect={setTool} />}
        <ScrollContent>
          <RemarkList
            score={score}
            correction={correction}
            remarks={remarks}
            selectedNumber={selectedNumber}
            onSelect={setSelectedNumber}
          />
          {children}
        </ScrollContent>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1 },
    row: { flexDirection: "row" },
    canvas: {
      flex: 1,
      overflow: "hidden",
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    // With the keyboard open, the score gives up its room first.
    panel: { height: "60%", minHeight: 200, maxHeight: 440 },
  }),
);
