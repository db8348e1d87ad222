import { useTranslation } from "react-i18next";
import { IoChevronForward, IoLogOut, IoShieldCheckmark, IoTrash } from "react-icons/io5";
import { useLocation } from "wouter";
import { useShowDialog } from "../components/Dialog";
import { Page } from "../components/Page";
import { Group, Row } from "../components/Row";
import { PreferenceChoices } from "../frame/PreferenceChoices";
import { PATHS } from "../paths";
import css from "./account.module.css";
import { FieldRow } from "./FieldRow";
import { useSignedIn } from "./hooks";
import { DeletionDialog, SignOutDialog } from "./LeaveDialogs";
import { PlanCard } from "./PlanCard";

export function AccountPage() {
  const { t } = useTranslation();
  const { profile } = useSignedIn();
  const [, navigate] = useLocation();
  const show = useShowDialog();
  return (
    <Page title={t("site.tabs.account")} about={profile.email}>
      <PlanCard profile={profile} />
      <Group title={t("account.chatAndRank")}>
        <FieldRow name="twitchChannel" />
        <FieldRow name="aoePlayerId" />
      </Group>
      <Group title={t("account.thisBrowser")}>
        <div className={css.inset}>
          <PreferenceChoices />
        </div>
      </Group>
      <Group title={t("account.yourData")}>
        <Row icon={IoShieldCheckmark} title={t("privacy.title")} onClick={() => navigate(PATHS.privacy)}>
          <IoChevronForward aria-hidden />
        </Row>
        <Row icon={IoLogOut} title={t("account.signOut.title")} onClick={() => show(<SignOutDialog />)} />
        <Row
          danger
          icon={IoTrash}
          title={t("account.deletion.title")}
          onClick={() => show(<DeletionDialog />)}
        />
      </Group>
      <p className="caption">{t("site.independent")}</p>
    </Page>
  );
}
