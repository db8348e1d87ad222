import { lastTrackSchema, type Track } from "@scenelamp/contract/music";
import { shallow } from "zustand/vanilla/shallow";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { openRecord } from "../../shared/storedRecord";
import { createWishes } from "../../shared/wishes";
import type { Account } from "../account";
import type { PcLink } from "./pcLink";
import type { CompanionServices, LastTrack } from "./services";

const ASK_SERVER_MS = 15_000;
/** Time stamps show minutes, so an unchanged track is saved no more often. */
const RESTAMP_MS = 60_000;

const RECORD = { key: "lastTrack", version: 1, schema: lastTrackSchema, initial: { last: null } };

export type MusicNeeds = Core & CompanionServices & { account: Pick<Account, "store" | "api"> };

/** The newer of what this device last heard from the PC, and what any device told the server. */
export async function followLastTrack(needs: MusicNeeds, link: PcLink): Promise<Readable<LastTrack>> {
  const { account, foreground, onDispose } = needs;
  const archive = needs.musicArchiveOf(account);
  const store = await openRecord<LastTrack>(needs, RECORD);
  const isSignedIn = () => account.store.getState().status === "signedIn";
  let reported: Track | null = null;

  const reports = createWishes<Track>({
    send: (_key, track) => archive.report(track),
    // It goes out again with the next stamp.
    onRefused: () => (reported = null),
  });

  function hear(track: Track, at: number) {
    const { last } = store.getState();
    if (last && shallow(track, last.track) && Math.abs(at - Date.parse(last.at)) < RESTAMP_MS) return;
    store.setState({ last: { track, at: new Date(at).toISOString() } });
    if (!isSignedIn() || shallow(track, reported)) return;
    reported = track;
    void reports.wish("track", track);
  }

  const needsServer = () => !link.readings.getState().latest?.musicReadable;

  async function askServer() {
    if (!isSignedIn() || !foreground.getState() || !needsServer()) return;
    const { last: theirs } = await archive.read().catch(() => RECORD.initial);
    const { last: ours } = store.getState();
    if (theirs && needsServer() && (!ours || Date.parse(theirs.at) > Date.parse(ours.at)))
      store.setState({ last: theirs });
  }

  const ask = () => void askServer();
  const timer = setInterval(ask, ASK_SERVER_MS);
  onDispose(() => clearInterval(timer));
  onDispose(foreground.subscribe(ask));
  onDispose(link.store.subscribe(ask));
  onDispose(link.readings.subscribe(({ latest }) => latest?.track && hear(latest.track, latest.at)));
  onDispose(
    account.store.subscribe(({ profile }, before) => {
      if (profile?.id !== before.profile?.id) {
        reported = null;
        store.setState(RECORD.initial);
      }
      ask();
    }),
  );
  ask();
  return store;
}
