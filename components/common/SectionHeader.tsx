import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";

type SectionHeaderProps = {
  title: string;
  variant?: "headline" | "title2";
  badge?: ReactNode;
  trailing?: ReactNode;
};

export default function SectionHeader({
  title,
  variant = "headline",
  badge,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {badge}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the title nearer to its section than to the previous one.
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flexShrink: 1 },
  trailing: { marginLeft: "auto" },
});
