import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isToday } from "date-fns/isToday";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

type Moment = Date | number | string;

/** Numbers and times as the chosen language writes them. */
export function useFormats() {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const locale = language === "de" ? de : enUS;
    return {
      number: (value: number, decimals = 0) =>
        value.toLocaleString(language, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
      date: (moment: Moment) => format(moment, "PPP", { locale }),
      /** The time alone for today, with the date for any other day. */
      stamp: (moment: Moment) => format(moment, isToday(moment) ? "p" : "Pp", { locale }),
      ago: (moment: Moment, now: Moment) => formatDistanceStrict(moment, now, { locale, addSuffix: true }),
    };
  }, [language]);
}
