import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { createStyleHook } from "@/context/ThemeContext";

/** The narrowest window in which eight keys fit. */
const FULL_ROW_WINDOW_WIDTH = 389;

type KeyRowProps = {
  children: ReactNode;
  /** The last key, which stays in view while the others scroll. */
  pinnedKey?: ReactNode;
};

/** A row of keys that share its width, and that scrolls on a narrow phone instead of shrinking. */
export default function KeyRow({ children, pinnedKey }: KeyRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < FULL_ROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {children}
        {!isNarrow && pinnedKey}
      </ScrollView>
      {isNarrow && pinnedKey && <View style={styles.pinned}>{pinnedKey}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row" },
    content: { flexGrow: 1, gap: 3 },
    pinned: { paddingLeft: 3, borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
  }),
);
