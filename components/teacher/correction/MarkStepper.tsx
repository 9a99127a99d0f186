import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import FieldError from "@/components/common/FieldError";
import IconButton from "@/components/common/IconButton";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES } from "@/constants/typography";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import { formatMark, MAX_MARK, parseMark } from "@/utils/marks";

const MARK_STEP = 0.5;

type MarkStepperProps = {
  text: string;
  hasError: boolean;
  onChange: (text: string) => void;
  ref: Ref<TextInput>;
};

export default function MarkStepper({
  text,
  hasError,
  onChange,
  ref,
}: MarkStepperProps): ReactNode {
  const { t } = useTranslation("correction");
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { language } = useLocale();

  function stepMark(step: number): void {
    const mark = parseMark(text);
    const nextMark = mark === undefined ? MAX_MARK / 2 : mark + step;
    onChange(formatMark(Math.max(0, Math.min(nextMark, MAX_MARK)), language));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="headline" style={styles.label}>
          {t("mark.label")}
        </AppText>
        <IconButton
          icon="remove"
          variant="outline"
          label={t("mark.decrease")}
          onPress={() => stepMark(-MARK_STEP)}
        />
        <TextInput
          ref={ref}
          aria-label={t("mark.label")}
          inputMode="decimal"
          keyboardAppearance={isDark ? "dark" : "light"}
          selectTextOnFocus
          maxLength={5}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          cursorColor={colors.primary}
          value={text}
          onChangeText={onChange}
          style={[styles.input, hasError && styles.invalid]}
        />
        <AppText variant="headline" color="textMuted" isCompact>{`/ ${MAX_MARK}`}</AppText>
        <IconButton
          icon="add"
          variant="outline"
          label={t("mark.increase")}
          onPress={() => stepMark(MARK_STEP)}
        />
      </View>
      {hasError && <FieldError message={t("mark.invalid")} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    card: { paddingVertical: SPACING.sm },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
    label: { flex: 1 },
    input: {
      width: 68,
      minHeight: MIN_TARGET_SIZE,
      padding: 0,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADII.control,
      fontFamily: FONT_FAMILIES.serifSemibold,
      fontSize: 22,
      textAlign: "center",
      color: colors.textPrimary,
    },
    invalid: { borderColor: colors.danger },
  }),
);
