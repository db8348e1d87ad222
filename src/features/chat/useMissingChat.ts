import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import type { IconName } from "../../components/Icon";
import type { Action, Placeholder } from "../../components/Placeholder";
import type { chat as words } from "../../i18n/en/chat";
import { useAccountState } from "../account";
import { useReadOnly, useSettingsValue } from "../settings";
import { useChatState, useSocketStatus } from "./hooks";

type Missing = ComponentProps<typeof Placeholder>;

/** What to show in place of the chat, or null if there is a chat to show. */
export function useMissingChat(editChannel: () => void): Missing | null {
  const { t } = useTranslation();
  const routes = useRoutes();
  const account = useAccountState((state) => state.status);
  const socket = useSocketStatus();
  const status = useChatState((state) => state.status);
  const hasMessages = useChatState((state) => state.messages.length > 0);
  const channel = useSettingsValue((settings) => settings.twitchChannel);
  const isReadOnly = useReadOnly();

  const explain = (why: keyof typeof words.missing, icon: IconName, action?: Action): Missing => ({
    icon,
    title: t(`chat.missing.${why}.title`),
    detail: t(`chat.missing.${why}.detail`, { channel: status?.channel }),
    action,
  });
  const signIn = { label: t("chat.signIn"), onPress: () => routes.navigate("SignIn") };
  const setChannel = isReadOnly ? undefined : { label: t("chat.setChannel"), onPress: editChannel };

  if (account === "unavailable") return explain("noServer", "chatbubbles-outline");
  if (account !== "signedIn") return explain(account, "person-circle-outline", signIn);
  if (status?.feed === "unknownChannel" && !hasMessages)
    return explain("unknownChannel", "search", setChannel);
  // The server's channel counts. It differs from the device's only until an edit has been synced.
  if (status?.channel) return null;
  if (status && isReadOnly) return explain("readOnly", "lock-closed-outline");
  if (!channel) return explain("noChannel", "chatbubbles-outline", setChannel);
  return socket === "reconnecting"
    ? explain("offline", "cloud-offline-outline")
    : { title: t("chat.joining") };
}
