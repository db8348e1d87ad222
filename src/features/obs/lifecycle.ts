import { createBackoff } from "@scenelamp/contract/backoff";
import { createStore } from "zustand/vanilla";
import { sleep, until } from "../../shared/waiting";
import { ConnectError, ignoreObsFailure, ObsRefusal, type ConnectFailure } from "./errors";
import { createGate, type Gate } from "./gate";
import { IDLE_LINK, type ObsTarget } from "./linkState";
import { CloseCode, ObsStatus, type ObsServices, type ObsSession } from "./protocol";

const OLDEST_OBS = 28;
const NOT_READY_RETRY_MS = 400;
const LONGEST_SWITCH_MS = 45_000;
const LONGEST_FIRST_LOAD_MS = 25_000;

export interface Line {
  session: ObsSession;
  gate: Gate;
}

interface LifecycleHooks extends ObsServices {
  /** A new socket is in use. */
  attach(line: Line): void;
  /** Reads all state afresh. */
  load(): Promise<unknown>;
  /** The state at hand belongs to another OBS. */
  reset(): void;
}

/** Connecting, loading, sitting out a collection switch, and coming back after a loss. */
export function createLifecycle(hooks: LifecycleHooks) {
  const store = createStore(() => IDLE_LINK);
  const backoff = createBackoff(() => void redial());
  let target: ObsTarget | null = null;
  /** Where to go back to when a `connect` fails after it has taken the link over. */
  let fallback: ObsTarget | null = null;
  let line: Line | null = null;
  /** Raised whenever work under way is overtaken, so that it stops at its next step. */
  let turn = 0;
  let lastConnect = 0;
  let switchTimer: ReturnType<typeof setTimeout> | undefined;

  function pause() {
    turn++;
    clearTimeout(switchTimer);
    line?.gate.shut();
  }

  function hangUp() {
    pause();
    const closing = line;
    line = null;
    closing?.session.close();
  }

  function lose(failure: ConnectFailure) {
    hangUp();
    const hopeless = failure === "authentication" || failure === "kicked";
    store.setState({ status: hopeless ? "stopped" : "reconnecting", failure, roundTripMs: null });
    if (!hopeless) backoff.schedule();
    else if (fallback === target) fallback = null;
  }

  const loseBy = (error: unknown) => lose(error instanceof ConnectError ? error.reason : "unreachable");

  async function load({ session, gate }: Line): Promise<void> {
    pause();
    gate.open();
    const myTurn = turn;
    try {
      const { obsVersion } = await gate.passRequest(() => session.call("GetVersion"));
      if (parseInt(obsVersion, 10) < OLDEST_OBS) throw new ConnectError("outdated");
      await hooks.load();
      if (myTurn !== turn) return;
      backoff.reset();
      store.setState({ status: "ready", loaded: true, failure: null, obsVersion });
    } catch (error) {
      if (error instanceof ObsRefusal && error.code === ObsStatus.notReady) {
        await sleep(NOT_READY_RETRY_MS);
        if (myTurn === turn) return load({ session, gate });
      } else if (myTurn === turn) {
        loseBy(error);
        if (!(error instanceof ConnectError)) ignoreObsFailure(error);
      }
    }
  }

  function markSwitching() {
    if (store.getState().status === "ready") store.setState({ status: "switching" });
  }

  function reload() {
    markSwitching();
    if (line) void load(line);
  }

  function sitOutSwitch() {
    pause();
    markSwitching();
    switchTimer = setTimeout(() => lose("unreachable"), LONGEST_SWITCH_MS);
  }

  function adopt(session: ObsSession) {
    const whileCurrent =
      <Value>(handle: (value: Value) => void) =>
      (value: Value) => {
        if (line?.session === session) handle(value);
      };
    line = { session, gate: createGate(() => lose("unreachable")) };
    session.onClose(whileCurrent((code) => lose(code === CloseCode.kicked ? "kicked" : "unreachable")));
    session.on(
      "ExitStarted",
      whileCurrent(() => lose("unreachable")),
    );
    session.on("CurrentSceneCollectionChanging", whileCurrent(sitOutSwitch));
    session.on("CurrentSceneCollectionChanged", whileCurrent(reload));
    hooks.attach(line);
    void load(line);
  }

  async function redial() {
    if (!target) return;
    const myTurn = ++turn;
    try {
      const session = await hooks.dialObs(target);
      if (myTurn === turn) adopt(session);
      else session.close();
    } catch (error) {
      if (myTurn === turn) loseBy(error);
    }
  }

  function aimAt(next: ObsTarget | null) {
    hangUp();
    backoff.reset();
    lastConnect++;
    const isSameObs = next !== null && next.id === target?.id;
    target = next;
    if (isSameObs) return store.setState({ status: "connecting", failure: null });
    store.setState(next ? { ...IDLE_LINK, status: "connecting", targetId: next.id } : IDLE_LINK);
    hooks.reset();
  }

  async function connect(next: ObsTarget) {
    const myConnect = ++lastConnect;
    // Dialled first, so that a mistyped address does not cost a working link.
    const session = await hooks.dialObs(next);
    if (myConnect !== lastConnect) {
      session.close();
      throw new ConnectError("unreachable");
    }
    aimAt(next);
    adopt(session);
    // An OBS that is still starting can swallow a request, so one lost socket is not the end.
    await until(
      store,
      ({ status, failure }) =>
        target !== next || status === "ready" || (failure ?? "unreachable") !== "unreachable",
      LONGEST_FIRST_LOAD_MS,
    );
    if (target !== next) throw new ConnectError("unreachable");
    const { status, failure } = store.getState();
    if (status !== "ready") {
      resume(fallback);
      throw new ConnectError(failure ?? "unreachable");
    }
    fallback = next;
  }

  function resume(next: ObsTarget | null) {
    fallback = next;
    aimAt(next);
    void redial();
  }

  /** Also overtakes a dial under way, which may be left over from before the device slept. */
  function retryNow() {
    if (line || store.getState().status !== "reconnecting") return;
    backoff.reset();
    void redial();
  }

  return {
    store,
    line: () => line,
    connect,
    resume,
    reload,
    retryNow,
    disconnect: () => resume(null),
  };
}
