import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { type Control, useController, useWatch, type Validate } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import DateTimeField from "@/components/common/DateTimeField";
import FieldError from "@/components/common/FieldError";
import { toDayText, toTimeText } from "@/utils/schoolTime";
import type { SessionFormValues } from "@/utils/sessionForm";

type ScheduleFieldProps = {
  control: Control<SessionFormValues>;
  name: "day" | "lastDay" | "startTime" | "endTime";
  label: string;
  validate?: Validate<string, SessionFormValues>;
};

/** A day or time of the school's clock. The picker's `Date` only carries its digits. */
export default function ScheduleField({
  control,
  name,
  label,
  validate,
}: ScheduleFieldProps): ReactNode {
  const day = useWatch({ control, name: "day" });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate, deps: ["endTime", "lastDay"] } });
  const isTime = name === "startTime" || name === "endTime";
  return (
    <View style={[styles.field, isTime && styles.halfWidth]}>
      <DateTimeField
        mode={isTime ? "time" : "date"}
        label={label}
        value={parseISO(isTime ? `${day}T${value}` : value)}
        onChange={(date) => onChange(isTime ? toTimeText(date) : toDayText(date))}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, halfWidth: { flex: 1 } });
