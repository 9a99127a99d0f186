import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Card from "@/components/common/Card";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { AttemptSummary, Exercise } from "@/types/resources";

import ExerciseHeading from "./ExerciseHeading";
import ExercisePreview from "./ExercisePreview";

/** On a narrower phone, or with large text, the title needs the room. */
const PREVIEW_MIN_WINDOW_WIDTH = 360;

type ExerciseCardProps = {
  exercise: Exercise;
  summary: AttemptSummary | undefined;
  onOpen: () => void;
};

export default function ExerciseCard({ exercise, summary, onOpen }: ExerciseCardProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasPreview = width / fontScale >= PREVIEW_MIN_WINDOW_WIDTH;
  return (
    <Touchable onPress={onOpen}>
      <Card style={styles.card}>
        {hasPreview && (
          <View style={styles.preview}>
            <ExercisePreview exercise={exercise} seed={0} height={64} staffSpace={4.4} />
          </View>
        )}
        <View style={styles.heading}>
          <ExerciseHeading exercise={exercise} summary={summary} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: 10, padding: 10 },
    preview: {
      width: "30%",
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.key,
      backgroundColor: colors.background,
    },
    heading: { flex: 1 },
  }),
);
