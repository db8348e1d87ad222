import type { NativeStackHeaderBackProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { space } from "../theme";
import { useRoutes } from "./routes";

/** Devices draw their own back button. The navigator's one for browsers is too small for a thumb. */
export function BrowserBackButton({ canGoBack }: NativeStackHeaderBackProps) {
  const { t } = useTranslation();
  const routes = useRoutes();
  if (!canGoBack) return null;
  return (
    <IconButton
      icon="arrow-back"
      color="ink"
      label={t("common.goBack")}
      onPress={() => routes.goBack()}
      style={{ marginLeft: space.xs }}
    />
  );
}
