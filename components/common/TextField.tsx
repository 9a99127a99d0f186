import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import { createStyleHook, useTheme } from "@/context/ThemeContext";

import AppText from "./AppText";
import FieldError from "./FieldError";
import Icon, { type IconName } from "./Icon";
import IconButton from "./IconButton";

export type TextFieldProps = Omit<TextInputProps, "style" | "secureTextEntry"> & {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  icon,
  hint,
  error,
  isPassword,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} size={18} color={isFocused ? "primary" : "textMuted"} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? "dark" : "light"}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "hidePassword" : "showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingRight: SPACING.md,
      fontFamily: FONT_FAMILIES.sans,
      fontSize: 15,
      color: colors.textPrimary,
      // The box shows the focus.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: { minHeight: 84, paddingVertical: 10, textAlignVertical: "top" },
  }),
);
