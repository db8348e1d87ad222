export { serverChat, type ChatServices } from "./backend";
export { createChat } from "./chat";
export { ChatPanel } from "./ChatPanel";
export { chatServices } from "./deviceServices";
export { ChatContext, useChat } from "./hooks";
export { TwitchGroup } from "./TwitchGroup";
