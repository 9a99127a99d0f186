import type { ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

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
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, insetStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // A tap meant to close the keyboard must not discard what was typed.
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <AppBar title={title} titleLineCount={2} isLarge={false} onClose={onClose} />
          <ScrollView
            // New content starts at its top.
            key={title}
            tabIndex={0}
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
      maxHeight: "92%",
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.background,
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  }),
);
