import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconType } from "react-icons";
import { Mark } from "./Mark";
import { IconWell } from "./Row";
import css from "./surfaces.module.css";

interface PlaceholderProps {
  as?: "h1" | "h2";
  icon: IconType;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function Placeholder({ as: Heading = "h2", icon, title, detail, children }: PlaceholderProps) {
  return (
    <div className={css.placeholder}>
      <IconWell icon={icon} />
      <Heading>{title}</Heading>
      <p className="quiet">{detail}</p>
      {children}
    </div>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <div role="status" className={css.loading}>
      <Mark width={64} />
      <span className="unseen">{t("common.loading")}</span>
    </div>
  );
}
