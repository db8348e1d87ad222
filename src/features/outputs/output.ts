export const OUTPUT_KINDS = ["stream", "record", "replay", "camera"] as const;
export type OutputKind = (typeof OUTPUT_KINDS)[number];
/** The outputs that only a hold stops. */
export type GuardedKind = "stream" | "record";

/** `failed` is off, after a start that came to nothing. `absent` means that this OBS does not offer it. */
export type Phase =
  "absent" | "off" | "failed" | "starting" | "running" | "reconnecting" | "paused" | "stopping";

export interface Output {
  phase: Phase;
  /** When the phase began, on this device's clock. */
  since: number;
  /** How long the output had run by then. */
  earlierMs: number;
  /** When OBS last reported the end of an output that had not begun. */
  strayStopAt?: number;
}

/** What the four status requests have in common. */
export interface OutputStatus {
  outputActive: boolean;
  outputReconnecting?: boolean;
  outputPaused?: boolean;
  outputDuration?: number;
}

export const OFF: Output = { phase: "off", since: -Infinity, earlierMs: 0 };

/** OBS's status lags its events, and replies overtake them. */
const EVENT_OUTRANKS_STATUS_MS = 1000;
const OVERTAKING_MS = 250;
const FAILURE_SHOWN_MS = 60_000;
const CLOCK_TOLERANCE_MS = 1500;
/** Some failed starts end in a dialog on the PC and no event. A stream may first wait on the network. */
const longestStartMs = (kind: OutputKind) => (kind === "stream" ? 45_000 : 10_000);

const PHASE_BY_EVENT: Record<string, Phase> = {
  OBS_WEBSOCKET_OUTPUT_STARTING: "starting",
  OBS_WEBSOCKET_OUTPUT_STARTED: "running",
  OBS_WEBSOCKET_OUTPUT_RECONNECTING: "reconnecting",
  OBS_WEBSOCKET_OUTPUT_RECONNECTED: "running",
  OBS_WEBSOCKET_OUTPUT_PAUSED: "paused",
  OBS_WEBSOCKET_OUTPUT_RESUMED: "running",
  OBS_WEBSOCKET_OUTPUT_STOPPING: "stopping",
  OBS_WEBSOCKET_OUTPUT_STOPPED: "off",
};

export const canStart = (phase: Phase) => phase === "off" || phase === "failed";
export const canStop = (phase: Phase) =>
  phase === "running" || phase === "reconnecting" || phase === "paused";
export const isChanging = (phase: Phase) => phase === "starting" || phase === "stopping";
export const isBusy = (phase: Phase) => canStop(phase) || isChanging(phase);
export const isClockRunning = (phase: Phase) =>
  phase === "running" || phase === "reconnecting" || phase === "stopping";

export function elapsedMs({ phase, since, earlierMs }: Output, now: number) {
  return earlierMs + (isClockRunning(phase) ? Math.max(now - since, 0) : 0);
}

export function enter(output: Output, phase: Phase, now: number): Output {
  if (phase === output.phase) return output;
  const goesOn = canStop(phase) || phase === "stopping";
  return { phase, since: now, earlierMs: goesOn ? elapsedMs(output, now) : 0 };
}

/** Goes by `outputState` alone: the event's `outputActive` is false while reconnecting or paused. */
export function afterEvent(output: Output, outputState: string, now: number): Output {
  const phase = PHASE_BY_EVENT[outputState];
  if (!phase || (phase === "stopping" && !isBusy(output.phase))) return output;
  if (phase === "off" && !isBusy(output.phase)) return { ...output, strayStopAt: now };
  // A start that fails at once can report its two events in either order.
  const hasFailed =
    (phase === "off" && output.phase === "starting") ||
    (phase === "starting" && now - (output.strayStopAt ?? -Infinity) < OVERTAKING_MS);
  return enter(output, hasFailed ? "failed" : phase, now);
}

function phaseByStatus(kind: OutputKind, { phase, since }: Output, status: OutputStatus, now: number): Phase {
  if (status.outputActive || status.outputReconnecting) {
    if (phase === "stopping") return phase;
    return status.outputReconnecting ? "reconnecting" : status.outputPaused ? "paused" : "running";
  }
  if (phase === "starting") return now - since < longestStartMs(kind) ? phase : "failed";
  return phase === "failed" ? phase : "off";
}

export function withoutOldFailure(output: Output, now: number): Output {
  const isOld = output.phase === "failed" && now - output.since >= FAILURE_SHOWN_MS;
  return isOld ? enter(output, "off", now) : output;
}

interface Reading {
  kind: OutputKind;
  /** Null where OBS refused the request. */
  status: OutputStatus | null;
  askedAt: number;
  now: number;
}

export function afterReading(output: Output, { kind, status, askedAt, now }: Reading): Output {
  if (askedAt - output.since < EVENT_OUTRANKS_STATUS_MS) return output;
  if (!status) return kind === "replay" || kind === "camera" ? enter(output, "absent", now) : output;
  const next = withoutOldFailure(enter(output, phaseByStatus(kind, output, status, now), now), now);
  // OBS counts from zero again after it reconnects, so its duration only ever moves the clock forward.
  const behindMs = (status.outputDuration ?? 0) - elapsedMs(next, now);
  return canStop(next.phase) && behindMs > CLOCK_TOLERANCE_MS
    ? { ...next, earlierMs: next.earlierMs + behindMs }
    : next;
}

/** Lays a start (true) or stop (false) that OBS has not yet confirmed over the true phase. */
export function withWish(phase: Phase, wish: boolean | undefined): Phase {
  if (wish === true && canStart(phase)) return "starting";
  return wish === false && canStop(phase) ? "stopping" : phase;
}

/** As 4:07, or as 1:24:07 from an hour on. */
export function formatElapsed(milliseconds: number) {
  const seconds = Math.floor(milliseconds / 1000);
  const hours = Math.floor(seconds / 3600);
  const parts = [...(hours > 0 ? [hours] : []), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, "0")).join(":");
}
