import type { Account as Profile } from "@scenelamp/contract/account";
import { trialDaysLeft } from "@scenelamp/contract/wording";
import type { Phrase } from "../../i18n/translator";

export function describeStanding(profile: Profile): Phrase {
  const { plan } = profile;
  if (plan === "trial") return (t) => t("account.daysLeft", { count: trialDaysLeft(profile) });
  return (t) => t(`account.standing.${plan}`);
}
