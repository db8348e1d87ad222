import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { looksSignedIn } from "../account/signedInAs";
import { ButtonLink } from "../components/Button";
import { useTitle } from "../components/Page";
import { PATHS } from "../paths";
import { Brand } from "./Brand";
import css from "./frame.module.css";
import { PreferenceChoices } from "./PreferenceChoices";

interface PublicFrameProps {
  title: string;
  /** Links to the page's own sections. */
  sections?: ReactNode;
  /** Takes the place of the way in. */
  action?: ReactNode;
  children: ReactNode;
}

function WayIn() {
  const { t } = useTranslation();
  return looksSignedIn() ? (
    <ButtonLink href={PATHS.deck}>{t("site.yourDeck")}</ButtonLink>
  ) : (
    <ButtonLink look="quiet" href={PATHS.signIn}>
      {t("signIn.signIn.action")}
    </ButtonLink>
  );
}

export function PublicFrame({ title, sections, action = <WayIn />, children }: PublicFrameProps) {
  const { t } = useTranslation();
  useTitle(title);
  return (
    <>
      <header className={css.publicHeader}>
        <Brand />
        {sections && <nav aria-label={t("site.sections")}>{sections}</nav>}
        {action}
      </header>
      <main className={css.publicMain}>{children}</main>
      <footer className={css.footer}>
        <div>
          <Brand />
          <p className="caption">{t("site.independent")}</p>
          <Link href={PATHS.privacy} className={css.footerLink}>
            {t("privacy.title")}
          </Link>
        </div>
        <PreferenceChoices />
      </footer>
    </>
  );
}
