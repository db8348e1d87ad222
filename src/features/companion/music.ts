import type { MusicAction } from "@scenelamp/contract/companion";
import type { Track } from "@scenelamp/contract/music";
import { sleep } from "../../shared/waiting";
import { createWishes } from "../../shared/wishes";
import { toastFailure } from "./commands";
import { followLastTrack, type MusicNeeds } from "./lastTrack";
import type { PcLink } from "./pcLink";

export const PLAYING = "playing";

/** A player accepts a command a moment before it reports the result. */
const PAUSES_BEFORE_LOOKING_MS = [0, 150, 350, 700];

export async function createMusic(needs: MusicNeeds, link: PcLink) {
  const currentTrack = () => link.readings.getState().latest?.track;

  async function control(action: MusicAction, isSettled: (track?: Track | null) => boolean) {
    await link.send((client) => client.controlMusic(action));
    for (const pause of PAUSES_BEFORE_LOOKING_MS) {
      await sleep(pause);
      await link.refresh();
      if (link.store.getState().status !== "ready" || isSettled(currentTrack())) return;
    }
  }

  const wishes = createWishes<boolean>({
    send: (key, wanted): Promise<void> =>
      control(
        wanted ? "play" : "pause",
        (track) => track?.isPlaying === wanted || wishes.store.getState().get(key) !== wanted,
      ),
    onRefused: (_key, _wanted, error) => toastFailure(needs, error),
  });

  function skip(action: "next" | "previous") {
    const title = currentTrack()?.title;
    return control(action, (track) => track?.title !== title).catch((error: unknown) =>
      toastFailure(needs, error),
    );
  }

  return {
    skip,
    setPlaying: (wanted: boolean) => wishes.wish(PLAYING, wanted),
    wishes: wishes.store,
    lastTrack: await followLastTrack(needs, link),
  };
}
