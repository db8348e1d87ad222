import type { Core } from "../../shared/core";
import type { ObsLink } from "../obs";
import { FLOOR_DB, type Sound } from "./channels";

/** OBS's "fast" decay. */
const FALL_DB_PER_MS = 23.5 / 1000;
const PEAK_HOLD_MS = 1500;
/** OBS reports twenty times a second. After this long without a word, a standing bar would be a lie. */
const STALE_MS = 700;

interface Level {
  db: number;
  peakDb: number;
  peakAt: number;
}

/** By input name. A silent input has no entry. */
export type Levels = ReadonlyMap<string, Level>;

/** For each speaker channel, linear: the RMS and the peak after the fader, and the peak before it. */
type MeterEntry = { inputName: string; inputLevelsMul: number[][] } | null;

function loudnessDb(speakers: number[][], { isMuted, volumeDb }: Sound) {
  const loudest = (index: number) =>
    20 * Math.log10(Math.max(0, ...speakers.map((levels) => levels[index] ?? 0)));
  // A muted input is silent after the fader, so its meter shows what unmuting would send.
  return Math.min(isMuted ? loudest(2) + volumeDb : loudest(1), 0);
}

function follow(last: Level | undefined, heardDb: number, now: number, sinceLastMs: number): Level {
  const db = Math.max(heardDb, (last?.db ?? FLOOR_DB) - sinceLastMs * FALL_DB_PER_MS, FLOOR_DB);
  const holdsPeak = last && last.peakDb > db && now - last.peakAt < PEAK_HOLD_MS;
  return holdsPeak ? { ...last, db } : { db, peakDb: db, peakAt: now };
}

interface Needs extends Pick<Core, "foreground"> {
  obs: ObsLink;
  sounds: () => ReadonlyMap<string, Sound>;
}

/** Reports levels until the returned function is called. OBS sends them only while the app is in front. */
export function watchLevels({ obs, foreground, sounds }: Needs, show: (levels: Levels) => void) {
  let levels: Levels = new Map();
  let lastAt = 0;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let release: (() => void) | undefined;

  function subscribe(isWanted: boolean) {
    release?.();
    release = isWanted ? obs.wantMeters() : undefined;
  }

  const stopListening = obs.on("InputVolumeMeters", ({ inputs }) => {
    const now = performance.now();
    const heard = new Map((inputs as MeterEntry[]).map((entry) => [entry?.inputName, entry?.inputLevelsMul]));
    const next = new Map<string, Level>();
    for (const [name, sound] of sounds()) {
      const level = follow(levels.get(name), loudnessDb(heard.get(name) ?? [], sound), now, now - lastAt);
      if (level.peakDb > FLOOR_DB) next.set(name, level);
    }
    lastAt = now;
    show((levels = next));
    clearTimeout(staleTimer);
    staleTimer = setTimeout(() => show((levels = new Map())), STALE_MS);
  });
  const stopFollowing = foreground.subscribe(subscribe);
  subscribe(foreground.getState());

  return () => {
    stopListening();
    stopFollowing();
    subscribe(false);
    clearTimeout(staleTimer);
  };
}
