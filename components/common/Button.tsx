import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { ColorName } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  filled: "onPrimary",
  tonal: "primary",
  outline: "textPrimary",
  plain: "primary",
  danger: "danger",
  heroFilled: "heroEnd",
  heroTonal: "onHero",
} as const satisfies Record<string, ColorName>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isCompact ? "label" : "button"}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.control,
    },
    compact: { minHeight: MIN_TARGET_SIZE, gap: 6 },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    tonal: { backgroundColor: colors.primarySubtle },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderControl },
    plain: {},
    heroFilled: { backgroundColor: colors.onHero },
    heroTonal: { backgroundColor: colors.heroSurface },
    danger: { backgroundColor: colors.dangerSubtle },
  }),
);
