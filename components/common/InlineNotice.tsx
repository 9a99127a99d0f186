import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, TONES } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type InlineNoticeProps = { message: string; tone?: Tone; icon?: IconName };

export default function InlineNotice({
  message,
  tone = "danger",
  icon = "alert-circle",
}: InlineNoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <AppText color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
