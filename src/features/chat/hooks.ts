import { useIsFocused } from "@react-navigation/native";
import { postingObstacle } from "@scenelamp/contract/chat";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
import { useSignedIn } from "../account";
import type { Chat } from "./chat";
import type { ChatState } from "./state";

export const [ChatContext, useChat] = featureContext<Chat>("chat");

export const useChatState = <Part>(select: (state: ChatState) => Part) => useStore(useChat().store, select);

export const useSocketStatus = () => useStore(useChat().socket, ({ status }) => status);

const ignoreChanges = () => () => {};

/** The whole state, but with no renders while another tab hides the chat. */
export function useVisibleChat() {
  const { subscribe, getState } = useChat().store;
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, getState);
}

/** Why nothing can be posted just now, as a sentence for the user, or null if it can. */
export function usePostingObstacle(): string | null {
  const { t } = useTranslation();
  const isSignedIn = useSignedIn();
  const isOpen = useSocketStatus() === "open";
  const onServer = useChatState(({ status }) => (status ? postingObstacle(status) : "offline"));
  const obstacle = isSignedIn ? (isOpen ? onServer : "offline") : "signedOut";
  return obstacle && t(`chat.obstacles.${obstacle}`);
}
