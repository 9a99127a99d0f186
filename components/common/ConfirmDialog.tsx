import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

import AppText from "./AppText";
import Button from "./Button";

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onCancel()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
          <View onAccessibilityEscape={onCancel} style={styles.dialog}>
            <AppText role="heading" variant="title2">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
            <View style={styles.actions}>
              <Button
                label={cancelLabel ?? t("cancel")}
                variant="outline"
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "filled"}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    centered: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xl },
    dialog: {
      width: "100%",
      maxWidth: 400,
      gap: SPACING.sm,
      padding: 20,
      borderRadius: RADII.message,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.md },
    action: { flexGrow: 1 },
  }),
);
