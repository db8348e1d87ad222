import type { SyncState } from "@scenelamp/contract/client";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { useAccountState } from "../account";
import { useReadOnly, useSyncState } from "./hooks";

const LOOKS = {
  synced: { icon: "cloud-done", color: "healthy" },
  syncing: { icon: "cloud-upload", color: "accent" },
  offline: { icon: "cloud-offline", color: "warning" },
  readOnly: { icon: "lock-closed", color: "warning" },
  signedOut: { icon: "warning", color: "warning" },
  refused: { icon: "warning", color: "warning" },
} as const;

function topicOf({ phase, refused }: SyncState, isReadOnly: boolean): keyof typeof LOOKS {
  if (phase === "off") return "signedOut";
  if (isReadOnly) return "readOnly";
  return phase !== "offline" && refused.size > 0 ? "refused" : phase;
}

/** How sync stands, in words. Null without an account. */
export function useSyncReport() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const hasAccount = useAccountState(({ profile }) => profile !== null);
  const state = useSyncState((all) => all);
  const topic = topicOf(state, useReadOnly());
  if (!hasAccount) return null;

  const isTrouble = LOOKS[topic].color === "warning";
  const detail = t(`settings.sync.${topic}.detail`);
  const isWaiting = isTrouble && topic !== "refused" && state.unsent > 0;
  return {
    ...LOOKS[topic],
    isTrouble,
    title: t(`settings.sync.${topic}.title`, { count: state.refused.size }),
    detail: isWaiting ? `${detail} ${t("settings.sync.waiting", { count: state.unsent })}` : detail,
    signIn:
      topic === "signedOut"
        ? { label: t("account.lapsed.title"), onPress: () => routes.navigate("SignIn") }
        : undefined,
  };
}
