import type { ChatFrame } from "@scenelamp/contract/chat";
import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { NO_CHAT, reduceChat, withHold, type ChatState } from "./state";

const PAUSE_MS = 250;
/** A batch this large redraws most of the list, and nobody can read it four times a second. */
const FLOOD = { frames: 10, pauseMs: 600 };

/** Shows a frame in a quiet chat at once, and a busy chat in batches. */
export function createFeed() {
  const store = createStore(() => NO_CHAT);
  let latest = NO_CHAT;
  let batched = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function show() {
    clearTimeout(pause);
    const pauseMs = batched >= FLOOD.frames ? FLOOD.pauseMs : PAUSE_MS;
    pause = batched > 0 ? setTimeout(show, pauseMs) : undefined;
    batched = 0;
    store.setState(latest, true);
  }

  return {
    store: store as Readable<ChatState>,
    receive(frame: ChatFrame) {
      latest = reduceChat(latest, frame);
      batched++;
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
