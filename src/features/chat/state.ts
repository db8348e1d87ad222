import {
  isRemovedBy,
  withEvents,
  type BadgeArt,
  type ChatFrame,
  type ChatMessage,
  type ChatStatus,
  type Removal,
  type StreamEvent,
} from "@scenelamp/contract/chat";

export const KEPT_MESSAGES = 200;

export interface ChatState {
  /** Null until the server has said. */
  status: ChatStatus | null;
  /** Oldest first. */
  messages: ChatMessage[];
  /** Newest first. */
  events: StreamEvent[];
  badges: BadgeArt;
  /** What a reader who scrolled up goes on seeing, however fast chat moves. */
  held: { messages: ChatMessage[]; missed: number } | null;
}

export const NO_CHAT: ChatState = { status: null, messages: [], events: [], badges: {}, held: null };

function withMessages(state: ChatState, arrived: ChatMessage[]): ChatState {
  const arrivedIds = new Set(arrived.map(({ id }) => id));
  const merged = [...state.messages.filter(({ id }) => !arrivedIds.has(id)), ...arrived];
  return {
    ...state,
    messages: merged.slice(-KEPT_MESSAGES),
    held: state.held && { ...state.held, missed: state.held.missed + merged.length - state.messages.length },
  };
}

function withRemovals(state: ChatState, removals: Removal[]): ChatState {
  const stays = (message: ChatMessage) => !removals.some((removal) => isRemovedBy(removal, message));
  return {
    ...state,
    messages: state.messages.filter(stays),
    held: state.held && { ...state.held, messages: state.held.messages.filter(stays) },
  };
}

export function reduceChat(state: ChatState, frame: ChatFrame): ChatState {
  switch (frame.type) {
    case "chat":
      return state.messages.some(({ id }) => id === frame.id) ? state : withMessages(state, [frame]);
    case "event":
      return { ...state, events: withEvents(state.events, [frame.event]) };
    case "chatRemoved":
      return withRemovals(state, [frame]);
    case "chatBadges":
      return { ...state, badges: frame.badges };
    case "chatStatus":
      return { ...(frame.channel === state.status?.channel ? state : NO_CHAT), status: frame };
    case "chatHistory":
      return {
        ...withRemovals(withMessages(state, frame.messages), frame.removals),
        events: withEvents(state.events, frame.events),
      };
  }
}

export const withHold = (state: ChatState, isHeld: boolean): ChatState => ({
  ...state,
  held: isHeld ? (state.held ?? { messages: state.messages, missed: 0 }) : null,
});
