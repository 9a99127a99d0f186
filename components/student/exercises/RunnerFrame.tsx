import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import { createStyleHook } from "@/context/ThemeContext";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { useLocale } from "@/hooks/useLocale";
import type { GradedAttempt } from "@/music/exercises/regradeAttempt";
import type { Exercise } from "@/types/resources";

import ProgressSegments from "./ProgressSegments";

/** What the runner of each kind of answer receives. */
export type RunnerProps<State> = {
  exercise: Exercise;
  initialState: State;
  onAnswerChange: (answer: string) => void;
  onSubmit: (answer: string) => void;
  onClose: () => void;
};

type RunnerFrameProps = {
  exercise: Exercise;
  kind: GradedAttempt["kind"];
  completedFlags: readonly boolean[];
  currentIndex: number;
  /** The controls, under or beside `children`. */
  panel: ReactNode;
  children: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
};

export default function RunnerFrame({
  exercise,
  kind,
  completedFlags,
  currentIndex,
  panel,
  children,
  onSubmit,
  onClose,
}: RunnerFrameProps): ReactNode {
  const { t } = useTranslation("exercises");
  const styles = useStyles();
  const { language } = useLocale();
  const { isSideBySide } = useRunnerLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const incompleteCount = completedFlags.filter((isCompleted) => !isCompleted).length;
  const familyTitle = t(`families.${exercise.family}.title`);

  function submitAnyway(): void {
    setIsConfirming(false);
    onSubmit();
  }

  return (
    <>
      <AppBar
        title={exercise.title[language]}
        subtitle={`${t("level", { level: exercise.level })} · ${familyTitle}`}
        onClose={onClose}
      >
        <Button
          label={t("runner.submit")}
          variant={incompleteCount > 0 ? "tonal" : "filled"}
          isCompact
          onPress={incompleteCount > 0 ? () => setIsConfirming(true) : onSubmit}
        />
      </AppBar>
      <ProgressSegments completedFlags={completedFlags} currentIndex={currentIndex} />
      <View style={[styles.filled, isSideBySide && styles.row]}>
        <View style={styles.filled}>{children}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isSideBySide ? styles.sidePanel : styles.lowerPanel}
          contentContainerStyle={styles.panelContent}
        >
          {panel}
        </ScrollView>
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`${kind}.incompleteTitle`, { count: incompleteCount })}
        message={t(`${kind}.incompleteHint`)}
        confirmLabel={t("runner.submitAnyway")}
        onConfirm={submitAnyway}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    filled: { flex: 1 },
    row: { flexDirection: "row" },
    sidePanel: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
    lowerPanel: { borderTopWidth: 1, borderTopColor: colors.border, flexGrow: 0, maxHeight: "68%" },
    panelContent: { flexGrow: 1, justifyContent: "flex-end" },
  }),
);
