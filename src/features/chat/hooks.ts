import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { featureContext } from "../../shared/featureContext";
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
