import { useTranslation } from "react-i18next";
import { useRoutes } from "../app/navigation/routes";
import { Page } from "../components/Page";
import { Placeholder } from "../components/Placeholder";
import { SignInForm, useAccountState } from "../features/account";

export function SignInScreen() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const isUnavailable = useAccountState(({ status }) => status === "unavailable");
  return (
    <Page fixed={isUnavailable}>
      {isUnavailable ? (
        <Placeholder
          icon="cloud-offline"
          title={t("account.unavailable.title")}
          detail={t("account.unavailable.detail")}
          action={{ label: t("connections.title"), onPress: () => routes.replace("Connect") }}
        />
      ) : (
        <SignInForm onSignedIn={() => routes.goBack()} />
      )}
    </Page>
  );
}
