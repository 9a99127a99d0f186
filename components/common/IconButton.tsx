import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "tonal" | "outline";
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={variant === "tonal" ? "primary" : "textPrimary"} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    button: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
    },
    plain: {},
    tonal: { backgroundColor: colors.primarySubtle },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderControl },
  }),
);
