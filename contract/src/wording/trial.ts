import { TRIAL_DAYS, type Account } from "../account";

const DAY_MS = 24 * 60 * 60 * 1000;

/** A day that has begun counts. Only the server ends a trial, whatever the device's clock says. */
export function trialDaysLeft({ plan, trialEndsAt }: Account, now = Date.now()) {
  if (plan !== "trial") return 0;
  const days = Math.ceil((Date.parse(trialEndsAt) - now) / DAY_MS);
  return Math.min(Math.max(days, 1), TRIAL_DAYS);
}
