import { useTranslation } from "react-i18next";
import { ButtonLink } from "../components/Button";
import { PATHS } from "../paths";
import css from "./Hero.module.css";
import { PhoneShot, TabletShot } from "./Shots";

export function Hero() {
  const { t } = useTranslation();
  return (
    <section className={css.hero}>
      <p className={css.tally}>{t("front.needs")}</p>
      <h1>
        {t("front.headline")} <span>{t("front.headlineEnd")}</span>
      </h1>
      <p className={css.pitch}>{t("front.pitch")}</p>
      <div className={css.actions}>
        <ButtonLink large href={PATHS.create}>
          {t("front.create")}
        </ButtonLink>
        <ButtonLink large look="quiet" href="#start">
          {t("front.start.name")}
        </ButtonLink>
      </div>
      <div className={css.devices}>
        <TabletShot />
        <PhoneShot />
      </div>
    </section>
  );
}
