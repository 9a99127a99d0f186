import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ToastType } from "@/utils/toast";

import AppText from "./AppText";
import Icon from "./Icon";

type ToastMessageProps = { type: ToastType; message: string };

export default function ToastMessage({ type, message }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="status" style={styles.toast}>
      {type === "success" ? (
        <Icon name="checkmark-circle" color="inversePrimary" />
      ) : (
        <Icon name="alert-circle" color="inverseDanger" />
      )}
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) =>
  StyleSheet.create({
    toast: {
      width: "92%",
      maxWidth: 480,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      padding: 14,
      borderRadius: RADII.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.toast,
    },
    message: { flex: 1 },
  }),
);
