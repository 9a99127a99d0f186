import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { createChordScore } from "@/music/exercises/quiz/notation";
import type { ChordSequence } from "@/music/exercises/quiz/question";

type AnswerTileProps = {
  caption: string;
  answer: string;
  sound: ChordSequence | undefined;
  tone: "primary" | "danger";
};

export default function AnswerTile({ caption, answer, sound, tone }: AnswerTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View accessible>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText variant="label" color={tone}>
          {answer}
        </AppText>
      </View>
      {sound && <ScoreThumbnail score={createChordScore(sound)} height={84} staffSpace={7} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      justifyContent: "space-between",
      padding: SPACING.sm,
      borderRadius: RADII.key,
      backgroundColor: colors.background,
    },
  }),
);
