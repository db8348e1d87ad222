import { beforeAll, expect, test } from "vitest";
import { SIGNIFY_ROOTS } from "../../companion/src/hue";
import { createLights, lightServices } from "../../src/features/lights/services";
import { startCompanionApp, companionForTest } from "../support/app/companion";
import { issueCertificates } from "../support/hue/certificates";
import { bridgeForTest, patiently } from "./rig";

const OURS = "ecb5fafffe0a1b2c";
const NEIGHBOURS = "001788fffe999999";
let root, issued;

beforeAll(async () => {
  ({ root, issued } = await issueCertificates([OURS, OURS.toUpperCase(), NEIGHBOURS, "printer"]));
});

/** The app, the real companion, and a bridge that shows the certificate issued to `certifiedAs`. */
async function setUp({ certifiedAs = OURS, roots = [root], withCompanion = true } = {}) {
  const bridge = await bridgeForTest({ id: OURS.toUpperCase(), tls: issued[certifiedAs] });
  const pc = await companionForTest({ hueTrust: { roots, port: bridge.tlsPort } });
  const companion = await startCompanionApp();
  if (withCompanion) await companion.pairWith(pc);
  const lights = await createLights({ ...companion.core, ...lightServices(bridge.port), companion });
  bridge.isButtonPressed = true;

  async function foundNames() {
    const { probe, confirm } = lights.search;
    const found = await confirm(await probe({ host: bridge.host, port: bridge.port }, patiently));
    return found ? [found.name] : [];
  }
  const pair = async () => lights.pair(await lights.identify(bridge), patiently);
  const pathsSeen = (secure) => [
    ...new Set(bridge.requests.filter((call) => call.secure === secure).map(({ path }) => path)),
  ];
  return { bridge, pc, lights, pair, foundNames, pathsSeen };
}

test.each([OURS, OURS.toUpperCase()])(
  "finds, pairs and dims an HTTPS-only bridge certified as %s",
  async (certifiedAs) => {
    const { bridge, lights, pair, foundNames, pathsSeen } = await setUp({ certifiedAs });
    expect(await foundNames()).toEqual(["Hue Bridge"]);
    await pair();
    const shelf = lights.store.getState().targets.find(({ name }) => name === "Shelf");
    expect(await lights.setBrightness(shelf.id, 200)).toBe(true);
    expect(bridge.stateOf("Shelf")).toMatchObject({ on: true, bri: 200 });
    expect(pathsSeen(false)).toEqual(["/api/config"]);
  },
);

test("without a companion the bridge is listed unnamed, and the app says what it needs", async () => {
  const { pair, foundNames } = await setUp({ withCompanion: false });
  expect(await foundNames()).toEqual([null]);
  await expect(pair()).rejects.toMatchObject({ problem: "needsCompanion" });
});

test("tells a silent companion from a silent bridge, and keeps the last lights", async () => {
  const { bridge, pc, lights, pair } = await setUp();
  await pair();
  const { targets } = lights.store.getState();
  await pc.quit();
  await lights.refresh();
  expect(lights.store.getState()).toMatchObject({ problem: "companionDown", targets });
  await pc.restart();
  bridge.stop();
  await lights.refresh();
  expect(lights.store.getState()).toMatchObject({ problem: "unreachable", targets });
});

test.each([
  ["from a root that only shares Signify's name", { roots: SIGNIFY_ROOTS }],
  ["that names no bridge", { certifiedAs: "printer" }],
])("sends nothing to a certificate %s", async (_, options) => {
  const { pair, foundNames, pathsSeen } = await setUp(options);
  expect(await foundNames()).toEqual([]);
  await expect(pair()).rejects.toMatchObject({ problem: "untrusted" });
  expect(pathsSeen(true)).toEqual([]);
});

test("a genuine bridge that claims another's id gets no further than saying so", async () => {
  const { pair, pathsSeen } = await setUp({ certifiedAs: NEIGHBOURS });
  await expect(pair()).rejects.toMatchObject({ problem: "untrusted" });
  await expect(pair()).rejects.toMatchObject({ problem: "untrusted" });
  expect(pathsSeen(true)).toEqual(["/api/config"]);
});

test("relays only light calls, and only for a paired device", async () => {
  const { bridge, pc } = await setUp({ withCompanion: false });
  const { secret } = await pc.pairClient();
  const key = "a-key-of-the-bridge";
  const list = { kind: "list", key, collection: "lights" };
  const set = { kind: "set", key, collection: "lights", number: "1", state: { on: true } };
  async function statusOf(fields, token = secret) {
    const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
    const body = JSON.stringify({ host: bridge.host, bridgeId: OURS, call: list, ...fields });
    return (await fetch(`${pc.url}/hue`, { method: "POST", headers, body })).status;
  }

  expect(await statusOf({}, "not-paired")).toBe(401);
  expect(await statusOf({ bridgeId: null })).toBe(400);
  for (const call of [
    { kind: "delete", key },
    { ...list, collection: "config" },
    { ...list, key: `${key}/config?` },
    { ...set, number: "../config" },
    { ...set, state: { linkbutton: true } },
    { ...set, state: { bri: 255 } },
  ])
    expect(await statusOf({ call })).toBe(400);
  expect(bridge.requests).toEqual([]);
  expect(await statusOf({ call: set })).toBe(200);
});
