import type { ChatMessage, ChatStatus, Removal, StreamEvent } from "./model";

export const KEPT_EVENTS = 30;

export function isRemovedBy(removal: Removal, message: ChatMessage) {
  if (removal.id) return removal.id === message.id;
  return message.at <= removal.at && (!removal.login || removal.login === message.login);
}

/** Newest first, each once. */
export function withEvents(known: StreamEvent[], arrived: StreamEvent[]): StreamEvent[] {
  const byId = new Map([...arrived, ...known].map((event) => [event.id, event]));
  return [...byId.values()].sort((a, b) => Date.parse(b.at) - Date.parse(a.at)).slice(0, KEPT_EVENTS);
}

/** What in a status rules out every post, if anything does. */
export function postingObstacle({ channel, feed, link }: ChatStatus) {
  if (!channel) return "noChannel";
  if (feed === "unknownChannel") return feed;
  return link === "linked" ? null : link;
}
