import { TRIAL_DAYS, type Account as Profile } from "@scenelamp/contract/account";
import { millisecondsInDay } from "date-fns/constants";
import type { Phrase } from "../../i18n/translator";

/** A day that has begun counts. Only the server ends a trial, whatever the device's clock says. */
export function trialDaysLeft({ plan, trialEndsAt }: Profile, now = Date.now()) {
  if (plan !== "trial") return 0;
  const days = Math.ceil((Date.parse(trialEndsAt) - now) / millisecondsInDay);
  return Math.min(Math.max(days, 1), TRIAL_DAYS);
}

export function describeStanding(profile: Profile): Phrase {
  const { plan } = profile;
  if (plan === "trial") return (t) => t("account.daysLeft", { count: trialDaysLeft(profile) });
  return (t) => t(`account.standing.${plan}`);
}
