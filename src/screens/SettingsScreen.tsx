import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { Group } from "../components/Group";
import { Label } from "../components/Label";
import { Page } from "../components/Page";
import { Row } from "../components/Row";
import { AccountGroup } from "../features/account";
import { TwitchGroup } from "../features/chat";
import { CompanionGroup } from "../features/companion";
import { ConnectionsGroup } from "../features/connections";
import { LightsGroup } from "../features/lights";
import { PreferenceGroups } from "../features/preferences";
import { RankGroup } from "../features/rank";
import { ListsGroup } from "../features/settings";
import { ShowBar } from "./parts/ShowBar";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Page edges={["top", "left", "right"]}>
        <Label role="heading" size="display">
          {t("common.tabs.Settings")}
        </Label>
        <AccountGroup />
        <ConnectionsGroup />
        <TwitchGroup />
        <ListsGroup />
        <CompanionGroup />
        <LightsGroup />
        <RankGroup />
        <PreferenceGroups />
        <Group title={t("welcome.about")} footer={t("welcome.independent")}>
          <Row
            icon="information-circle"
            title={t("welcome.name")}
            detail={t("welcome.version", { version: Constants.expoConfig?.version })}
          />
        </Group>
      </Page>
      <ShowBar />
    </>
  );
}
