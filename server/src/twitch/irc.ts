import { ChatClient, type ClearChat } from "@twurple/chat";
import type { ChannelListener, Stop } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import { SILENT } from "./calls";
import { eventOf, messageOf, timeOf, type IrcLine } from "./ircMessages";

const JOIN_AGAIN_MS = 30_000;

/** Reads a channel as an anonymous viewer, which gives everything but follows. */
export function readChannel(addresses: TwitchAddresses, channel: string, listener: ChannelListener): Stop {
  const client = new ChatClient({ ...addresses.irc, channels: [channel], ...SILENT });
  let joinTimer: NodeJS.Timeout | undefined;

  function say(line: IrcLine, text?: string) {
    if (text) listener.message(messageOf(line, text, addresses.emotes));
  }

  client.onMessage((_channel, _login, text, line) => {
    say(line, text);
    // In a shared chat, bits can be meant for one of the other channels.
    const isOurs = (line.sourceChannelId ?? line.channelId) === line.channelId;
    if (line.isCheer && isOurs) listener.event(eventOf(line, "bits", line.bits));
  });
  client.onAction((_channel, _login, text, line) => say(line, text));
  client.onAnnouncement((_channel, _login, _info, line) => say(line, line.text));
  client.onViewerMilestone((_channel, _login, _info, line) => say(line, line.text));

  for (const onSub of [client.onSub, client.onResub])
    onSub((_channel, _login, { months }, line) => {
      listener.event(eventOf(line, "sub", months));
      say(line, line.text);
    });
  const gift = (line: IrcLine, count: number) =>
    listener.event({ ...eventOf(line, "sub", count), gift: true });
  client.onCommunitySub((_channel, _login, { count }, line) => gift(line, count));
  client.onSubGift((_channel, _login, _info, line) => {
    // A gift to the community is followed by one such line for each recipient.
    if (!line.tags.get("msg-param-community-gift-id")) gift(line, 1);
  });
  client.onRaid((_channel, _login, { viewerCount }, line) =>
    listener.event(eventOf(line, "raid", viewerCount)),
  );

  const clear = (line: ClearChat) => listener.removal({ login: line.user, at: timeOf(line) });
  client.onBan((_channel, _login, line) => clear(line));
  client.onTimeout((_channel, _login, _seconds, line) => clear(line));
  client.onChatClear((_channel, line) => clear(line));
  client.onMessageRemove((_channel, id, line) => listener.removal({ id, at: timeOf(line) }));

  client.irc.onNamedMessage("ROOMSTATE", ({ tags }) => {
    const channelId = tags.get("room-id");
    if (!channelId) return;
    clearTimeout(joinTimer);
    listener.joined(channelId);
  });
  // Twitch meets an unknown name with silence, which an outage looks like too: so keep trying.
  client.onJoinFailure(() => {
    if (!client.isConnected || client.currentChannels.length > 0) return;
    listener.lost("unknownChannel");
    clearTimeout(joinTimer);
    joinTimer = setTimeout(() => void client.join(channel).catch(() => {}), JOIN_AGAIN_MS);
  });
  client.onDisconnect(() => listener.lost("interrupted"));

  client.connect();
  return () => {
    clearTimeout(joinTimer);
    client.removeListener();
    client.quit();
  };
}
