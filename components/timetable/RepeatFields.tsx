import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import SegmentedControl from "@/components/common/SegmentedControl";
import { countWeeks, MAX_WEEK_COUNT, type SessionFormValues } from "@/utils/sessionForm";

import ScheduleField from "./ScheduleField";

const FREQUENCIES = ["once", "weekly"] as const;

type RepeatFieldsProps = { control: Control<SessionFormValues> };

export default function RepeatFields({ control }: RepeatFieldsProps): ReactNode {
  const { t } = useTranslation("timetable");
  const [frequency, day, lastDay, time] = useWatch({
    control,
    name: ["frequency", "day", "lastDay", "startTime"],
  });
  const weekCount = countWeeks(day, lastDay);
  const options = FREQUENCIES.map((value) => ({ value, label: t(`form.${value}`) }));
  return (
    <>
      <Controller
        control={control}
        name="frequency"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label={t("form.repeat")}
            options={options}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {frequency === "weekly" && (
        <ScheduleField
          control={control}
          name="lastDay"
          label={t("form.until")}
          validate={(value, values) =>
            isValidWeekCount(countWeeks(values.day, value)) || t("form.untilOutOfRange")
          }
        />
      )}
      {frequency === "weekly" && isValidWeekCount(weekCount) && (
        <AppText variant="footnote" color="textMuted">
          {t("form.sessionCount", { count: weekCount, time })}
        </AppText>
      )}
    </>
  );
}

function isValidWeekCount(weekCount: number): boolean {
  return weekCount > 1 && weekCount <= MAX_WEEK_COUNT;
}
