import { COMPANION_PORT, type SoundQuery } from "@scenelamp/contract/companion";
import type { Readable } from "../../shared/device";
import { attempt } from "../../shared/lan/attempt";
import type { LanServices } from "../../shared/lan/services";
import type { Search } from "../../shared/lan/sweep";
import type { Settings } from "../settings";
import { createCommands } from "./commands";
import { reasonOf } from "./failure";
import type { MusicNeeds } from "./lastTrack";
import { createMusic } from "./music";
import type { Pc } from "./pairedPc";
import { restorePairing } from "./pairing";
import { createPcLink, type CompanionState, type PcReading } from "./pcLink";

const HELLO_TIMEOUT_MS = 2000;

export type Companion = Awaited<ReturnType<typeof createCompanion>>;

export async function createCompanion(
  needs: MusicNeeds & LanServices & { settings: Pick<Settings, "store"> },
) {
  const link = createPcLink(needs);
  const store: Readable<CompanionState> = link.store;
  const readings: Readable<{ latest: PcReading | null }> = link.readings;

  const search: Search<Pc> = {
    ports: [COMPANION_PORT],
    async probe(address, signal) {
      try {
        return { ...address, ...(await needs.companionAt(address).hello(signal)) };
      } catch (error) {
        if (reasonOf(error) === "unreachable") throw error;
        return null;
      }
    },
  };

  /** What the companion at an address calls its PC, or null if none answers there. */
  async function nameOf(host: string, port = COMPANION_PORT) {
    const { answer } = await attempt(HELLO_TIMEOUT_MS, (signal) => search.probe({ host, port }, signal));
    return answer?.name ?? null;
  }

  return {
    store,
    readings,
    search,
    nameOf,
    lanHosts: needs.lanHosts,
    shortcuts: needs.settings.store,
    refresh: link.refresh,
    music: await createMusic(needs, link),
    browseSounds: (query: SoundQuery) => link.send((client) => client.browseSounds(query)),
    /** A call as the paired device, for a route that belongs to another feature. */
    post: (path: string, body: object) => link.send((client) => client.post(path, body)),
    ...createCommands(needs, link),
    ...(await restorePairing(needs, link)),
  };
}
