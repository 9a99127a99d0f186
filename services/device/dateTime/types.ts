import type { ComponentType } from "react";

export interface DateTimePickerProps {
  readonly mode: "date" | "time";
  readonly label: string;
  readonly value: Date;
  /** An IANA name; by default the phone's time zone. */
  readonly timeZone: string | undefined;
  readonly localeCode: string;
  readonly isDark: boolean;
  readonly accentColor: string;
  readonly onChange: (value: Date) => void;
  readonly onDismiss: () => void;
}

export interface DateTimePicker {
  /** `Picker` opens a dialog when it mounts and reports one value, instead of drawing inline. */
  readonly isDialog: boolean;
  readonly Picker: ComponentType<DateTimePickerProps>;
}
