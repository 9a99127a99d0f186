import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";

type InputPanelProps = { children: ReactNode };

/** The panel under a score that holds the rows of keys. */
export default function InputPanel({ children }: InputPanelProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.panel, { paddingBottom: useBottomMargin() }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    panel: {
      gap: 6,
      padding: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
  }),
);
