import type { Phrase } from "../../i18n/translator";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { until } from "../../shared/waiting";
import { createWishes } from "../../shared/wishes";
import { failureToast, LinkInterrupted, ObsRefusal, type ObsLink } from "../obs";
import { canStart, canStop, enter, OUTPUT_KINDS, withWish, type OutputKind, type Phase } from "./output";
import { createReplaySaver } from "./replays";
import { PROTOCOL } from "./requests";
import { trackOutputs, type OutputStates, type StreamReading } from "./tracking";

/** OBS replies before it acts, and says nothing if it then does not. */
const REACTION_MS = 5000;
const PAUSE_REACTION_MS = 2000;
const ALREADY = { running: 500, stopped: 501 };

export function createOutputs({ obs, toasts }: Core & { obs: ObsLink }) {
  const { store, streamReading, recheck } = trackOutputs(obs);
  const isLinked = () => obs.store.getState().status === "ready";
  const warn = (kind: OutputKind, text: Phrase) => toasts.show({ tone: "error", topic: kind, text });

  async function reaction(kind: OutputKind, isExpected: (phase: Phase) => boolean, withinMs = REACTION_MS) {
    const hasReacted = await until(store, (states) => isExpected(states[kind].phase), withinMs);
    if (!hasReacted && !isLinked()) throw new LinkInterrupted();
    return hasReacted;
  }

  const setPhase = (kind: OutputKind, phase: Phase) =>
    store.setState((states) => ({ [kind]: enter(states[kind], phase, performance.now()) }));

  async function sendStart(kind: OutputKind) {
    if (store.getState()[kind].phase === "failed") setPhase(kind, "off");
    await obs.request(PROTOCOL[kind].start);
    if (!(await reaction(kind, (phase) => phase !== "off"))) setPhase(kind, "failed");
  }

  async function sendStop(kind: OutputKind) {
    await obs.request(PROTOCOL[kind].stop);
    if (!(await reaction(kind, (phase) => !canStop(phase))))
      warn(kind, (t) => t(`outputs.${kind}.stopFailed`));
  }

  const running = createWishes<boolean>({
    send: (kind: OutputKind, shouldRun) => (shouldRun ? sendStart(kind) : sendStop(kind)),
    onRefused(kind: OutputKind, shouldRun, error) {
      if (error instanceof ObsRefusal && error.code === ALREADY[shouldRun ? "running" : "stopped"])
        return recheck();
      toasts.show(
        failureToast(error, (t) => t(`outputs.${kind}.${shouldRun ? "startFailed" : "stopFailed"}`)),
      );
    },
  });

  const pausing = createWishes<boolean>({
    async send(_kind, shouldPause) {
      await obs.request(shouldPause ? "PauseRecord" : "ResumeRecord");
      const left = shouldPause ? "running" : "paused";
      const hasReacted = await reaction("record", (phase) => phase !== left, PAUSE_REACTION_MS);
      if (shouldPause && !hasReacted) warn("record", (t) => t("outputs.pause.impossible"));
    },
    onRefused: (_kind, _shouldPause, error) =>
      toasts.show(failureToast(error, (t) => t("outputs.pause.refused"))),
  });

  store.subscribe((states, earlier) => {
    for (const kind of OUTPUT_KINDS) {
      const [was, is] = [earlier[kind].phase, states[kind].phase];
      if (is === "failed" && was !== "failed") warn(kind, (t) => t(`outputs.${kind}.startFailed`));
      // A stop that somebody asked for passes through "stopping".
      const brokeOff = is === "off" && canStop(withWish(was, running.store.getState().get(kind)));
      if (brokeOff && isLinked() && (kind === "stream" || kind === "record")) {
        warn(kind, (t) => t(`outputs.${kind}.brokeOff`));
      }
    }
  });

  const phaseOf = (kind: OutputKind) =>
    withWish(store.getState()[kind].phase, running.store.getState().get(kind));

  return {
    store: store as Readable<OutputStates>,
    /** The stream's counters, read every 2 s while any output runs. */
    streamReading: streamReading as Readable<StreamReading | null>,
    /** OBS does not announce that its replay buffer has been set up. */
    recheck,
    /** The phase to show, which answers a tap before OBS does. */
    phaseOf,
    onPhaseChange(listener: () => void) {
      const stops = [store.subscribe(listener), running.store.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    start: async (kind: OutputKind) => canStart(phaseOf(kind)) && running.wish(kind, true),
    stop: async (kind: OutputKind) => canStop(phaseOf(kind)) && running.wish(kind, false),
    setPaused: (shouldPause: boolean) => pausing.wish("record", shouldPause),
    saveReplay: createReplaySaver(obs, toasts),
  };
}

export type Outputs = ReturnType<typeof createOutputs>;
