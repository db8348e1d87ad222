import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { ignoreObsFailure, type ObsLink } from "../obs";
import type { Outputs, StreamReading } from "../outputs";
import { assess, kbpsOf, type Assessment, type PcReading } from "./figures";

const POLL_MS = 2000;
/** Trouble is judged over this many readings, so that its words stay long enough to be read. */
const RECENT_READINGS = 4;
const TOLERABLE_JITTER_MS = 100;
/** Two minutes of bitrates. */
export const HISTORY_LENGTH = 60;

export type Health = Readable<Assessment & { history: number[] }>;

/**
 * A reading that comes hard on the last, or that Wi-Fi held up, would show a dip or a spike that never
 * was. Only one late reading in a row is passed over, so a poor link still gets figures.
 */
function wouldDistort(last: StreamReading, next: StreamReading) {
  const askedApartMs = next.askedAt - last.askedAt;
  const answeredApartMs = next.at - last.at;
  const isJittered = Math.abs(answeredApartMs - askedApartMs) > TOLERABLE_JITTER_MS;
  return answeredApartMs < POLL_MS / 2 || (isJittered && askedApartMs < POLL_MS * 1.5);
}

export function createHealth({
  obs,
  outputs,
  foreground,
  onDispose,
}: Core & { obs: ObsLink; outputs: Outputs }): Health {
  let stream: StreamReading[] = [];
  let pc: PcReading[] = [];
  let history: number[] = [];

  const streamPhase = () => outputs.store.getState().stream.phase;

  function current() {
    const { record, replay } = outputs.store.getState();
    const phase = streamPhase();
    const isLinked = obs.store.getState().status === "ready";
    const isPolled = isLinked && foreground.getState();
    const isSending = phase === "running" || phase === "stopping";
    if (!isPolled) pc = [];
    // After a stop, OBS goes on reporting the last stream's counters.
    if (!isPolled || !isSending) stream = [];
    if (!isSending && phase !== "reconnecting" && history.length > 0) history = [];
    const isWritingToDisk =
      record.phase === "running" || record.phase === "paused" || replay.phase === "running";
    return { ...assess({ isLinked, phase, isWritingToDisk, stream, pc }), history };
  }

  const store = createStore(current);
  const publish = () => store.setState(current());

  function takeStreamReading(reading: StreamReading | null) {
    const last = stream.at(-1);
    if (reading && last && wouldDistort(last, reading)) return;
    if (!reading || (last && reading.outputBytes < last.outputBytes)) stream = [];
    if (reading) stream = [...stream, reading].slice(-RECENT_READINGS);
    const kbps = streamPhase() === "reconnecting" ? 0 : kbpsOf(stream);
    if (kbps !== null) history = [...history, kbps].slice(-HISTORY_LENGTH);
    publish();
  }

  // The only reader of GetStats: OBS measures its CPU use from one such request to the next.
  obs.poll(POLL_MS, async () => {
    const reading = await obs.request("GetStats").catch(ignoreObsFailure);
    pc = reading ? [...pc, reading].slice(-RECENT_READINGS) : [];
    publish();
  });
  outputs.streamReading.subscribe(takeStreamReading);
  outputs.store.subscribe(publish);
  obs.store.subscribe((link, earlier) => link.status !== earlier.status && publish());
  onDispose(foreground.subscribe(publish));

  return store;
}
