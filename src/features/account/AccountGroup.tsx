import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useAccountState } from "./hooks";
import { describeStanding } from "./trial";

const LOOKS = {
  invite: { icon: "person-add" },
  lapsed: { icon: "warning", iconColor: "warning" },
  unavailable: { icon: "cloud-offline", iconColor: "quiet" },
} as const;

export function AccountGroup() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { status, profile } = useAccountState((state) => state);
  const topic = status === "signedOut" ? "invite" : status;
  return (
    <Group title={t("account.title")}>
      {profile && (
        <Row
          icon="person"
          label={t("account.title")}
          title={profile.email}
          detail={describeStanding(profile)(t)}
          onPress={() => routes.navigate("Account")}
        />
      )}
      {topic !== "signedIn" && (
        <Row
          {...LOOKS[topic]}
          title={t(`account.${topic}.title`)}
          detail={t(`account.${topic}.detail`)}
          onPress={topic === "unavailable" ? undefined : () => routes.navigate("SignIn")}
        />
      )}
    </Group>
  );
}
