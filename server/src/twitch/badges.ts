import type { BadgeArt } from "@scenelamp/contract/chat";
import { ApiClient } from "@twurple/api";
import { AppTokenAuthProvider } from "@twurple/auth";
import { guarded, SILENT } from "./calls";
import type { TwitchCredentials } from "./settings";

export function createBadgeReader({ clientId, clientSecret }: TwitchCredentials) {
  const { chat } = new ApiClient({
    authProvider: new AppTokenAuthProvider(clientId, clientSecret),
    ...SILENT,
  });

  return async (channelId: string): Promise<BadgeArt> => {
    // The channel's own come last, so that they replace the global subscriber and bits badges.
    const sets = await guarded(
      "list badges",
      Promise.all([chat.getGlobalBadges(), chat.getChannelBadges(channelId)]),
    );
    return Object.fromEntries(
      sets
        .flat()
        .flatMap((set) =>
          set.versions.map((badge) => [
            `${set.id}/${badge.id}`,
            { title: badge.title, url: badge.getImageUrl(2) },
          ]),
        ),
    );
  };
}
