import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";
import { useIsViewportShort } from "@/hooks/useIsViewportShort";

type ActionBarProps = { children: ReactNode };

/** The main buttons of a screen without a tab bar, in equal widths. */
export default function ActionBar({ children }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomMargin();
  if (useIsViewportShort()) {
    return null;
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    bar: {
      alignItems: "center",
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: {
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      flexDirection: "row",
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
    },
    action: { flex: 1 },
  }),
);
