import { chatFrameSchema } from "@scenelamp/contract/chat";
import { createStore } from "zustand/vanilla";
import type { ChatNeeds, ChatServices } from "./backend";
import { createFeed } from "./feed";
import { createPosting } from "./posting";

export function createChat(needs: ChatNeeds & ChatServices) {
  const { account, toasts, onDispose } = needs;
  const backend = needs.chatBackend(needs);
  const feed = createFeed();
  /** Outlives the field, which goes when the layout changes. */
  const draft = createStore(() => "");
  const isLinking = createStore(() => false);

  onDispose(backend.socket.on(chatFrameSchema, feed.receive));
  onDispose(
    account.store.subscribe((now, before) => {
      if (now.profile?.id === before.profile?.id || !before.profile) return;
      feed.clear();
      draft.setState("");
    }),
  );

  async function changeLink(change: () => Promise<unknown>, failure: "connectFailed" | "disconnectFailed") {
    if (isLinking.getState()) return;
    isLinking.setState(true);
    await change().catch(() => toasts.show({ tone: "error", text: (t) => t(`chat.twitch.${failure}`) }));
    isLinking.setState(false);
  }

  async function connect() {
    const login = await backend.connectTwitch();
    if (login) toasts.show({ tone: "success", text: (t) => t("chat.twitch.connectedAs", { login }) });
  }

  return {
    store: feed.store,
    setHeld: feed.setHeld,
    socket: backend.socket.store,
    draft,
    ...createPosting(needs, backend.socket),
    isLinking,
    connectTwitch: () => changeLink(connect, "connectFailed"),
    disconnectTwitch: () => changeLink(backend.disconnectTwitch, "disconnectFailed"),
  };
}

export type Chat = ReturnType<typeof createChat>;
