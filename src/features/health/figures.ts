import type { ObsResponses } from "../obs";
import type { Phase, StreamReading } from "../outputs";

export type PcReading = ObsResponses["GetStats"];

/** The worst comes first. */
const TROUBLES = ["reconnecting", "noData", "network", "overload", "disk"] as const;
type Trouble = (typeof TROUBLES)[number];
export type Verdict = Trouble | "unlinked" | "idle" | "measuring" | "ending" | "healthy";

const DROPPING_PERCENT = 1;
const CONGESTED = 0.66;
const LAGGING_PERCENT = 5;
const BUSY_CPU_PERCENT = 90;
const LOW_DISK_MB = 2048;

interface Evidence {
  isLinked: boolean;
  phase: Phase;
  isWritingToDisk: boolean;
  /** The last few readings, oldest first, with no gap and no restart of a counter between them. */
  stream: StreamReading[];
  pc: PcReading[];
}

const known = (value: number | undefined) =>
  value !== undefined && Number.isFinite(value) && value >= 0 ? value : null;

function percent(part = NaN, whole = NaN) {
  return part < 0 || whole < 0 ? null : whole === 0 ? 0 : known(Math.min((part / whole) * 100, 100));
}

/** The share of frames lost between the first and the last reading, so that old trouble is forgotten. */
function recentPercent<Key extends string>(readings: Record<NoInfer<Key>, number>[], lost: Key, total: Key) {
  const [first, last] = [readings[0], readings.at(-1)];
  return (first && last && percent(last[lost] - first[lost], last[total] - first[total])) ?? 0;
}

export function kbpsOf(readings: StreamReading[]) {
  const [before, last] = [readings.at(-2), readings.at(-1)];
  if (!before || !last) return null;
  const seconds = (last.at - before.at) / 1000;
  return known(((last.outputBytes - before.outputBytes) * 8) / 1000 / seconds);
}

function calmVerdict({ isLinked, phase }: Evidence, kbps: number | null): Verdict {
  if (!isLinked) return "unlinked";
  if (phase === "stopping") return "ending";
  if (phase !== "running" && phase !== "starting") return "idle";
  return kbps === null ? "measuring" : "healthy";
}

/** Every figure is a current, finite number of zero or more, or else null. */
export function assess(evidence: Evidence) {
  const { isLinked, phase, isWritingToDisk, stream, pc } = evidence;
  const [sent, stats] = [stream.at(-1), pc.at(-1)];
  const isReconnecting = isLinked && phase === "reconnecting";
  const figures = {
    kbps: isReconnecting ? 0 : kbpsOf(stream),
    droppedPercent: percent(sent?.outputSkippedFrames, sent?.outputTotalFrames),
    fps: known(stats?.activeFps),
    cpuPercent: known(stats?.cpuUsage),
    renderLagPercent: percent(stats?.renderSkippedFrames, stats?.renderTotalFrames),
    encoderLagPercent: percent(stats?.outputSkippedFrames, stats?.outputTotalFrames),
    memoryMb: known(stats?.memoryUsage),
    freeDiskMb: known(stats?.availableDiskSpace),
  };
  const has: Record<Trouble, boolean> = {
    reconnecting: isReconnecting,
    noData: phase === "running" && figures.kbps !== null && figures.kbps < 1,
    network:
      recentPercent(stream, "outputSkippedFrames", "outputTotalFrames") >= DROPPING_PERCENT ||
      (sent?.outputCongestion ?? 0) >= CONGESTED,
    overload:
      recentPercent(pc, "renderSkippedFrames", "renderTotalFrames") >= LAGGING_PERCENT ||
      recentPercent(pc, "outputSkippedFrames", "outputTotalFrames") >= LAGGING_PERCENT ||
      (figures.cpuPercent ?? 0) >= BUSY_CPU_PERCENT,
    disk: isWritingToDisk && (figures.freeDiskMb ?? Infinity) < LOW_DISK_MB,
  };
  // A dead link drops frames too, and advice about the bitrate would only distract.
  const troubles = TROUBLES.filter((trouble) => has[trouble] && !(trouble === "network" && has.noData));
  return { figures, troubles, verdict: troubles[0] ?? calmVerdict(evidence, figures.kbps) };
}

export type Assessment = ReturnType<typeof assess>;
