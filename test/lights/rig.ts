import { onTestFinished } from "vitest";
import { hueBridges } from "../../src/features/lights/hue/hueBridges";
import { openLights } from "../../src/features/lights/lights";
import { createTestCore } from "../support/app/core";
import { startFakeBridge } from "../support/hue";

export const NO_COMPANION = { isPaired: () => false };
export const patiently = new AbortController().signal;

export async function bridgeForTest(options) {
  const bridge = await startFakeBridge(options);
  onTestFinished(bridge.stop);
  return bridge;
}

export async function startLights({ device = {}, bridges = hueBridges(NO_COMPANION) } = {}) {
  const core = createTestCore(device);
  const lights = await openLights({ ...core, lanHosts: async () => ["127.0.0.1"] }, bridges);
  const named = (name) => lights.store.getState().targets.find((target) => target.name === name);
  return { core, lights, named, state: lights.store.getState };
}

export async function pairedLights() {
  const bridge = await bridgeForTest();
  const app = await startLights();
  bridge.isButtonPressed = true;
  await app.lights.pair(await app.lights.identify(bridge), patiently);
  bridge.isButtonPressed = false;
  return { ...app, bridge };
}
