import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

type CardProps = ViewProps & {
  /** No padding or gap, for content that reaches the card's edges. */
  isFlush?: boolean;
};

export default function Card({ isFlush, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, !isFlush && styles.padded, style]} />;
}

const useStyles = createStyleHook(({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      boxShadow: shadows.card,
    },
    padded: { padding: SPACING.md, gap: SPACING.sm },
  }),
);
