import type { StreamEvent } from "@scenelamp/contract/chat";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";

const ICONS = {
  follow: "heart",
  sub: "star",
  resub: "star",
  gift: "gift",
  raid: "people",
  bits: "diamond",
} as const;

export function describeEvent({ type, user, amount, gift }: StreamEvent, t: TFunction) {
  const count = amount ?? 1;
  const isResub = type === "sub" && count > 1;
  const kind = gift ? "gift" : isResub ? "resub" : type;
  return {
    icon: ICONS[kind],
    name: user || t("chat.events.anonymous"),
    deed: t(`chat.events.${kind}`, { count }),
  };
}

export function ageOf(at: string, now: number, t: TFunction) {
  const [minutes, hours] = [differenceInMinutes(now, at), differenceInHours(now, at)];
  if (minutes < 1) return t("chat.age.now");
  if (hours < 1) return t("chat.age.minutes", { minutes });
  return hours < 24 ? t("chat.age.hours", { hours }) : t("chat.age.days", { days: Math.floor(hours / 24) });
}
