import { TRIAL_DAYS, type Account } from "@scenelamp/contract/account";
import { trialDaysLeft } from "@scenelamp/contract/wording";
import { intlFormat } from "date-fns/intlFormat";
import { useTranslation } from "react-i18next";
import { Group } from "../components/Row";
import css from "./account.module.css";

export function PlanCard({ profile }: { profile: Account }) {
  const { t, i18n } = useTranslation();
  const { plan } = profile;
  const count = trialDaysLeft(profile);
  const date = intlFormat(profile.trialEndsAt, { dateStyle: "long" }, { locale: i18n.language });
  return (
    <Group>
      <div className={css.plan}>
        <h2>{plan === "trial" ? t("account.daysLeft", { count }) : t(`account.standing.${plan}`)}</h2>
        {plan !== "active" && (
          <div aria-hidden className={css.days}>
            {Array.from({ length: TRIAL_DAYS }, (_, day) => (
              <span key={day} data-left={day < count} />
            ))}
          </div>
        )}
        <p className="caption">{t(`account.outlook.${plan}`, { date })}</p>
      </div>
    </Group>
  );
}
