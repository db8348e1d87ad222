import { createStore } from "zustand/vanilla";
import { formatAddress } from "./address";
import type { LanServices } from "./services";
import { sweep, type Search, type SweepOutcome } from "./sweep";

export interface SweepState<Hit> {
  status: "searching" | SweepOutcome;
  hits: Hit[];
}

/** A list that sweeps keep current. Earlier hits hold their place until a whole sweep has missed them. */
export function createSweeper<Hit>(lanHosts: LanServices["lanHosts"], search: Search<Hit>) {
  const store = createStore<SweepState<Hit>>(() => ({ status: "searching", hits: [] }));
  const listed = new Map<string, Hit>();
  let running: AbortController | undefined;

  const stop = () => running?.abort();

  async function start() {
    stop();
    running = new AbortController();
    const { signal } = running;
    const missed = new Set(listed.keys());
    store.setState({ status: "searching" });
    const status = await sweep({
      hosts: await lanHosts(),
      search,
      signal,
      onHit(hit, address) {
        listed.set(formatAddress(address), hit);
        missed.delete(formatAddress(address));
        store.setState({ hits: [...listed.values()] });
      },
    });
    if (signal.aborted) return;
    missed.forEach((address) => listed.delete(address));
    store.setState({ status, hits: [...listed.values()] });
  }

  return { store, start, stop };
}
