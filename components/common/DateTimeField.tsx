import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import { readSchoolClock } from "@/utils/schoolTime";

import AppText from "./AppText";
import BottomSheet from "./BottomSheet";
import Button from "./Button";
import Icon from "./Icon";
import Touchable from "./Touchable";

type DateTimeFieldProps = {
  /** The part of `value` that the field shows and changes; the other part is kept. */
  mode: "date" | "time";
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** An IANA name; by default the phone's time zone. */
  timeZone?: string;
  style?: StyleProp<ViewStyle>;
};

export default function DateTimeField({
  mode,
  label,
  value,
  onChange,
  timeZone,
  style,
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { dateLocale: locale } = useLocale();
  const { Picker, isDialog } = useDevice().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const datePattern = isThisYear(value) ? "EEEE d MMMM" : "EEE d MMM y";
  const { day, time } = readSchoolClock(value, timeZone);
  const text = mode === "date" ? format(parseISO(day), datePattern, { locale }) : time;
  const closePicker = (): void => setIsOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeValue(nextValue: Date): void {
    setIsOpen(!isDialog);
    onChange(nextValue);
  }

  const picker = (
    <Picker
      mode={mode}
      label={label}
      value={value}
      timeZone={timeZone}
      localeCode={locale.code}
      isDark={isDark}
      accentColor={colors.primary}
      onChange={changeValue}
      onDismiss={closePicker}
    />
  );
  return (
    <View style={style}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.box}>
        <Icon
          name={mode === "date" ? "calendar-outline" : "time-outline"}
          size={18}
          color="textMuted"
        />
        <AppText style={styles.text}>{text}</AppText>
      </Touchable>
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <BottomSheet isVisible title={label} onClose={closePicker}>
          <View style={styles.picker}>{picker}</View>
          <Button label={t("done")} onPress={closePicker} />
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      marginTop: 6,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    text: { flexShrink: 1, fontSize: 15 },
    picker: { alignItems: "center" },
  }),
);
