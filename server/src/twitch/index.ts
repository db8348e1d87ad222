import type { ChatSource } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import { createBadgeReader } from "./badges";
import { watchFollows } from "./follows";
import { createChannelReader } from "./irc";
import { createOAuth } from "./oauth";
import { createPoster } from "./posting";
import type { TwitchCredentials } from "./settings";

export { twitchSettingsSchema } from "./settings";

export function createTwitchSource(
  credentials: TwitchCredentials | null,
  addresses: TwitchAddresses,
): ChatSource {
  return {
    read: createChannelReader(addresses),
    app: credentials && {
      ...createOAuth(credentials, addresses),
      badges: createBadgeReader(credentials),
      post: createPoster(credentials, addresses),
      watchFollows: (grant, channelId, listener) => watchFollows(credentials, grant, channelId, listener),
    },
  };
}
