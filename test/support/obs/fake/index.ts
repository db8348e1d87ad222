import { setTimeout as sleep } from "node:timers/promises";
import { CloseCode, type BatchRequest } from "../../../../src/features/obs";
import type { StudioPlan } from "../../../../src/features/demo/studio/plan";
import { refuse, Status } from "../../../../src/features/demo/studio/requests";
import { DEMO_SHOW } from "../../../../src/features/demo/studio/show";
import { asResult, createStudio } from "../../../../src/features/demo/studio/studio";
import { announceRemoved } from "../../../../src/features/demo/studio/collections";
import { air, airedInputs, type StudioEvent } from "../../../../src/features/demo/studio/world";
import { reservePort } from "../../loopback";
import { TEST_CANVAS, testCollections } from "../collections";
import { TEST_FPS, TEST_KBPS, type ObsHandle, type ObsOptions } from "../handle";
import { converse } from "./conversation";
import { createEditing } from "./editing";
import { createFaults, type Fields } from "./faults";
import { createListener } from "./listener";
import { createFakeService } from "./service";
import { VERSIONS, type Version } from "./versions";

const REMOVALS_TO_EXIT_MS = 200;
const ONLY_IN_A_BATCH = 206;
/** As the sample OBS, the fake runs for days. */
const LONGEST_LOG = 50_000;

interface FakeObsOptions extends ObsOptions {
  /** One loopback address. */
  host?: string;
  /** "v4" is the old protocol, which takes the socket and sends no Hello. */
  version?: keyof typeof VERSIONS | "v4";
  /** The demo's illustrated show, already streaming, in place of the test collections. */
  demo?: boolean;
  /** Adds a transition of this fixed length, named "Stinger". */
  stingerMs?: number;
  replayBuffer?: boolean;
  virtualCamera?: boolean;
}

interface ReceivedRequest {
  type: string;
  data: Fields;
  at: number;
  /** The execution type of the batch that it came in. */
  batch?: number;
}

function testPlan(options: FakeObsOptions): StudioPlan {
  const { canvas = TEST_CANVAS, fps = TEST_FPS, kbps = TEST_KBPS, stingerMs } = options;
  const [main, ...others] = testCollections(options);
  return { collections: [{ ...main, stingerMs }, ...others], canvas, fps, kbps };
}

/** The simulated studio behind a real socket, with every way in which OBS and a network misbehave. */
export async function startFakeObs(options: FakeObsOptions = {}) {
  const { host = "127.0.0.1", password = "", version: versionName = "current" } = options;
  const version: Version = VERSIONS[versionName === "v4" ? 27 : versionName];
  const studio = createStudio(options.demo ? DEMO_SHOW : testPlan(options));
  const { world, outputs, handlers } = studio;
  const editing = createEditing(studio);
  const faults = createFaults(world);
  const requests: ReceivedRequest[] = [];
  const hazards: ReceivedRequest[] = [];
  const logins: boolean[] = [];
  let phase: "loading" | "running" | "quitting" = "running";

  Object.assign(handlers, editing.handlers);
  Object.assign(handlers, version.adapt?.({ ...handlers }));
  outputs.replayBuffer.setUp.isAvailable = options.replayBuffer ?? true;
  outputs.virtualCamera.setUp.isAvailable = options.virtualCamera ?? true;

  const isGuarding = () => phase === "loading" || (version.guardsItself && isTearingDown());
  const isTearingDown = () => phase === "quitting" || world.isSwitchingCollection;

  function answer(request: BatchRequest, batch?: number) {
    const received = { type: request.requestType, data: { ...request.requestData }, at: Date.now(), batch };
    if (requests.push(received) > LONGEST_LOG) requests.shift();
    if (isTearingDown()) hazards.push(received);
    const act = async () => {
      if (isGuarding()) refuse(Status.notReady);
      if (received.type === "Sleep" && batch === undefined) refuse(ONLY_IN_A_BATCH);
      return studio.answer(request);
    };
    return asResult(faults.passRequest(received.type, received.data, act));
  }

  function passEvent(event: StudioEvent, send: () => void) {
    if (isGuarding() && event.type !== "ExitStarted") return;
    if (!version.reportsReconnects && String(event.data?.outputState).includes("RECONNECT")) return;
    faults.passEvent(event, send);
  }

  const listener = createListener(host, (wire) => {
    if (versionName === "v4") return;
    const onIdentify = (isAccepted: boolean) => logins.push(isAccepted);
    converse(wire, { world, version, password: obs.password, answer, passEvent, onIdentify });
  });
  const port = await listener.open(options.port ?? (await reservePort()));

  async function kill() {
    await listener.close();
    world.cancelTimers();
    world.isSwitchingCollection = false;
    studio.switching.abandon();
    air(world, world.collection.program);
    for (const output of Object.values(outputs)) {
      output.enter("STOPPED");
      output.counters.reset();
    }
  }

  async function quit() {
    if (!listener.isOpen()) return;
    phase = "quitting";
    world.collection.sources.forEach((source) => announceRemoved(world, source));
    await sleep(REMOVALS_TO_EXIT_MS);
    world.emit("ExitStarted");
    await listener.dismiss(CloseCode.goingAway, "Server stopping.");
    await kill();
  }

  const call: ObsHandle["call"] = async (requestType, requestData) => {
    const reply = await studio.answer({ requestType, requestData });
    return (reply && JSON.parse(JSON.stringify(reply, version.omitUnknown))) as never;
  };

  const obs = {
    url: `ws://${host.includes(":") ? `[${host}]` : host}:${port}`,
    host,
    port,
    password,
    call,
    quit,
    /** Ends without a word, as in a crash. */
    kill,
    stop: kill,
    /** With `loadingMs`, it takes sockets at once and answers 207 for that long. */
    async restart({ loadingMs = 0 } = {}) {
      await quit();
      phase = loadingMs > 0 ? "loading" : "running";
      if (loadingMs > 0) world.after(loadingMs, () => (phase = "running"));
      await listener.open(port);
    },
    kick: () => listener.dismiss(CloseCode.kicked, "Your session has been invalidated."),
    /** For later handshakes. Open sockets stay, so follow it with `drop` or `restart`. */
    setPassword(next: string): void {
      obs.password = next;
    },
    service: createFakeService(studio),
    ...listener.controls,
    ...faults.controls,
    ...editing.byMouse,
    emit: world.emit,
    pace: world.pace,

    requests,
    /** The data of the requests of one type. */
    received: (type: string) => requests.filter((request) => request.type === type).map(({ data }) => data),
    /** Requests that came during a collection switch or a quit, when they can crash real OBS. */
    hazards,
    /** Whether each Identify was accepted. */
    logins,
    /** What is really on air: the scene, and the inputs that show in it, top first. */
    viewers: () => ({
      scene: world.aired.scene.name,
      sources: airedInputs(world)
        .map(({ name }) => name)
        .reverse(),
    }),
  };
  return obs satisfies ObsHandle;
}
