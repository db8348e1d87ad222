import { createStore } from "zustand/vanilla";
import type { ObsLink, ObsResponses } from "../obs";
import {
  afterEvent,
  afterReading,
  OFF,
  OUTPUT_KINDS,
  type Output,
  type OutputKind,
  type OutputStatus,
} from "./output";
import { PROTOCOL } from "./requests";

const POLL_MS = 2000;

export type OutputStates = Record<OutputKind, Output>;
export type StreamReading = ObsResponses["GetStreamStatus"] & { askedAt: number; at: number };

const ALL_OFF: OutputStates = { stream: OFF, record: OFF, replay: OFF, camera: OFF };

/** Follows OBS's outputs by their events. The poll makes good what events miss or deliver out of order. */
export function trackOutputs(obs: ObsLink) {
  const store = createStore(() => ALL_OFF);
  const streamReading = createStore<StreamReading | null>(() => null);

  async function read(known: () => OutputStates) {
    const askedAt = performance.now();
    const results = await obs.batch(OUTPUT_KINDS.map((kind) => ({ requestType: PROTOCOL[kind].status })));
    const now = performance.now();
    const statusOf = (kind: OutputKind) => {
      const result = results[OUTPUT_KINDS.indexOf(kind)];
      return result?.requestStatus.result ? (result.responseData as OutputStatus) : null;
    };
    const states = { ...known() };
    for (const kind of OUTPUT_KINDS) {
      states[kind] = afterReading(states[kind], { kind, status: statusOf(kind), askedAt, now });
    }
    store.setState(states);
    const stream = statusOf("stream") as ObsResponses["GetStreamStatus"] | null;
    streamReading.setState(stream && { ...stream, askedAt, at: now }, true);
  }

  for (const kind of OUTPUT_KINDS) {
    obs.on(PROTOCOL[kind].event, ({ outputState }) =>
      store.setState((states) => ({ [kind]: afterEvent(states[kind], outputState, performance.now()) })),
    );
  }
  obs.onLoad(() => read(() => ALL_OFF));
  obs.onReset(() => store.setState(ALL_OFF));
  obs.poll(POLL_MS, () => read(store.getState));

  return { store, streamReading };
}
