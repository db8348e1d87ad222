import { useTranslation } from "react-i18next";
import { IoVideocamOff } from "react-icons/io5";
import { ButtonLink } from "../components/Button";
import { Placeholder } from "../components/Placeholder";
import { PublicFrame } from "../frame/PublicFrame";
import { PATHS } from "../paths";

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <PublicFrame title={t("site.notFound.title")}>
      <Placeholder
        as="h1"
        icon={IoVideocamOff}
        title={t("site.notFound.title")}
        detail={t("site.notFound.detail")}
      >
        <ButtonLink href={PATHS.front}>{t("site.notFound.home")}</ButtonLink>
      </Placeholder>
    </PublicFrame>
  );
}
