import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import { featureContext } from "../../shared/featureContext";
import { withEntry, withoutEntry } from "../../shared/maps";
import { ignoreObsFailure, ObsRefusal, type ObsLink } from "../obs";
import { nextShot, type Frame, type Watch } from "./schedule";

export const PICTURE_KINDS = {
  monitor: { maxWidth: 960, intervalMs: 1000 },
  thumbnail: { maxWidth: 320, intervalMs: 2000 },
} as const;

const JPEG_QUALITY = 55;
/** A screenshot takes OBS's graphics lock, so all but a missing picture leave it room to render. */
const REST_MS = 40;
/** About as long as a tap lasts. */
const TOUCH_HOLD_MS = 250;
const QUICK_SHOT_MS = 80;
const FRAMES_KEPT = 256;

const isMonitor = ({ intervalMs }: Watch) => intervalMs === PICTURE_KINDS.monitor.intervalMs;

/** Takes one screenshot at a time, of what is on screen, and stands back for commands. */
export function createPictures({ obs, foreground, onDispose }: Core & { obs: ObsLink }) {
  const frames = createStore<ReadonlyMap<string, Frame>>(() => new Map());
  const watches = new Set<Watch>();
  const outdated = new Set<string>();
  let isShooting = false;
  let restUntil = 0;
  let lastShotEndedAt = 0;
  let monitorShotMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function keep(source: string, frame: Frame) {
    // Moved to the end, so that the first entry is always the one refreshed longest ago.
    const kept = withEntry(withoutEntry(frames.getState(), source), source, frame);
    const [oldest = source] = kept.keys();
    frames.setState(kept.size > FRAMES_KEPT ? withoutEntry(kept, oldest) : kept, true);
  }

  /** A quitting OBS refuses a screenshot before the link drops, so one refusal does not blank a picture. */
  function keepRefusal({ source, width }: Watch, askedAt: number) {
    const last = frames.getState().get(source);
    keep(source, { uri: last && !last.wasRefused ? last.uri : null, width, askedAt, wasRefused: true });
  }

  async function shoot(watch: Watch) {
    const { source, width } = watch;
    const askedAt = Date.now();
    isShooting = true;
    outdated.delete(source);
    try {
      // A height as well would stretch the picture.
      const { imageData } = await obs.request("GetSourceScreenshot", {
        sourceName: source,
        imageFormat: "jpeg",
        imageWidth: width,
        imageCompressionQuality: JPEG_QUALITY,
      });
      keep(source, { uri: imageData, width, askedAt });
      if (isMonitor(watch)) monitorShotMs = Date.now() - askedAt;
    } catch (error) {
      if (error instanceof ObsRefusal) keepRefusal(watch, askedAt);
      ignoreObsFailure(error);
    } finally {
      isShooting = false;
      lastShotEndedAt = Date.now();
      restUntil = Math.max(restUntil, lastShotEndedAt + REST_MS);
      wakeIn(0);
    }
  }

  function wakeIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(advance, delayMs);
  }

  const isFree = () =>
    !isShooting &&
    obs.store.getState().status === "ready" &&
    foreground.getState() &&
    obs.commandsInFlight.getState() === 0;

  function advance() {
    const now = Date.now();
    const shot = isFree() ? nextShot(watches, frames.getState(), outdated, now) : undefined;
    if (!shot) return;
    if (restUntil > now + TOUCH_HOLD_MS) restUntil = now;
    const waitMs = shot.isUrgent && !outdated.has(shot.source) ? 0 : Math.max(shot.dueAt, restUntil) - now;
    if (waitMs > 0) wakeIn(waitMs);
    else void shoot(shot);
  }

  obs.on("SceneNameChanged", ({ oldSceneName, sceneName }) => {
    const frame = frames.getState().get(oldSceneName);
    if (frame) frames.setState((all) => withEntry(withoutEntry(all, oldSceneName), sceneName, frame), true);
  });
  obs.store.subscribe(advance);
  obs.commandsInFlight.subscribe(() => {
    // The expected tap has come, so its pause is over.
    restUntil = lastShotEndedAt + REST_MS;
    // Not at once: the command's result decides which picture is needed most.
    wakeIn(0);
  });
  onDispose(foreground.subscribe(advance));
  onDispose(() => clearTimeout(timer));

  return {
    frames,
    watch(watch: Watch) {
      watches.add(watch);
      advance();
      return () => void watches.delete(watch);
    },
    /** Retakes these pictures as soon as they are on screen. */
    refresh(sources: Iterable<string>) {
      for (const source of sources) outdated.add(source);
      advance();
    },
    /**
     * A finger is down on this scene. On a quick link its sharp picture is there by the time the finger
     * lifts; on a slow one pictures pause, so that OBS's answer does not queue behind one.
     */
    expectTap(source?: string) {
      restUntil = Date.now() + TOUCH_HOLD_MS;
      const width = Math.max(0, ...[...watches].filter(isMonitor).map((watch) => watch.width));
      if (source !== undefined && width > 0 && monitorShotMs < QUICK_SHOT_MS && isFree()) {
        void shoot({ source, width, intervalMs: PICTURE_KINDS.monitor.intervalMs });
      }
    },
    forgetAll() {
      outdated.clear();
      frames.setState(new Map(), true);
      advance();
    },
  };
}

export type Pictures = ReturnType<typeof createPictures>;

export const [PicturesContext, usePictures] = featureContext<Pictures>("pictures");
