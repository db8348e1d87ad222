import {
  isRemovedBy,
  type BadgeArt,
  type ChatErrorFrame,
  type ChatFrame,
  type ChatMessage,
  type ChatStatus,
  type Removal,
  type StreamEvent,
} from "@scenelamp/contract/chat";
import type { FastifyBaseLogger } from "fastify";
import type { EventLog } from "./eventLog";
import type { ChannelListener, ChatSource, Stop } from "./source";

/** Fills a screen, and even as walls of emotes stays far below what a client may have unsent. */
const REPLAYED_MESSAGES = 60;
const REPLAYED_REMOVALS = 200;

const TROUBLES = {
  interrupted: "The connection to Twitch is down. The server keeps trying.",
  unknownChannel: "Twitch has no chat for this channel.",
};

interface ChannelNeeds {
  source: ChatSource;
  log: FastifyBaseLogger;
  events: EventLog;
  tell(frame: ChatFrame | ChatErrorFrame): void;
  onChange(): void;
}

/** One channel's chat as it comes in, with enough of its past for a device that joins or returns. */
export function createChannel(name: string, { source, log, events, tell, onChange }: ChannelNeeds) {
  let feed: ChatStatus["feed"] = "joining";
  let id: string | undefined;
  let messages: ChatMessage[] = [];
  let removals: Removal[] = [];
  let badges: BadgeArt | undefined;
  let stopReading: Stop | undefined;

  async function loadBadges(channelId: string) {
    badges = await source.app?.badges(channelId);
    if (badges && stopReading) tell({ type: "chatBadges", badges });
  }

  function addEvent(event: StreamEvent) {
    if (events.add(event)) tell({ type: "event", event });
  }

  const listener: ChannelListener = {
    joined(channelId) {
      [id, feed] = [channelId, "live"];
      onChange();
      if (!badges)
        loadBadges(channelId).catch((err: unknown) => log.warn({ err }, "Chat goes without badge art"));
    },
    lost(why) {
      if (feed !== why) tell({ type: "error", code: why, message: TROUBLES[why] });
      feed = why;
      onChange();
    },
    message(message) {
      if (messages.some((known) => known.id === message.id)) return;
      messages = [...messages, message].slice(-REPLAYED_MESSAGES);
      tell({ type: "chat", ...message });
    },
    removal(removal) {
      messages = messages.filter((message) => !isRemovedBy(removal, message));
      removals = [...removals, removal].slice(-REPLAYED_REMOVALS);
      tell({ type: "chatRemoved", ...removal });
    },
    event: addEvent,
  };

  return {
    name,
    id: () => id,
    feed: () => feed,
    addEvent,
    saveEvents: events.save,
    past: (): ChatFrame[] => [
      ...(badges ? [{ type: "chatBadges", badges } as const] : []),
      { type: "chatHistory", messages, removals, events: events.recent() },
    ],
    start: () => void (stopReading = source.read(name, listener)),
    stop() {
      stopReading?.();
      stopReading = undefined;
    },
  };
}

export type Channel = ReturnType<typeof createChannel>;
