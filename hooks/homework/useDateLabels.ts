import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

import { useLocale } from "../useLocale";

interface DateLabels {
  /** "6 March". */
  formatDay: (date: string) => string;
  /** "Friday 6 March, 18:00". */
  formatDayAndTime: (date: string) => string;
}

export function useDateLabels(): DateLabels {
  const { dateLocale: locale } = useLocale();
  const getDayPattern = (date: string): string => (isThisYear(date) ? "d MMMM" : "d MMM y");
  return {
    formatDay: (date) => format(date, getDayPattern(date), { locale }),
    formatDayAndTime: (date) => format(date, `EEEE ${getDayPattern(date)}, HH:mm`, { locale }),
  };
}
