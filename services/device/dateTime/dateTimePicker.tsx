import NativePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { DateTimePicker, DateTimePickerProps } from "./types";

const IS_DIALOG = Platform.OS === "android";

function Picker({
  mode,
  value,
  timeZone,
  localeCode,
  isDark,
  accentColor,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const commonProps = {
    mode,
    value,
    timeZoneName: timeZone,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (IS_DIALOG) {
    return <NativePicker {...commonProps} is24Hour onDismiss={onDismiss} />;
  }
  return (
    <NativePicker
      {...commonProps}
      display={mode === "date" ? "inline" : "spinner"}
      locale={localeCode}
      themeVariant={isDark ? "dark" : "light"}
      accentColor={accentColor}
    />
  );
}

export const dateTimePicker: DateTimePicker = { isDialog: IS_DIALOG, Picker };
