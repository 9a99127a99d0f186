import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

type KeyRowProps = { children: ReactNode };

/** A row of keys that share its width, and that scrolls on a narrow phone instead of shrinking. */
export default function KeyRow({ children }: KeyRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { flexGrow: 1, gap: 3 },
});
