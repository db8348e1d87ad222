import { expect, onTestFinished } from "vitest";
import { createStore } from "zustand/vanilla";
import { createCompanion } from "../../../src/features/companion/companion";
import { companionServices } from "../../../src/features/companion/services";
import { startCompanion } from "../companion";
import { eventually } from "../waiting";
import { createTestCore } from "./core";

export const expectRefusal = (call, reason) => expect(call).rejects.toMatchObject({ reason });

/** A companion that stops with the test. */
export async function companionForTest(options = {}) {
  const pc = await startCompanion(options);
  onTestFinished(pc.stop);
  return pc;
}

/** The app's side with its real clients, signed out unless an account is passed. */
export async function startCompanionApp({ core = createTestCore(), ...overrides } = {}) {
  const companion = await createCompanion({
    ...core,
    ...companionServices(),
    lanHosts: async () => ["127.0.0.1"],
    account: { store: createStore(() => ({ status: "signedOut", profile: null })) },
    settings: {},
    ...overrides,
  });
  const status = () => companion.store.getState().status;

  async function pairWith(pc) {
    await companion.pair(pc.address, { code: await pc.newCode(), deviceName: "Kitchen tablet" });
    await eventually(status).toBe("ready");
  }

  const reading = () => companion.readings.getState().latest;
  return {
    ...companion,
    core,
    status,
    pairWith,
    reading,
    lastTrack: () => companion.music.lastTrack.getState().last,
  };
}
