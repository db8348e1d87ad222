import type { ChatFrame } from "@scenelamp/contract/chat";
import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { NO_CHAT, reduceChat, withHold, type ChatState } from "./state";

const SHOW_EVERY_MS = 300;

/** Shows a frame in a quiet chat at once, and a raid in a few batches a second. */
export function createFeed() {
  const store = createStore(() => NO_CHAT);
  let latest = NO_CHAT;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function show() {
    clearTimeout(pause);
    pause = latest === store.getState() ? undefined : setTimeout(show, SHOW_EVERY_MS);
    store.setState(latest, true);
  }

  return {
    store: store as Readable<ChatState>,
    receive(frame: ChatFrame) {
      latest = reduceChat(latest, frame);
      if (pause === undefined || frame.type === "chatHistory") show();
    },
    setHeld(isHeld: boolean) {
      if (isHeld === (latest.held !== null)) return;
      latest = withHold(latest, isHeld);
      show();
    },
    clear() {
      latest = NO_CHAT;
      show();
    },
  };
}
