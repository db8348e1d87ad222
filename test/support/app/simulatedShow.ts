import { onTestFinished, vi } from "vitest";
import { openSession } from "../../../src/features/demo/studio/session";
import { createStudio } from "../../../src/features/demo/studio/studio";
import { createHealth } from "../../../src/features/health/health";
import { createMixer } from "../../../src/features/mixer/mixer";
import { createObsLink } from "../../../src/features/obs";
import { createOutputs } from "../../../src/features/outputs/outputs";
import { TEST_CANVAS, testCollections } from "../obs/collections";
import { createEditing } from "../obs/fake/editing";
import { createFaults } from "../obs/fake/faults";
import { createFakeService } from "../obs/fake/service";
import { pass } from "../waiting";
import { createTestCore } from "./core";

/** The fake OBS without its socket, so that it runs on a fake clock. */
function createPc(options) {
  const studio = createStudio({
    collections: testCollections(options),
    canvas: TEST_CANVAS,
    fps: 60,
    kbps: 6000,
  });
  const { world } = studio;
  Object.assign(studio.handlers, createEditing(studio).handlers);
  const faults = createFaults(world);
  const requests = [];
  const wired = {
    world: {
      ...world,
      listen: (hear) => world.listen((event) => faults.passEvent(event, () => hear(event))),
    },
    answer(request) {
      requests.push(request);
      return faults.passRequest(request.requestType, { ...request.requestData }, () =>
        studio.answer(request),
      );
    },
  };
  const pc = {
    ...faults.controls,
    world,
    outputs: studio.outputs,
    service: createFakeService(studio),
    call: (requestType, requestData) => studio.answer({ requestType, requestData }),
    received: (type) =>
      requests.filter(({ requestType }) => requestType === type).map(({ requestData }) => requestData),
    dialObs: async () => ({ ...openSession(wired), onClose: (closed) => (pc.drop = () => closed(1006)) }),
  };
  return pc;
}

/** Outputs, health and mixer on a real link to a simulated PC. `before` runs ahead of the connect. */
export async function openShow({ before = () => {}, device = {}, ...options } = {}) {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const core = createTestCore(device);
  const pc = createPc(options);
  const obs = createObsLink({ ...core, dialObs: pc.dialObs });
  const outputs = createOutputs({ ...core, obs });
  const health = createHealth({ ...core, obs, outputs });
  const mixer = await createMixer({ ...core, obs });
  const connect = (id) => obs.connect({ id, url: "ws://127.0.0.1", password: "" });
  await before(pc);
  await connect("desk");
  await pass(0);
  return { ...core, pc, obs, outputs, health, mixer, connect };
}

/** A show that has been streaming for a minute. */
export const openLiveShow = () =>
  openShow({
    async before(pc) {
      await pc.call("StartStream");
      await pass(60_000 + pc.world.pace.outputStartMs);
    },
  });
