import { randomUUID } from "node:crypto";
import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import type { ChatSource } from "../../server/src/chat/source";
import { isLoopback } from "../../server/src/http/config";
import { BADGE_ART } from "../../src/features/demo/chat/art";
import { playChannel } from "../../src/features/demo/chat/channel";

const TOKENS = { accessToken: "scripted-access", refreshToken: "scripted-refresh" };

export const isAppOrBrowserBuild = (url: string) => url === APP_RETURN_URL || isLoopback(new URL(url));

/**
 * Replays the demo's chat in any channel but "nobody", which does not exist. Consent is given at once.
 * A post with "refuse" in it is refused, and one with "timeout" is not confirmed.
 */
export function scriptedChat(): ChatSource {
  const playing = new Set<ReturnType<typeof playChannel> & { channel: string }>();
  return {
    read(channel, listener) {
      if (channel === "nobody") {
        listener.lost("unknownChannel");
        return () => {};
      }
      listener.joined(channel);
      const play = { channel, ...playChannel(channel, listener, randomUUID) };
      playing.add(play);
      return () => {
        play.stop();
        playing.delete(play);
      };
    },
    app: {
      mayReturnTo: isAppOrBrowserBuild,
      badges: () => Promise.resolve([BADGE_ART]),
      consentUrl: (state, redirectUri) => `${redirectUri}?code=scripted&state=${state}`,
      exchange: () => Promise.resolve({ userId: "1", login: "sample_streamer", tokens: TOKENS }),
      refresh: () => Promise.resolve(TOKENS),
      isValid: () => Promise.resolve(true),
      revoke: () => Promise.resolve(),
      watchFollows: () => () => {},
      post(_grant, channelId, text) {
        if (/refuse/i.test(text))
          return Promise.resolve({ reason: "declined", detail: "The script refuses this message." });
        if (/timeout/i.test(text)) return Promise.resolve({ reason: "unconfirmed" });
        for (const play of playing) if (play.channel === channelId) play.post(text);
        return Promise.resolve(null);
      },
    },
  };
}
