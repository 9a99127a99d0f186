import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useBottomMargin } from "@/hooks/useBottomInset";

import AppBar from "./AppBar";

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A short menu or picker over the current screen. */
export default function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomMargin() + SPACING.sm;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet}>
          <AppBar title={title} isLarge={false} onClose={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      backgroundColor: colors.scrim,
    },
    sheet: {
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      maxHeight: "88%",
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.background,
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  }),
);
