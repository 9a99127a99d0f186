import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon from "@/components/common/Icon";

type CheckListProps = { labels: readonly string[] };

/** What an answer got right, in two columns. */
export default function CheckList({ labels }: CheckListProps): ReactNode {
  if (labels.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {labels.map((label) => (
        <View key={label} style={styles.item}>
          <Icon name="checkmark-circle" size={18} color="brand" />
          <AppText variant="footnote" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: 0 },
  item: { width: "50%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1, marginRight: 6 },
});
