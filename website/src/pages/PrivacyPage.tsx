import { useTranslation } from "react-i18next";
import { Page } from "../components/Page";
import { Group } from "../components/Row";
import { PublicFrame } from "../frame/PublicFrame";
import css from "./pages.module.css";

export function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <PublicFrame title={t("privacy.title")}>
      <Page title={t("privacy.title")} about={t("privacy.about")}>
        <Group title={t("privacy.storedTitle")}>
          <dl className={css.stored}>
            {Object.values(t("privacy.stored", { returnObjects: true })).map(({ name, what, kept }) => (
              <div key={name}>
                <dt>{name}</dt>
                <dd>
                  <p>{what}</p>
                  <p className="caption">{kept}</p>
                </dd>
              </div>
            ))}
          </dl>
        </Group>
        {Object.values(t("privacy.topics", { returnObjects: true })).map(({ title, text }) => (
          <section key={title} className={css.topic}>
            <h2>{title}</h2>
            <p className="quiet">{text}</p>
          </section>
        ))}
      </Page>
    </PublicFrame>
  );
}
