import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import { createStyleHook } from "@/context/ThemeContext";
import type { QuizEntry } from "@/hooks/exercises/useQuizEntry";
import { useQuizText } from "@/hooks/exercises/useQuizText";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { isPlayed, type QuestionTopic } from "@/music/exercises/quiz/question";

const DEFAULT_COLUMN_COUNT = 2;
const COLUMN_COUNTS: Partial<Record<QuestionTopic, number>> = {
  note: 4,
  interval: 3,
  phraseEnd: 3,
};
const CELL_PADDING = 3;

type ChoiceGridProps = { entry: QuizEntry };

export default function ChoiceGrid({ entry }: ChoiceGridProps): ReactNode {
  const styles = useStyles();
  const text = useQuizText();
  const { haptics } = useDevice();
  const { isShort } = useRunnerLayout();
  const { question, response } = entry;
  const selectedChoice = isPlayed(response) ? undefined : response?.choice;
  const columnCount = COLUMN_COUNTS[question.topic] ?? DEFAULT_COLUMN_COUNT;
  const termVariant = isShort ? "pill" : "label";

  function selectChoice(choice: string): void {
    haptics.playEffect("selection");
    entry.selectChoice(choice);
  }

  return (
    <View role="radiogroup" aria-label={text.formatQuestion(question)} style={styles.grid}>
      {question.choices.map((choice) => {
        const isSelected = choice === selectedChoice;
        return (
          <View key={choice} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectChoice(choice)}
              style={[styles.choice, !isShort && styles.tall, isSelected && styles.selected]}
            >
              <AppText
                variant={question.topic === "note" ? "headline" : termVariant}
                color={isSelected ? "primary" : "textPrimary"}
                isCentered
              >
                {text.formatChoice(question, choice)}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    grid: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      margin: -CELL_PADDING,
    },
    cell: { padding: CELL_PADDING },
    choice: {
      flexGrow: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: "center",
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.key,
    },
    tall: { minHeight: 54 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  }),
);
