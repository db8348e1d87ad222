import { createBackoff } from "@scenelamp/contract/backoff";
import type { PcStatus } from "@scenelamp/contract/companion";
import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { CompanionClient } from "./client";
import { CompanionFailure, reasonOf } from "./failure";
import type { Pc } from "./pairedPc";

const POLL_MS = 2000;

export interface CompanionState {
  /** "connecting" lasts from the start until the PC first answers or fails to. */
  status: "unpaired" | "connecting" | "unreachable" | "ready";
  /** Stays when the PC revokes this device, so that Settings can say which one did. */
  pc: Pc | null;
}

export type PcReading = PcStatus & { at: number };
export type PcLink = ReturnType<typeof createPcLink>;

/** Keeps in touch with the paired PC while the app is in the foreground. */
export function createPcLink({ foreground, online, onDispose }: Core) {
  const store = createStore<CompanionState>(() => ({ status: "unpaired", pc: null }));
  const readings = createStore<{ latest: PcReading | null }>(() => ({ latest: null }));
  const retries = createBackoff(() => void refresh());
  let client: CompanionClient | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAsked = 0;
  let lastHeard = 0;

  function setStatus(status: CompanionState["status"]) {
    if (status !== store.getState().status) store.setState({ status });
  }

  function rest() {
    clearTimeout(timer);
    retries.reset();
    lastHeard = lastAsked;
  }

  async function refresh() {
    if (!client || !foreground.getState()) return;
    clearTimeout(timer);
    const turn = ++lastAsked;
    const outcome = await client.status().catch(reasonOf);
    if (turn <= lastHeard) return;
    lastHeard = turn;
    clearTimeout(timer);

    if (typeof outcome === "object") {
      retries.reset();
      timer = setTimeout(() => void refresh(), POLL_MS);
      readings.setState({ latest: { ...outcome, at: Date.now() } });
      setStatus("ready");
    } else if (outcome === "unpaired") {
      attach(store.getState().pc, null);
    } else {
      retries.schedule();
      readings.setState({ latest: null });
      setStatus("unreachable");
    }
  }

  function attach(pc: Pc | null, next: CompanionClient | null) {
    rest();
    client = next;
    readings.setState({ latest: null });
    store.setState({ pc, status: next ? "connecting" : "unpaired" });
    void refresh();
  }

  /** Sends once and never again: a sound that plays late is worse than one that does not. */
  async function send<Answer>(call: (client: CompanionClient) => Promise<Answer>) {
    if (!client) throw new CompanionFailure("unpaired");
    try {
      return await call(client);
    } catch (error) {
      if (["unpaired", "unreachable"].includes(reasonOf(error))) void refresh();
      throw error;
    }
  }

  onDispose(foreground.subscribe((isInFront) => (isInFront ? void refresh() : rest())));
  onDispose(online.subscribe(retries.hurry));
  onDispose(() => {
    rest();
    client = null;
  });

  return { store, readings, attach, refresh, send, client: () => client };
}
