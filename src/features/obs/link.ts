import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { LinkInterrupted, ObsRefusal } from "./errors";
import { GATE_EVENTS } from "./gate";
import { createLifecycle, type Line } from "./lifecycle";
import type { LinkState, ObsTarget } from "./linkState";
import { startPolling } from "./polling";
import {
  METER_EVENTS,
  ObsStatus,
  STATE_EVENTS,
  type BatchRequest,
  type BatchResult,
  type ObsEvents,
  type ObsEventType,
  type ObsRequests,
  type ObsRequestType,
  type ObsResponses,
  type ObsServices,
  type ObsSession,
} from "./protocol";
import { keepScreenAwake } from "./wakefulness";

const HEARTBEAT_MS = 1000;

export interface ObsLink {
  store: Readable<LinkState>;
  /** How many commands await their answer. Background work waits for zero. */
  commandsInFlight: Readable<number>;
  /** Resolves once all state is loaded. Rejects with `ConnectError`, and then keeps the link it had. */
  connect(target: ObsTarget): Promise<void>;
  /** Like `connect` for a known OBS: it keeps trying, and reports through `store`. */
  resume(target: ObsTarget): void;
  retryNow(): void;
  disconnect(): void;
  /** Rejects with `ObsRefusal` or `LinkInterrupted`. Nothing is queued for a later connection. */
  request<Type extends ObsRequestType>(type: Type, data?: ObsRequests[Type]): Promise<ObsResponses[Type]>;
  /** One read for many subjects in a single message, with null where OBS refused. */
  requestEach<Type extends ObsRequestType>(
    type: Type,
    subjects: ObsRequests[Type][],
  ): Promise<(ObsResponses[Type] | null)[]>;
  /** OBS runs these in order and to the end, even if the link drops meanwhile. */
  batch(requests: BatchRequest[]): Promise<BatchResult[]>;
  on<Type extends ObsEventType>(type: Type, listener: (event: ObsEvents[Type]) => void): () => void;
  /** Reads a feature's whole state: after each connect, and each collection switch. */
  onLoad(loader: () => Promise<unknown>): void;
  /** Forgets a feature's state: on disconnecting, or turning to another OBS. */
  onReset(reset: () => void): void;
  /** Runs at once and then at the interval, while the link is ready and the app in the foreground. */
  poll(intervalMs: number, task: () => Promise<unknown>): void;
  /** Asks for InputVolumeMeters until the returned function is called. */
  wantMeters(): () => void;
}

export function createObsLink({
  dialObs,
  foreground,
  online,
  keepAwake,
  onDispose,
}: Core & ObsServices): ObsLink {
  const listeners = new Map<ObsEventType, Set<(event: never) => void>>(
    GATE_EVENTS.map((type) => [type, new Set()]),
  );
  const loaders: (() => Promise<unknown>)[] = [];
  const resets: (() => void)[] = [];
  const commandsInFlight = createStore(() => 0);
  let meterWatchers = 0;

  const { store, line, reload, ...controls } = createLifecycle({
    dialObs,
    load: () => Promise.all(loaders.map((loader) => loader())),
    reset: () => resets.forEach((reset) => reset()),
    attach(attached) {
      for (const type of listeners.keys()) forward(attached, type);
      if (meterWatchers > 0) updateSubscriptions();
    },
  });

  function forward({ session, gate }: Line, type: ObsEventType) {
    session.on(type, (event) =>
      gate.passEvent(type, () => listeners.get(type)?.forEach((listener) => listener(event as never))),
    );
  }

  function updateSubscriptions() {
    line()?.session.subscribe(meterWatchers > 0 ? STATE_EVENTS | METER_EVENTS : STATE_EVENTS);
  }

  async function send<Answer>(types: ObsRequestType[], call: (session: ObsSession) => Promise<Answer>) {
    const current = line();
    const isCommand = types.some((type) => !type.startsWith("Get"));
    if (!current || (isCommand && store.getState().status !== "ready")) throw new LinkInterrupted();
    if (isCommand) commandsInFlight.setState((count) => count + 1);
    try {
      return await current.gate.passRequest(() => call(current.session), isCommand);
    } catch (error) {
      const isLoading = error instanceof ObsRefusal && error.code === ObsStatus.notReady;
      if (isLoading && store.getState().status === "ready") reload();
      throw error;
    } finally {
      if (isCommand) commandsInFlight.setState((count) => count - 1);
    }
  }

  const request: ObsLink["request"] = (type, data) => send([type], (session) => session.call(type, data));

  const batch: ObsLink["batch"] = (requests) =>
    send(
      requests.map(({ requestType }) => requestType),
      async (session) => {
        const results = await session.callBatch(requests);
        if (results.some(({ requestStatus }) => requestStatus.code === ObsStatus.notReady)) {
          throw new ObsRefusal(ObsStatus.notReady);
        }
        return results;
      },
    );

  const poll: ObsLink["poll"] = (intervalMs, task) =>
    onDispose(startPolling({ store, foreground }, intervalMs, task));

  poll(HEARTBEAT_MS, async () => {
    const sentAt = Date.now();
    await request("GetStudioModeEnabled");
    store.setState({ roundTripMs: Date.now() - sentAt });
  });

  keepScreenAwake(store, keepAwake);
  for (const signal of [foreground, online])
    onDispose(signal.subscribe((isOn) => isOn && controls.retryNow()));
  onDispose(controls.disconnect);

  return {
    ...controls,
    store,
    commandsInFlight,
    request,
    batch,
    poll,
    onLoad: (loader) => loaders.push(loader),
    onReset: (reset) => resets.push(reset),

    async requestEach(requestType, subjects) {
      if (subjects.length === 0) return [];
      const results = await batch(subjects.map((requestData) => ({ requestType, requestData })));
      return results.map(({ requestStatus, responseData }) =>
        requestStatus.result ? (responseData as never) : null,
      );
    },

    on(type, listener) {
      const current = line();
      if (current && !listeners.has(type)) forward(current, type);
      const ofType = (listeners.get(type) ?? new Set()).add(listener);
      listeners.set(type, ofType);
      return () => void ofType.delete(listener);
    },

    wantMeters() {
      if (++meterWatchers === 1) updateSubscriptions();
      return () => {
        if (--meterWatchers === 0) updateSubscriptions();
      };
    },
  };
}
