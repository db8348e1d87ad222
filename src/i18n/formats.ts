import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isToday } from "date-fns/isToday";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

type Moment = Date | number | string;

// Hermes builds a new formatter in native code for every `toLocaleString`.
const numberFormats: Record<string, Intl.NumberFormat> = {};

function numberFormat(language: string, decimals: number) {
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  return (numberFormats[`${language} ${decimals}`] ??= new Intl.NumberFormat(language, digits));
}

/** Numbers and times as the chosen language writes them. */
export function useFormats() {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const locale = language === "de" ? de : enUS;
    return {
      number: (value: number, decimals = 0) => numberFormat(language, decimals).format(value),
      date: (moment: Moment) => format(moment, "PPP", { locale }),
      /** The time alone for today, with the date for any other day. */
      stamp: (moment: Moment) => format(moment, isToday(moment) ? "p" : "Pp", { locale }),
      ago: (moment: Moment, now: Moment) => formatDistanceStrict(moment, now, { locale, addSuffix: true }),
    };
  }, [language]);
}
