import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { SweepState } from "../shared/lan/sweeper";
import { Notice } from "./Notice";

/** Why a sweep could not search at all, and the way out. Nothing when it could. */
export function LanTrouble({ status }: Pick<SweepState<unknown>, "status">) {
  const { t } = useTranslation();
  if (status !== "blocked" && status !== "noNetwork") return null;
  const openSettings = { label: t("connections.lan.openSettings"), onPress: () => Linking.openSettings() };
  return (
    <Notice
      tone="warning"
      icon={status === "blocked" ? "lock-closed" : "wifi"}
      title={t(`connections.lan.${status}.title`)}
      detail={t(`connections.lan.${status}.detail`)}
      action={status === "blocked" ? openSettings : undefined}
    />
  );
}
