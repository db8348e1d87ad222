import type {
  BadgeArt,
  ChatErrorFrame,
  ChatFrame,
  ChatStatus,
  Removal,
  StreamEvent,
} from "@scenelamp/contract/chat";
import type { FastifyBaseLogger } from "fastify";
import { createBacklog } from "./backlog";
import type { EventLog } from "./eventLog";
import type { ChannelListener, ChatSource, Stop } from "./source";

const REPLAYED_REMOVALS = 200;

const TROUBLES = {
  interrupted: "The connection to Twitch is down. The server keeps trying.",
  unknownChannel: "Twitch has no chat for this channel.",
};

const badgeFrame = (sets: BadgeArt[]): ChatFrame => ({
  type: "chatBadges",
  badges: Object.assign({}, ...sets) as BadgeArt,
});

interface ChannelNeeds {
  source: ChatSource;
  log: FastifyBaseLogger;
  events: EventLog;
  tell(frame: ChatFrame | ChatErrorFrame): void;
  onChange(): void;
}

/** One channel's chat as it comes in, with enough of its past for a device that joins or returns. */
export function createChannel(name: string, { source, log, events, tell, onChange }: ChannelNeeds) {
  const backlog = createBacklog();
  let feed: ChatStatus["feed"] = "joining";
  let id: string | undefined;
  let removals: Removal[] = [];
  let badges: BadgeArt[] | undefined;
  let stopReading: Stop | undefined;

  async function loadBadges(channelId: string) {
    badges = await source.app?.badges(channelId);
    if (badges && stopReading) tell(badgeFrame(badges));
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
      if (backlog.has(message.id)) return;
      backlog.add(message);
      tell({ type: "chat", ...message });
    },
    removal(removal) {
      backlog.remove(removal);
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
    hasUnsavedEvents: () => !events.isSaved(),
    past: (): ChatFrame[] => [
      ...(badges ? [badgeFrame(badges)] : []),
      { type: "chatHistory", messages: backlog.messages(), removals, events: events.recent() },
    ],
    start: () => void (stopReading = source.read(name, listener)),
    stop() {
      stopReading?.();
      stopReading = undefined;
    },
  };
}

export type Channel = ReturnType<typeof createChannel>;
