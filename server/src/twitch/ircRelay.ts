import type { Removal, StreamEvent } from "@scenelamp/contract/chat";
import type { ChatClient, ClearChat } from "@twurple/chat";
import type { ChannelListener } from "../chat/source";
import { eventOf, messageOf, timeOf, type IrcLine } from "./ircMessages";

export type News = (listener: ChannelListener) => void;

/** Passes on the messages, events and removals of every channel that the client reads. */
export function relayChat(
  client: ChatClient,
  emoteAddress: string,
  tell: (channel: string, news: News) => void,
) {
  // These are kept for long, and without a copy each of their texts would keep its whole line alive.
  const report = (channel: string, happened: StreamEvent) =>
    tell(channel, ({ event }) => event(structuredClone(happened)));
  const remove = (channel: string, which: Removal) =>
    tell(channel, ({ removal }) => removal(structuredClone(which)));

  function say(channel: string, line: IrcLine, text?: string) {
    if (text) tell(channel, ({ message }) => message(messageOf(line, text, emoteAddress)));
  }

  client.onMessage((channel, _login, text, line) => {
    say(channel, line, text);
    // In a shared chat, bits can be meant for one of the other channels.
    const isOurs = (line.sourceChannelId ?? line.channelId) === line.channelId;
    if (line.isCheer && isOurs) report(channel, eventOf(line, "bits", line.bits));
  });
  client.onAction((channel, _login, text, line) => say(channel, line, text));
  client.onAnnouncement((channel, _login, _info, line) => say(channel, line, line.text));
  client.onViewerMilestone((channel, _login, _info, line) => say(channel, line, line.text));

  for (const onSub of [client.onSub, client.onResub])
    onSub((channel, _login, { months }, line) => {
      report(channel, eventOf(line, "sub", months));
      say(channel, line, line.text);
    });
  const gift = (channel: string, line: IrcLine, count: number) =>
    report(channel, { ...eventOf(line, "sub", count), gift: true });
  client.onCommunitySub((channel, _login, { count }, line) => gift(channel, line, count));
  client.onSubGift((channel, _login, _info, line) => {
    // A gift to the community is followed by one such line for each recipient.
    if (!line.tags.get("msg-param-community-gift-id")) gift(channel, line, 1);
  });
  client.onRaid((channel, _login, { viewerCount }, line) =>
    report(channel, eventOf(line, "raid", viewerCount)),
  );

  const clear = (channel: string, line: ClearChat) => remove(channel, { login: line.user, at: timeOf(line) });
  client.onBan((channel, _login, line) => clear(channel, line));
  client.onTimeout((channel, _login, _seconds, line) => clear(channel, line));
  client.onChatClear(clear);
  client.onMessageRemove((channel, id, line) => remove(channel, { id, at: timeOf(line) }));
}
