import { createStore } from "zustand/vanilla";
import { ignoreObsFailure, type ObsLink, type ObsResponses } from "../obs";
import {
  afterEvent,
  afterReading,
  isBusy,
  OFF,
  OUTPUT_KINDS,
  withoutOldFailure,
  type Output,
  type OutputKind,
  type OutputStatus,
} from "./output";
import { PROTOCOL } from "./requests";

const POLL_MS = 2000;
/** Time for a poll that no event outranks. */
const DOUBT_MS = 4000;

export type OutputStates = Record<OutputKind, Output>;
export type StreamReading = ObsResponses["GetStreamStatus"] & { askedAt: number; at: number };

const ALL_OFF: OutputStates = { stream: OFF, record: OFF, replay: OFF, camera: OFF };

/** Follows OBS's outputs by their events. The poll makes good what events miss or deliver out of order. */
export function trackOutputs(obs: ObsLink) {
  const store = createStore(() => ALL_OFF);
  const streamReading = createStore<StreamReading | null>(() => null);
  let lastEventAt = -Infinity;

  const updateEach = (update: (kind: OutputKind) => Output) =>
    store.setState(Object.fromEntries(OUTPUT_KINDS.map((kind) => [kind, update(kind)])));

  async function read(known: () => OutputStates) {
    const askedAt = performance.now();
    const results = await obs.batch(OUTPUT_KINDS.map((kind) => ({ requestType: PROTOCOL[kind].status })));
    const now = performance.now();
    const statusOf = (kind: OutputKind) => {
      const result = results[OUTPUT_KINDS.indexOf(kind)];
      return result?.requestStatus.result ? (result.responseData as OutputStatus) : null;
    };
    updateEach((kind) => afterReading(known()[kind], { kind, status: statusOf(kind), askedAt, now }));
    const stream = statusOf("stream") as ObsResponses["GetStreamStatus"] | null;
    streamReading.setState(stream && { ...stream, askedAt, at: now }, true);
  }

  const reread = () => read(store.getState);
  const recheck = () => void reread().catch(ignoreObsFailure);

  /**
   * When its settings are saved with no output active, OBS rebuilds them all without a word, and crashes
   * if it is asked about one meanwhile. So idle outputs are left alone.
   */
  async function poll() {
    const now = performance.now();
    const states = store.getState();
    if (now - lastEventAt < DOUBT_MS || Object.values(states).some(({ phase }) => isBusy(phase)))
      await reread();
    else updateEach((kind) => withoutOldFailure(states[kind], now));
  }

  for (const kind of OUTPUT_KINDS) {
    obs.on(PROTOCOL[kind].event, ({ outputState }) => {
      lastEventAt = performance.now();
      store.setState((states) => ({ [kind]: afterEvent(states[kind], outputState, lastEventAt) }));
    });
  }
  obs.on("CurrentProfileChanged", recheck);
  obs.onLoad(() => read(() => ALL_OFF));
  obs.onReset(() => store.setState(ALL_OFF));
  obs.poll(POLL_MS, poll);

  return { store, streamReading, recheck };
}
