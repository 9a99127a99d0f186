import type { DateTimePicker, DateTimePickerProps } from "@/services/device/dateTime/types";
import { TZDate } from "@date-fns/tz";
import { format, isValid, parse } from "date-fns";
import type { ReactNode } from "react";

function Picker({ mode, label, value, timeZone, onChange }: DateTimePickerProps): ReactNode {
  const zonedValue = new TZDate(value, timeZone);
  const texts = { date: format(zonedValue, "yyyy-MM-dd"), time: format(zonedValue, "HH:mm") };

  function changeText(text: string): void {
    const nextTexts = { ...texts, [mode]: text };
    const nextValue = parse(`${nextTexts.date} ${nextTexts.time}`, "yyyy-MM-dd HH:mm", zonedValue);
    if (isValid(nextValue)) {
      onChange(new Date(nextValue.getTime()));
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={texts[mode]}
      onChange={(event) => changeText(event.target.value)}
      style={{ fontSize: 20, padding: 12 }}
    />
  );
}

/** The browser's own date and time inputs. */
export const browserDateTimePicker: DateTimePicker = { isDialog: false, Picker };
