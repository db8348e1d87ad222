import { featureContext } from "../../shared/featureContext";

export type ChatServices = object;
export const chatServices = (): ChatServices => ({});
export const createChat = (_needs: object) => ({});
export const [ChatContext] = featureContext<object>("chat");
export const ChatPanel = () => null;
export const TwitchGroup = () => null;
