import { ApiClient } from "@twurple/api";
import type { AuthProvider } from "@twurple/auth";
import { EventSubWsListener } from "@twurple/eventsub-ws";
import type { FollowListener, Grant, Stop } from "../chat/source";
import { SILENT, statusOf } from "./calls";
import { SCOPES } from "./oauth";
import type { TwitchCredentials } from "./settings";

const CAUGHT_UP_FOLLOWS = 10;

interface Follower {
  userId: string;
  userDisplayName: string;
  followDate: Date;
}

/** twurple's own provider gives up for good after one failed refresh, and knows of no other process. */
function providerFor(clientId: string, grant: Grant): AuthProvider {
  const current = () =>
    Promise.resolve({
      userId: grant.userId,
      accessToken: grant.accessToken(),
      refreshToken: null,
      scope: SCOPES,
      expiresIn: null,
      obtainmentTimestamp: 0,
    });
  return {
    clientId,
    getCurrentScopesForUser: () => SCOPES,
    getAccessTokenForUser: current,
    getAnyAccessToken: current,
    refreshAccessTokenForUser: () => grant.renew().then(current),
  };
}

export function watchFollows(
  { clientId }: TwitchCredentials,
  grant: Grant,
  channelId: string,
  listener: FollowListener,
): Stop {
  const apiClient = new ApiClient({ authProvider: providerFor(clientId, grant), ...SILENT });
  const events = new EventSubWsListener({ apiClient, ...SILENT });

  function report({ userId, userDisplayName, followDate }: Follower) {
    if (!events.isActive) return;
    // The id is the follower's, so unfollowing and following again makes no new event.
    const [id, at] = [`follow:${userId}`, followDate.toISOString()];
    listener.follow({ id, type: "follow", user: userDisplayName, amount: null, gift: false, at });
  }

  // EventSub replays nothing, so each new subscription first asks who followed meanwhile.
  async function catchUp() {
    const { data } = await apiClient.asUser(grant.userId, ({ channels }) =>
      channels.getChannelFollowers(channelId, undefined, { limit: CAUGHT_UP_FOLLOWS }),
    );
    data.forEach(report);
  }

  const subscription = events.onChannelFollow(channelId, grant.userId, report);

  function stop() {
    events.removeListener();
    // A socket that is waiting to retry ignores `stop`, but ends itself once it has no subscription.
    subscription.stop();
    events.stop();
  }

  // New follows arrive whether or not the old ones could be read.
  events.onSubscriptionCreateSuccess(() => void catchUp().catch(() => {}));
  events.onSubscriptionCreateFailure((_subscription, error) => {
    // After any other failure Twitch closes the unused socket, and twurple tries again on a new one.
    if (statusOf(error) !== 403) return;
    stop();
    listener.denied();
  });
  events.onRevoke(() => listener.revoked());
  events.start();
  return stop;
}
