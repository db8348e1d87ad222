import pMap from "p-map";
import type { LanAddress } from "./address";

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

type Attempt<Answer> = { answer: Answer } | "failed" | "silent";

function attempt<Answer>(
  limitMs: number,
  outer: AbortSignal,
  work: (signal: AbortSignal) => Promise<Answer>,
) {
  return new Promise<Attempt<Answer>>((resolve) => {
    if (outer.aborted) return resolve("silent");
    const controller = new AbortController();
    const finish = (result: Attempt<Answer>) => {
      clearTimeout(timer);
      outer.removeEventListener("abort", giveUp);
      resolve(result);
      controller.abort();
    };
    const giveUp = () => finish("silent");
    const timer = setTimeout(giveUp, limitMs);
    outer.addEventListener("abort", giveUp);
    work(controller.signal).then(
      (answer) => finish({ answer }),
      () => finish("failed"),
    );
  });
}

interface SweepOrder<Hit> {
  hosts: string[];
  search: Search<Hit>;
  onHit(hit: Hit, address: LanAddress): void;
  signal: AbortSignal;
}

async function runPasses<Hit>({ hosts, search, onHit, signal }: SweepOrder<Hit>): Promise<SweepOutcome> {
  const reports: Promise<void>[] = [];

  async function report(found: Hit, address: LanAddress) {
    const result = await attempt(
      CONFIRM_MS,
      signal,
      (stop) => search.confirm?.(found, stop) ?? Promise.resolve(found),
    );
    if (typeof result === "object" && result.answer !== null) onHit(result.answer, address);
  }

  const pass = (addresses: LanAddress[], limitMs: number) =>
    pMap(
      addresses,
      async (address) => {
        const result = await attempt(limitMs, signal, (stop) => search.probe(address, stop));
        if (typeof result === "object" && result.answer !== null)
          reports.push(report(result.answer, address));
        return result;
      },
      { concurrency: PROBES_AT_ONCE },
    );

  const addresses = search.ports.flatMap((port) => hosts.map((host) => ({ host, port })));
  const results = await pass(addresses, FIRST_PASS_MS);
  await pass(
    addresses.filter((_, index) => results[index] === "silent"),
    SECOND_PASS_MS,
  );
  await Promise.all(reports);
  const isBlocked =
    hosts.length >= ENOUGH_TO_EXPECT_SILENCE && results.every((result) => result === "failed");
  return isBlocked ? "blocked" : "done";
}

/** Asks every host, reports each hit as it comes, and ends within 10 s or when the signal says so. */
export async function sweep<Hit>(order: SweepOrder<Hit>): Promise<SweepOutcome> {
  if (order.hosts.length === 0) return "noNetwork";
  const result = await attempt(WHOLE_SWEEP_MS, order.signal, (signal) => runPasses({ ...order, signal }));
  return typeof result === "object" ? result.answer : "done";
}
