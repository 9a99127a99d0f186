import { type ReactNode, type Ref, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";

type ScrollContentProps = {
  children: ReactNode;
  /** Scrolls above the content, without its margins. */
  header?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => PromiseLike<unknown>;
  ref?: Ref<ScrollView>;
};

/** A screen's scrolling body, with its margins and the room for the tab bar. */
export default function ScrollContent({
  children,
  header,
  onRefresh,
  ref,
}: ScrollContentProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    const stopIndicator = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stopIndicator, stopIndicator);
  }

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
    >
      {header}
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
