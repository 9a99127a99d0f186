import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "@/components/common/AppText";
import EmptyState from "@/components/common/EmptyState";
import TextField from "@/components/common/TextField";
import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { ScoreRecord } from "@/store/scores/scores.slice";
import { normalizeText } from "@/utils/searchText";

import ScoreCard from "./ScoreCard";

const TARGET_COLUMN_WIDTH = 200;
const CELL_PADDING = 5;

type ScoreGridProps = {
  records: readonly ScoreRecord[];
  isSearching: boolean;
  headerAction: ReactNode;
  onOpen: (scoreId: string) => void;
  onOpenMenu: (record: ScoreRecord) => void;
  onRefresh: () => Promise<void>;
};

export default function ScoreGrid({
  records,
  isSearching,
  headerAction,
  onOpen,
  onOpenMenu,
  onRefresh,
}: ScoreGridProps): ReactNode {
  const { t } = useTranslation("scores");
  const { width, fontScale } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const [searchText, setSearchText] = useState("");
  const [isRefreshing, setIsRefreshing] = useState(false);
  const searchKey = isSearching ? normalizeText(searchText) : "";
  const matches = searchKey
    ? records.filter(({ title }) => normalizeText(title).includes(searchKey))
    : records;

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().then(() => setIsRefreshing(false));
  }

  return (
    <>
      <View style={styles.header}>
        {isSearching && (
          <TextField
            label={t("searchLabel")}
            icon="search-outline"
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <View style={styles.summary}>
          <AppText variant="footnote" color="textMuted" style={styles.count}>
            {t("count", { count: matches.length })}
          </AppText>
          {headerAction}
        </View>
      </View>
      <FlashList
        data={matches}
        numColumns={Math.max(1, Math.round(width / (TARGET_COLUMN_WIDTH * fontScale)))}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ScoreCard record={item} onOpen={onOpen} onOpenMenu={onOpenMenu} />
          </View>
        )}
        ListEmptyComponent={<EmptyState title={t("noMatch")} hint={t("noMatchHint")} />}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refreshList}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  count: { flex: 1 },
  cell: { flex: 1, padding: CELL_PADDING },
});
