import type { Channel } from "./channel";
import type { Grant, Stop, TwitchApp } from "./source";

/** Watches follows for as long as there is both a joined channel and a consent. */
export function createFollowWatch(twitch: TwitchApp | null, on: { denied(): void; revoked(): void }) {
  let watched: { channel: Channel; grant: Grant; stop: Stop } | undefined;
  let isDenied = false;

  function stop() {
    watched?.stop();
    watched = undefined;
    isDenied = false;
  }

  return {
    stop,
    isDenied: () => isDenied,
    aim(channel: Channel | undefined, grant: Grant | undefined) {
      if (channel === watched?.channel && grant === watched?.grant) return;
      stop();
      const channelId = channel?.id();
      if (!twitch || !channel || !channelId || !grant) return;
      const stopWatching = twitch.watchFollows(grant, channelId, {
        follow: channel.addEvent,
        denied() {
          isDenied = true;
          on.denied();
        },
        revoked() {
          stop();
          on.revoked();
        },
      });
      watched = { channel, grant, stop: stopWatching };
    },
  };
}
