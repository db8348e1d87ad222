import type { BadgeArt } from "@scenelamp/contract/chat";
import { ApiClient, type HelixChatBadgeSet } from "@twurple/api";
import { AppTokenAuthProvider } from "@twurple/auth";
import type { TwitchApp } from "../chat/source";
import { HOUR_MS, MINUTE_MS } from "../time";
import { guarded, SILENT } from "./calls";
import type { TwitchCredentials } from "./settings";

/** After a restart, thousands of channels queue for the 800 calls a minute that Twitch allows us. */
const PATIENCE_MS = 15 * MINUTE_MS;

async function artOf(call: Promise<HelixChatBadgeSet[]>): Promise<BadgeArt> {
  const sets = await guarded("list badges", call, PATIENCE_MS);
  return Object.fromEntries(
    sets.flatMap((set) =>
      set.versions.map((badge) => [
        `${set.id}/${badge.id}`,
        { title: badge.title, url: badge.getImageUrl(2) },
      ]),
    ),
  );
}

export function createBadgeReader({ clientId, clientSecret }: TwitchCredentials): TwitchApp["badges"] {
  const { chat } = new ApiClient({
    authProvider: new AppTokenAuthProvider(clientId, clientSecret),
    ...SILENT,
  });
  let global: { art: Promise<BadgeArt>; staleAt: number } | undefined;

  function globalArt() {
    if (global && Date.now() < global.staleAt) return global.art;
    global = { art: artOf(chat.getGlobalBadges()), staleAt: Date.now() + HOUR_MS };
    global.art.catch(() => (global = undefined));
    return global.art;
  }

  return (channelId) => Promise.all([globalArt(), artOf(chat.getChannelBadges(channelId))]);
}
