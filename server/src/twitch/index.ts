import type { ChatSource } from "../chat/source";
import { TWITCH_ADDRESSES } from "./addresses";
import { createBadgeReader } from "./badges";
import { watchFollows } from "./follows";
import { readChannel } from "./irc";
import { createOAuth } from "./oauth";
import { createPoster } from "./posting";
import type { TwitchCredentials } from "./settings";

export { twitchSettingsSchema } from "./settings";

export function createTwitchSource(
  credentials: TwitchCredentials | null,
  addresses = TWITCH_ADDRESSES,
): ChatSource {
  return {
    read: (channel, listener) => readChannel(addresses, channel, listener),
    app: credentials && {
      ...createOAuth(credentials, addresses),
      badges: createBadgeReader(credentials),
      post: createPoster(credentials, addresses),
      watchFollows: (grant, channelId, listener) => watchFollows(credentials, grant, channelId, listener),
    },
  };
}
