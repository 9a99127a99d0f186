import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

const TEXT_COLORS = {
  received: "textPrimary",
  sent: "onPrimary",
  pending: "textPrimary",
  refused: "textPrimary",
  hidden: "textMuted",
} as const;

type MessageBubbleProps = { text: string; variant: keyof typeof TEXT_COLORS };

export default function MessageBubble({ text, variant }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[variant]]}>
      <AppText color={TEXT_COLORS[variant]} selectable={variant !== "received"}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: "100%",
      paddingHorizontal: SPACING.md,
      paddingVertical: 9,
      borderRadius: RADII.message,
      borderWidth: 1,
    },
    received: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderBottomLeftRadius: SPACING.xs,
    },
    sent: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
      borderBottomRightRadius: SPACING.xs,
    },
    pending: {
      backgroundColor: colors.primarySubtle,
      borderColor: colors.primary,
      borderStyle: "dashed",
    },
    refused: { backgroundColor: colors.dangerSubtle, borderColor: colors.danger },
    hidden: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  }),
);
