import type { ChatMessage, StreamEvent } from "@scenelamp/contract/chat";
import type { ChatMessage as IrcMessage, UserNotice } from "@twurple/chat";

export type IrcLine = IrcMessage | UserNotice;

const ANONYMOUS_LOGINS = ["ananonymousgifter", "ananonymouscheerer"];

const nameOf = ({ userInfo }: IrcLine) => userInfo.displayName.trim() || userInfo.userName;

/** twurple's own `date` is invalid for a line without the tag, and writing it would throw. */
export const timeOf = ({ tags }: Pick<IrcLine, "tags">) =>
  new Date(Number(tags.get("tmi-sent-ts")) || Date.now()).toISOString();

export function messageOf(line: IrcLine, text: string, emoteAddress: string): ChatMessage {
  const { userName, color = "", badges } = line.userInfo;
  const emotes = [...line.emoteOffsets].flatMap(([id, ranges]) =>
    ranges.map((range) => {
      const [start = 0, end = 0] = range.split("-").map(Number);
      return { id, start, end };
    }),
  );
  return {
    id: line.id,
    user: nameOf(line),
    login: userName,
    color,
    badges: [...badges].map(([set, version]) => `${set}/${version}`),
    text,
    emotes,
    emoteUrls: Object.fromEntries(
      emotes.map(({ id }) => [id, `${emoteAddress}/${encodeURIComponent(id)}/static/dark/2.0`]),
    ),
    at: timeOf(line),
  };
}

export function eventOf(line: IrcLine, type: StreamEvent["type"], amount: number): StreamEvent {
  return {
    id: line.id,
    type,
    user: ANONYMOUS_LOGINS.includes(line.userInfo.userName) ? "" : nameOf(line),
    amount: Number.isInteger(amount) ? amount : null,
    gift: false,
    at: timeOf(line),
  };
}
