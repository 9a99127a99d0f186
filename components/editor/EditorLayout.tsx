import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { createStyleHook } from "@/context/ThemeContext";

import InputPanel from "./InputPanel";

/** Five rows of keys. Every panel has this height, so the score never resizes. */
const PANEL_CONTENT_HEIGHT = 244;
const SIDE_PANEL_WIDTH = 391;

type EditorLayoutProps = { canvas: ReactNode; children: ReactNode };

/** Puts the input panel under the score or, on a phone in landscape, beside it. */
export default function EditorLayout({ canvas, children }: EditorLayoutProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && height < 2 * PANEL_CONTENT_HEIGHT;
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {canvas}
      <ScrollView
        scrollEnabled={isSideBySide}
        style={[styles.panel, isSideBySide && styles.sidePanel]}
      >
        <InputPanel>
          <View style={styles.content}>{children}</View>
        </InputPanel>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
    row: { flexDirection: "row" },
    panel: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.background },
    sidePanel: {
      width: SIDE_PANEL_WIDTH,
      maxWidth: "55%",
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    content: { minHeight: PANEL_CONTENT_HEIGHT, gap: 6 },
  }),
);
