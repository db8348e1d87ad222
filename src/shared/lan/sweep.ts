import pMap from "p-map";
import type { LanAddress } from "./address";
import { attempt } from "./attempt";

/** Android runs 64 requests at a time, and the rest of the app needs some of them. */
const PROBES_AT_ONCE = 48;
const FIRST_PASS_MS = 300;
/** A PC whose Wi-Fi was dozing gets a second, longer chance. */
const SECOND_PASS_MS = 1000;
const CONFIRM_MS = 3000;
const WHOLE_SWEEP_MS = 9500;
/** Among this many addresses on a real network, some are always unused and stay silent. */
const ENOUGH_TO_EXPECT_SILENCE = 32;

export interface Search<Hit> {
  ports: readonly number[];
  /** Resolves with null if something else answers there, and rejects if nothing does. Honours the signal. */
  probe(address: LanAddress, signal: AbortSignal): Promise<Hit | null>;
  /** A slower check of what the probe found. The sweep goes on meanwhile. */
  confirm?(hit: Hit, signal: AbortSignal): Promise<Hit | null>;
}

/** `blocked`: every probe failed at once, which is all that iOS shows of a denied local network permission. */
export type SweepOutcome = "done" | "noNetwork" | "blocked";

interface SweepOrder<Hit> {
  hosts: string[];
  search: Search<Hit>;
  onHit(hit: Hit, address: LanAddress): void;
  signal: AbortSignal;
}

async function runPasses<Hit>({ hosts, search, onHit, signal }: SweepOrder<Hit>): Promise<SweepOutcome> {
  const { probe, confirm = (hit) => Promise.resolve(hit) } = search;
  const reports: Promise<void>[] = [];

  async function report(found: Hit, address: LanAddress) {
    const { answer } = await attempt(CONFIRM_MS, (stop) => confirm(found, stop), signal);
    if (answer !== null) onHit(answer, address);
  }

  async function ask(address: LanAddress, limitMs: number) {
    const { outcome, answer } = await attempt(limitMs, (stop) => probe(address, stop), signal);
    if (answer !== null) reports.push(report(answer, address));
    return outcome;
  }

  const pass = (addresses: LanAddress[], limitMs: number) =>
    pMap(addresses, (address) => ask(address, limitMs), { concurrency: PROBES_AT_ONCE });

  const addresses = search.ports.flatMap((port) => hosts.map((host) => ({ host, port })));
  const outcomes = await pass(addresses, FIRST_PASS_MS);
  const silent = addresses.filter((_, index) => outcomes[index] === "silent");
  await pass(silent, SECOND_PASS_MS);
  await Promise.all(reports);
  const allFailed = outcomes.every((outcome) => outcome === "failed");
  return allFailed && hosts.length >= ENOUGH_TO_EXPECT_SILENCE ? "blocked" : "done";
}

/** Asks every host, reports each hit as it comes, and ends within 10 s or when the signal says so. */
export async function sweep<Hit>(order: SweepOrder<Hit>): Promise<SweepOutcome> {
  if (order.hosts.length === 0) return "noNetwork";
  const { answer } = await attempt(WHOLE_SWEEP_MS, (signal) => runPasses({ ...order, signal }), order.signal);
  return answer ?? "done";
}
