import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleHook } from "@/context/ThemeContext";

import AppText from "./AppText";

const MAX_SHOWN_COUNT = 99;

type CountBadgeProps = { count: number; label: string };

/** Renders nothing for a count of 0. */
export default function CountBadge({ count, label }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <AppText variant="pill" color="onPrimary" isCompact>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    badge: {
      minWidth: 22,
      height: 22,
      paddingHorizontal: 6,
      borderRadius: 11,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.primary,
    },
  }),
);
