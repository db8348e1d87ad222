import { ChatClient, toUserName } from "@twurple/chat";
import type { ChannelListener, Stop } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import { SILENT } from "./calls";
import { relayChat, type News } from "./ircRelay";

/** Twitch allows a viewer 20 joins in 10 seconds, so this many are all back at once after a gap. */
export const CHANNELS_PER_CONNECTION = 20;
const JOIN_AGAIN_MS = 30_000;

interface Reading {
  listeners: Set<ChannelListener>;
  isJoined: boolean;
  /** The latest join or loss, for a listener that comes later. */
  standing?: News;
  joinTimer?: NodeJS.Timeout;
}

/** Reads channels as one anonymous viewer, which gives everything but follows. */
export function openIrcConnection(addresses: TwitchAddresses) {
  const readings = new Map<string, Reading>();
  const waitingJoins = new Set<Promise<void>>();
  const client = new ChatClient({ ...addresses.irc, channels: () => [...readings.keys()], ...SILENT });

  function join(channel: string) {
    // Whenever the client has registered, it joins `channels` by itself.
    if (!client.irc.isRegistered) return;
    const attempt = client.join(channel).catch(() => {});
    waitingJoins.add(attempt);
    void attempt.then(() => waitingJoins.delete(attempt));
  }

  const part = (channel: string) => client.irc.isRegistered && client.part(channel);

  function settle(reading: Reading, isJoined: boolean, standing: News) {
    clearTimeout(reading.joinTimer);
    Object.assign(reading, { isJoined, standing });
    reading.listeners.forEach(standing);
  }

  relayChat(client, addresses.emotes, (channel, news) => readings.get(channel)?.listeners.forEach(news));
  client.irc.onNamedMessage("ROOMSTATE", ({ tags, rawParamValues: [room = ""] }) => {
    const channelId = tags.get("room-id");
    const reading = readings.get(toUserName(room));
    // Its join was still waiting for its turn when the last listener left.
    if (!reading) part(room);
    else if (channelId) settle(reading, true, ({ joined }) => joined(channelId));
  });
  // Twitch meets an unknown name with silence, which an outage looks like too: so keep trying.
  client.onJoinFailure((channel) => {
    const reading = readings.get(channel);
    if (!client.isConnected || !reading || reading.isJoined) return;
    settle(reading, false, ({ lost }) => lost("unknownChannel"));
    reading.joinTimer = setTimeout(join, JOIN_AGAIN_MS, channel);
  });
  client.onDisconnect(() => {
    waitingJoins.clear();
    readings.forEach((reading) => settle(reading, false, ({ lost }) => lost("interrupted")));
  });
  client.connect();

  return {
    isUnused: () => readings.size === 0,
    // An account that keeps changing its channel must not make others queue behind its joins.
    hasRoom: () => Math.max(readings.size, waitingJoins.size) < CHANNELS_PER_CONNECTION,
    reads: (channel: string) => readings.has(channel),
    read(channel: string, listener: ChannelListener): Stop {
      const reading = readings.get(channel) ?? { listeners: new Set(), isJoined: false };
      if (!readings.has(channel)) join(channel);
      readings.set(channel, reading);
      reading.listeners.add(listener);
      reading.standing?.(listener);
      return () => {
        if (!reading.listeners.delete(listener) || reading.listeners.size > 0) return;
        clearTimeout(reading.joinTimer);
        readings.delete(channel);
        part(channel);
      };
    },
    close() {
      client.removeListener();
      client.quit();
    },
  };
}

export type IrcConnection = ReturnType<typeof openIrcConnection>;
