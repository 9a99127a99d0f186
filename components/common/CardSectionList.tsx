import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useBottomInset } from "@/hooks/useBottomInset";

import SectionHeader from "./SectionHeader";

type Section<Item> = { title?: string; items: readonly Item[] };
type Cell<Item> = {
  key: string;
  item: Item;
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
};

type CardSectionListProps<Item> = {
  sections: readonly Section<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  /** Shown when no section has an item. */
  placeholder?: ReactNode;
  onRefresh: () => PromiseLike<unknown>;
};

/** A screen's virtualised body: a card of rows for each section that has items. */
export default function CardSectionList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  placeholder,
  onRefresh,
}: CardSectionListProps<Item>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const cells = sections.flatMap(({ title, items }) =>
    items.map((item, index): Cell<Item> => ({
      key: getKey(item),
      item,
      title: index === 0 ? title : undefined,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );

  function refreshList(): void {
    const stopIndicator = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh().then(stopIndicator, stopIndicator);
  }

  return (
    <View style={styles.container}>
      <FlashList
        data={cells}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { item, title, isFirst, isLast } }) => (
          <View style={isFirst && styles.section}>
            {title !== undefined && <SectionHeader title={title} />}
            <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
              {renderRow(item)}
            </View>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {cells.length === 0 && placeholder}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refreshList}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
    header: { gap: SPACING.md, paddingTop: SPACING.xs },
    section: { gap: SPACING.md, paddingTop: SPACING.md },
    row: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  }),
);
