import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { Mark } from "../components/Mark";
import { PATHS } from "../paths";
import css from "./frame.module.css";

export function Brand() {
  const { t } = useTranslation();
  return (
    <Link href={PATHS.front} className={css.brand} aria-label={t("site.name")}>
      <Mark width={36} />
      <span>{t("site.name")}</span>
    </Link>
  );
}
