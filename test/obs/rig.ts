import { vi } from "vitest";
import { ConnectError, createObsLink, LinkInterrupted, ObsRefusal } from "../../src/features/obs";
import { createTestCore } from "../support/app/core";
import { pass } from "../support/waiting";

export const STUDIO = { id: "studio", url: "ws://studio", password: "" };
export const LAPTOP = { id: "laptop", url: "ws://laptop", password: "" };

const DIAL_TIMEOUT_MS = 5000;

/** A PC without sockets, so that hours can pass on a fake clock. */
function createScriptedPc() {
  const sessions = new Set();
  const whileFrozen = [];
  const pc = {
    sessions,
    dials: [],
    /** Every request that left the device, whether or not OBS was awake for it. */
    sent: [],
    refusal: null,
    version: "31.0.0",
    isLoading: false,
    isFrozen: false,
    ignored: new Set(),
    scene: "Gameplay",
    emit: (type, data) => [...sessions].forEach((session) => session.emit(type, data)),
    close: (code) => [...sessions].forEach((session) => session.end(code)),
    thaw() {
      pc.isFrozen = false;
      whileFrozen.splice(0).forEach((wake) => wake());
    },
  };

  async function call(type) {
    pc.sent.push(type);
    if (pc.isFrozen) await new Promise((wake) => whileFrozen.push(wake));
    if (pc.ignored.delete(type)) await new Promise(() => {});
    if (pc.isLoading) throw new ObsRefusal(207);
    return { obsVersion: pc.version, sceneName: pc.scene };
  }

  async function dialObs({ url }) {
    pc.dials.push({ url, at: Date.now() });
    if (pc.isFrozen) {
      await new Promise((giveUp) => setTimeout(giveUp, DIAL_TIMEOUT_MS));
      throw new ConnectError("unreachable");
    }
    if (pc.refusal) throw new ConnectError(pc.refusal);
    const listeners = [];
    const session = {
      url,
      mask: null,
      call: (type) => (sessions.has(session) ? call(type) : Promise.reject(new LinkInterrupted())),
      callBatch: () => Promise.resolve([]),
      on: (type, listener) => listeners.push({ type, listener }),
      emit: (type, data) => listeners.forEach((entry) => entry.type === type && entry.listener(data)),
      onClose: (listener) => session.on("close", listener),
      subscribe: (mask) => (session.mask = mask),
      close: () => sessions.delete(session),
      end: (code) => session.close() && session.emit("close", code),
    };
    sessions.add(session);
    return session;
  }

  return { pc, dialObs };
}

/** A link to a scripted PC, with one small feature that follows the program scene. */
export function createRig() {
  vi.useFakeTimers();
  const { pc, dialObs } = createScriptedPc();
  const screen = { locks: 0 };
  const core = createTestCore({
    keepAwake() {
      screen.locks++;
      return () => screen.locks--;
    },
  });
  const link = createObsLink({ ...core, dialObs });
  const seen = { scene: null, removals: 0 };
  link.onLoad(async () => (seen.scene = (await link.request("GetCurrentProgramScene")).sceneName));
  link.onReset(() => (seen.scene = null));
  link.on("CurrentProgramSceneChanged", ({ sceneName }) => (seen.scene = sceneName));
  link.on("SceneRemoved", () => seen.removals++);
  const tap = () =>
    link.request("SetCurrentProgramScene", { sceneName: "Ending" }).then(
      () => "done",
      (error) => error.constructor.name,
    );
  return { pc, core, link, seen, screen, tap, status: () => link.store.getState().status };
}

export async function connectedRig() {
  const rig = createRig();
  await rig.link.connect(STUDIO);
  await pass(0);
  return rig;
}
