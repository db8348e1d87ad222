import { expect, onTestFinished, test, vi } from "vitest";
import { BridgeError } from "../../src/features/lights/bridges";
import { hueBridges } from "../../src/features/lights/hue/hueBridges";
import { PAIRING_MS, waitForKey } from "../../src/features/lights/pairing";
import { waitUntil } from "../support/waiting";
import { bridgeForTest, NO_COMPANION, pairedLights, patiently, startLights } from "./rig";

const SECRET = "lights.key.ecb5fafffe0a1b2c";

test("pairs once the button is pressed, and keeps the key in the secure store alone", async () => {
  const bridge = await bridgeForTest();
  const { core, lights, state } = await startLights();
  const pairing = lights.pair(await lights.identify(bridge), patiently);
  await waitUntil(() => bridge.requests.some(({ method }) => method === "POST"));
  expect(state().bridge).toBeNull();

  bridge.isButtonPressed = true;
  expect(await pairing).toBe(true);
  const [key] = bridge.keys;
  expect(await core.secrets.get(SECRET)).toBe(key);
  expect(await core.storage.get("lights")).toContain("Hue Bridge");
  expect(await core.storage.get("lights")).not.toContain(key);
});

test("gives up when the countdown ends, and stops asking when the user leaves", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const requestKey = vi.fn(() => Promise.reject(new BridgeError("buttonNotPressed")));
  const timedOut = waitForKey({ requestKey }, {}, patiently).catch((error) => error.problem);
  await vi.advanceTimersByTimeAsync(PAIRING_MS);
  expect(await timedOut).toBe("buttonNotPressed");

  requestKey.mockClear();
  const leaving = new AbortController();
  const left = waitForKey({ requestKey }, {}, leaving.signal);
  leaving.abort();
  await vi.advanceTimersByTimeAsync(PAIRING_MS);
  expect(await left).toBeNull();
  expect(requestKey).toHaveBeenCalledOnce();
});

test("a restart shows the last lights before any call, and controls them", async () => {
  const { core, bridge } = await pairedLights();
  await waitUntil(async () => (await core.storage.get("lights")).includes("Shelf"));
  bridge.requests.length = 0;
  const { lights, named } = await startLights({ device: { storage: core.storage, secrets: core.secrets } });
  expect(bridge.requests).toEqual([]);
  expect(await lights.setOn(named("Shelf").id, true)).toBe(true);
  expect(bridge.stateOf("Shelf").on).toBe(true);
});

test("a device restored without its keychain is asked to pair again", async () => {
  const { core } = await pairedLights();
  const { lights, state } = await startLights({ device: { storage: core.storage } });
  await lights.refresh();
  expect(state().problem).toBe("keyRevoked");
});

test("unpairing forgets the key and the lights", async () => {
  const { core, lights, state } = await pairedLights();
  const late = lights.refresh();
  await lights.unpair();
  await late;
  expect(state()).toMatchObject({ bridge: null, targets: [], problem: null });
  expect(await core.secrets.get(SECRET)).toBeNull();
});

test("keeps the key from another bridge at the old address, and follows its own without the button", async () => {
  const { bridge, lights, state, named } = await pairedLights();
  lights.star(named("Shelf").id);
  const moved = Object.assign(await bridgeForTest(), { keys: bridge.keys });
  bridge.fault = "drop";
  await lights.refresh();
  Object.assign(bridge, { fault: null, id: "001788FFFE999999", requests: [] });
  await lights.refresh();
  expect(state().problem).toBe("otherBridge");
  expect(await lights.rejoin(await lights.identify(bridge))).toBe(false);
  expect(new Set(bridge.requests.map(({ path }) => path))).toEqual(new Set(["/api/config"]));

  expect(await lights.rejoin(await lights.identify(moved))).toBe(true);
  expect(state()).toMatchObject({
    problem: null,
    bridge: { port: moved.port },
    starredId: named("Shelf").id,
  });
});

test.each([
  ["drop", "unreachable"],
  [{ status: 200, text: "<html>Router</html>" }, "notABridge"],
  [{ status: 404, text: "{}" }, "notABridge"],
])("an address that answers %j is %s", async (fault, problem) => {
  const bridge = Object.assign(await bridgeForTest(), { fault });
  await expect(hueBridges(NO_COMPANION).identify(bridge)).rejects.toMatchObject({ problem });
});

test("a probe tells a bridge from another device and from silence", async () => {
  const bridge = await bridgeForTest();
  const address = { host: bridge.host, port: bridge.port };
  const probe = () => hueBridges(NO_COMPANION).search.probe(address, new AbortController().signal);
  expect(await probe()).toEqual({ ...address, name: "Hue Bridge" });
  bridge.fault = { status: 401, text: "Sign in to your printer" };
  expect(await probe()).toBeNull();
  bridge.fault = "drop";
  await expect(probe()).rejects.toMatchObject({ problem: "unreachable" });
});
