import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";

type PrivacyNoteProps = { text: string };

export default function PrivacyNote({ text }: PrivacyNoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  text: { flexShrink: 1 },
});
