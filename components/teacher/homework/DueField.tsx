import { isPast } from "date-fns/isPast";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import DateTimeField from "@/components/common/DateTimeField";
import { SPACING } from "@/constants/theme";
import type { AssignmentDraft } from "@/store/homework/teacherDrafts.slice";

type DueFieldProps = { control: Control<AssignmentDraft> };

export default function DueField({ control }: DueFieldProps): ReactNode {
  const { t } = useTranslation("homework");
  const { value, onChange } = useController({ control, name: "dueAt" }).field;
  const fieldProps = {
    value: new Date(value),
    onChange: (date: Date) => onChange(date.toISOString()),
  };
  const hasPassed = isPast(value);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <DateTimeField
          {...fieldProps}
          mode="date"
          label={t("assign.dueDate")}
          style={styles.date}
        />
        <DateTimeField {...fieldProps} mode="time" label={t("assign.dueTime")} />
      </View>
      <AppText variant="footnote" color={hasPassed ? "warning" : "textMuted"}>
        {t(hasPassed ? "assign.pastWarning" : "assign.dueHint")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row", gap: SPACING.sm },
  date: { flex: 1 },
});
