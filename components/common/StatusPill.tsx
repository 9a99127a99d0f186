import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, TONES } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type StatusPillProps = { label: string; tone: Tone; icon?: IconName };

export default function StatusPill({ label, tone, icon }: StatusPillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="pill" color={foreground} isCompact style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
