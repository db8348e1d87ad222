/** twurple itself knows where OAuth, EventSub and the rest of Helix are. */
export const TWITCH_ADDRESSES = {
  irc: { hostName: "irc-ws.chat.twitch.tv", ssl: true },
  consent: "https://id.twitch.tv/oauth2/authorize",
  posts: "https://api.twitch.tv/helix/chat/messages",
  emotes: "https://static-cdn.jtvnw.net/emoticons/v2",
};

export type TwitchAddresses = typeof TWITCH_ADDRESSES;
