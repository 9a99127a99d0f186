import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { useTranslation } from "react-i18next";

import { DAYS_PER_WEEK } from "@/utils/schoolTime";

import { useLocale } from "./useLocale";

/** Returns a function that names a past day: "Today", "Yesterday", "Saturday" or "5 March". */
export function useDayLabel(): (date: Date | string) => string {
  const { t } = useTranslation();
  const { dateLocale: locale } = useLocale();
  return (date) => {
    const dayCount = differenceInCalendarDays(new Date(), date);
    if (dayCount <= 1) {
      return t(dayCount === 1 ? "yesterday" : "today");
    }
    const datePattern = isThisYear(date) ? "d MMMM" : "d MMM y";
    return format(date, dayCount < DAYS_PER_WEEK ? "EEEE" : datePattern, { locale });
  };
}
