import { COMPANION_PORT, type SoundQuery } from "@scenelamp/contract/companion";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import type { CompanionServices } from "./client";
import { createCommands } from "./commands";
import { restorePairing } from "./pairing";
import { createPcLink, type CompanionState } from "./pcLink";

const HELLO_TIMEOUT_MS = 2000;

export type Companion = Awaited<ReturnType<typeof createCompanion>>;

export async function createCompanion(
  needs: Core & CompanionServices & { account: object; settings: object },
) {
  const link = createPcLink(needs);
  const store: Readable<CompanionState> = link.store;

  /** What the companion at an address calls its PC, or null if none answers there. */
  async function nameOf(host: string, port = COMPANION_PORT) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), HELLO_TIMEOUT_MS);
    const hello = await needs
      .companionAt({ host, port })
      .hello(deadline.signal)
      .catch(() => null);
    clearTimeout(timer);
    return hello?.name ?? null;
  }

  return {
    store,
    nameOf,
    refresh: link.refresh,
    browseSounds: (query: SoundQuery) => link.send((client) => client.browseSounds(query)),
    /** A call as the paired device, for a route that belongs to another feature. */
    post: (path: string, body: object) => link.send((client) => client.post(path, body)),
    ...createCommands(needs, link),
    ...(await restorePairing(needs, link)),
  };
}
