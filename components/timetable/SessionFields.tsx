import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import FormTextField from "@/components/common/FormTextField";
import OptionRow from "@/components/common/OptionRow";
import { SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import type { ClassSession } from "@/types/resources";
import type { SessionFormValues } from "@/utils/sessionForm";

import RepeatFields from "./RepeatFields";
import ScheduleField from "./ScheduleField";
import ScopePicker from "./ScopePicker";

const MAX_LENGTHS = { title: 120, location: 1000, note: 2000 };

type SessionFieldsProps = { control: Control<SessionFormValues>; editedSession?: ClassSession };

export default function SessionFields({ control, editedSession }: SessionFieldsProps): ReactNode {
  const { t } = useTranslation("timetable");
  const classOptions = useAccount().user.classes.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: (value) => value.trim() !== "" || t("form.titleRequired") }}
        label={t("form.title")}
        maxLength={MAX_LENGTHS.title}
      />
      <Controller
        control={control}
        name="classId"
        render={({ field: { value, onChange } }) => (
          <Card isFlush>
            <OptionRow
              title={t("form.class")}
              icon="people-outline"
              options={classOptions}
              value={value}
              onChange={onChange}
            />
          </Card>
        )}
      />
      <ScheduleField control={control} name="day" label={t("form.date")} />
      <View style={styles.times}>
        <ScheduleField control={control} name="startTime" label={t("form.start")} />
        <ScheduleField
          control={control}
          name="endTime"
          label={t("form.end")}
          validate={(endTime, { startTime }) => endTime > startTime || t("form.endBeforeStart")}
        />
      </View>
      {!editedSession && <RepeatFields control={control} />}
      <FormTextField
        control={control}
        name="location"
        rules={{ validate: (value) => value.trim() !== "" || t("form.locationRequired") }}
        label={t("form.location")}
        maxLength={MAX_LENGTHS.location}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("form.note")}
        maxLength={MAX_LENGTHS.note}
        multiline
      />
      {editedSession?.isWeekly && (
        <>
          <AppText variant="label" color="textSecondary">
            {t("form.scope")}
          </AppText>
          <Controller
            control={control}
            name="scope"
            render={({ field: { value, onChange } }) => (
              <ScopePicker value={value} onChange={onChange} />
            )}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ times: { flexDirection: "row", gap: SPACING.sm } });
