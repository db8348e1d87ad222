import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useAccountState } from "../account";
import { useSettingsValue } from "./hooks";
import { LayoutSheet } from "./LayoutSheet";
import { EDITED_LISTS, LIST_ICONS } from "./lists";
import { useSyncReport } from "./syncReport";

const SCREENS = { quickMessages: "QuickMessages", links: "Links", sounds: "Sounds" } as const;

function useFooter() {
  const { t } = useTranslation();
  const report = useSyncReport();
  if (useAccountState(({ status }) => status === "signedOut")) return t("settings.deviceOnly");
  return report?.isTrouble ? `${report.title}. ${report.detail}` : undefined;
}

export function ListsGroup() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const settings = useSettingsValue((all) => all);
  const [isLayoutOpen, setLayoutOpen] = useState(false);
  return (
    <>
      <Group title={t("settings.lists")} footer={useFooter()}>
        {EDITED_LISTS.map((list) => {
          const count = settings[list].length;
          return (
            <Row
              key={list}
              icon={LIST_ICONS[list]}
              title={t(`settings.${list}.title`)}
              detail={count > 0 ? t(`settings.${list}.count`, { count }) : t("settings.none")}
              onPress={() => routes.navigate(SCREENS[list])}
            />
          );
        })}
        <Row
          icon="grid"
          title={t("settings.layout.title")}
          detail={t(`settings.layout.summary.${settings.sceneColumn}`, { columns: settings.columns })}
          onPress={() => setLayoutOpen(true)}
        />
      </Group>
      {isLayoutOpen && <LayoutSheet onClose={() => setLayoutOpen(false)} />}
    </>
  );
}
