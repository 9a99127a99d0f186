import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { useLocale } from "./useLocale";

/** Returns a function that formats a `yyyy-MM-dd` day, by default as "Tuesday 10 March". */
export function useDayFormat(): (day: string, pattern?: string) => string {
  const { dateLocale: locale } = useLocale();
  return (day, pattern = "EEEE d MMMM") => {
    const text = format(parseISO(day), pattern, { locale });
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
}
