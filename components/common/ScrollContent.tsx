import { type ReactNode, useRef, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";

type ScrollContentProps = {
  children: ReactNode;
  /** Scrolls above the content, without its margins. */
  header?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => PromiseLike<unknown>;
};

/** A screen's scrolling body, with its margins and the room for the tab bar. */
export default function ScrollContent({
  children,
  header,
  onRefresh,
}: ScrollContentProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const contentRef = useRef<View>(null);
  const scrollProps = useFocusedInputScroll(contentRef);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    const stopIndicator = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stopIndicator, stopIndicator);
  }

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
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
      <View ref={contentRef}>
        {header}
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </View>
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
