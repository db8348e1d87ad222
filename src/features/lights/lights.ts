import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import type { Phrase } from "../../i18n/translator";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { readSecret } from "../../shared/keychain";
import type { LanServices } from "../../shared/lan/services";
import { openRecord, STORAGE_FAILED } from "../../shared/storedRecord";
import {
  BridgeError,
  problemOf,
  type Bridge,
  type BridgeProblem,
  type BridgeSession,
  type LightBridges,
} from "./bridges";
import { createCommandQueue } from "./commandQueue";
import { applyChange, dimming, targetsOf, type LightChange, type LightTarget } from "./lighting";
import { waitForKey } from "./pairing";
import { SAVED_LIGHTS, secretNameOf, type SavedLights } from "./saved";

/** The time stamp shows minutes, so an unchanged reading need not be saved more often. */
const STAMP_EVERY_MS = 60_000;

/** What was asked for and is not confirmed yet is laid over the lights. */
export interface LightsState extends SavedLights {
  /** Rooms, then lights. */
  targets: LightTarget[];
  /** Why the values are old, if they are. */
  problem: BridgeProblem | null;
}

const noKey = () => Promise.reject(new BridgeError("keyRevoked"));
/** A device restored from a backup has the bridge's address, and not its key. */
const keyless = (): BridgeSession => ({ read: noKey, change: noKey });

export async function openLights(needs: Core & LanServices, bridges: LightBridges) {
  const { secrets, toasts } = needs;
  const saved = await openRecord(needs, SAVED_LIGHTS);
  const store = createStore<LightsState>(() => ({ ...saved.getState(), targets: [], problem: null }));
  let session = await resume(saved.getState().bridge);
  let changesMade = 0;

  async function resume(bridge: Bridge | null) {
    const key = bridge && (await readSecret(secrets, secretNameOf(bridge)));
    return bridge && key ? bridges.open(bridge, key) : keyless();
  }

  const complain = (text: Phrase) => toasts.show({ tone: "error", topic: "lights", text });

  const commands = createCommandQueue({
    async deliver(target, change) {
      await session.change(target, change);
      changesMade++;
      saved.setState(({ lighting }) => ({ lighting: applyChange(lighting, target.id, change) }));
    },
    onRefused({ name }, error) {
      complain((t) =>
        t("lights.notChanged", { name, reason: t(`lights.problems.${problemOf(error)}.title`) }),
      );
      void refresh();
    },
  });

  function request(id: string, change: LightChange) {
    const target = store.getState().targets.find((candidate) => candidate.id === id);
    // A bridge would report success even for a lamp that it cannot reach.
    if (target?.reachable) return commands.add(target, change);
    complain((t) => (target ? t("lights.outOfReach", { name: target.name }) : t("lights.gone")));
    return Promise.resolve(false);
  }

  function show() {
    const state = saved.getState();
    const lighting = commands.store
      .getState()
      .reduce((before, { target, change }) => applyChange(before, target.id, change), state.lighting);
    store.setState(({ targets }) => ({
      ...state,
      lighting,
      targets: replaceEqualDeep(targets, targetsOf(lighting)),
    }));
  }
  saved.subscribe(show);
  commands.store.subscribe(show);
  needs.onDispose(commands.clear);
  show();

  async function refresh() {
    const asked = { session, changesMade };
    try {
      const reading = await session.read();
      if (session !== asked.session) return;
      store.setState({ problem: null });
      // A reading that a command has overtaken would flip its control back.
      if (changesMade !== asked.changesMade) return;
      const last = saved.getState();
      const lighting = replaceEqualDeep(last.lighting, reading);
      const isStampDue = Math.abs(Date.now() - (last.readAt ?? 0)) >= STAMP_EVERY_MS;
      if (lighting !== last.lighting || isStampDue) saved.setState({ lighting, readAt: Date.now() });
    } catch (error) {
      if (session === asked.session) store.setState({ problem: problemOf(error) });
    }
  }

  async function adopt(bridge: Bridge | null, next: BridgeSession) {
    const former = saved.getState().bridge;
    const isSame = former?.id === bridge?.id;
    commands.clear();
    session = next;
    saved.setState(isSame ? { bridge } : { ...SAVED_LIGHTS.initial, bridge });
    store.setState({ problem: null });
    if (former && !isSame)
      await secrets.remove(secretNameOf(former)).catch(() => toasts.show(STORAGE_FAILED));
    if (bridge) await refresh();
  }

  /** Follows the paired bridge to a new address. False if it is another bridge, or wants its button pressed. */
  async function rejoin(found: Bridge) {
    const former = saved.getState().bridge;
    if (former?.id !== found.id) return false;
    const bridge = { ...found, httpsOnly: found.httpsOnly || former.httpsOnly };
    const next = await resume(bridge);
    const isWorking = await next.read().then(Boolean, () => false);
    if (isWorking) await adopt(bridge, next);
    return isWorking;
  }

  /** Waits for the bridge's button. False if the signal ends the wait. */
  async function pair(bridge: Bridge, signal: AbortSignal) {
    const key = await waitForKey(bridges, bridge, signal);
    if (key === null || signal.aborted) return false;
    await secrets.set(secretNameOf(bridge), key).catch(() => {
      throw new BridgeError("keyNotSaved");
    });
    await adopt(bridge, bridges.open(bridge, key));
    return true;
  }

  return {
    store: store as Readable<LightsState>,
    lanHosts: needs.lanHosts,
    search: bridges.search,
    identify: bridges.identify,
    rejoin,
    pair,
    unpair: () => adopt(null, keyless()),
    refresh,
    /** False if it was not done, which a toast has then explained. */
    setOn: (id: string, on: boolean) => request(id, { on }),
    setBrightness: (id: string, level: number) => request(id, dimming(store.getState().lighting, id, level)),
    star: (starredId: string | null) => saved.setState({ starredId }),
  };
}

export type Lights = Awaited<ReturnType<typeof openLights>>;
