import fc from "fast-check";
import { expect, test } from "vitest";
import { lightingOf } from "../../src/features/lights/hue/answers";
import { applyChange, sectionsOf, targetsOf } from "../../src/features/lights/lighting";
import { hueError, hueHome, setGroup, setLight } from "../support/hue/home";
import { pairedLights } from "./rig";

const inside200 = (...results) => ({ status: 200, text: JSON.stringify(results) });

test("lists rooms, zones, lamps and plugs, and says which cannot be reached", async () => {
  const { state } = await pairedLights();
  expect(state().targets).toMatchObject([
    { kind: "room", name: "Backdrop", on: true, brightness: 60 },
    { kind: "room", name: "Studio", on: true, brightness: 203 },
    { name: "Hallway", on: false, reachable: false, brightness: 1 },
    { name: "Key light", on: true, brightness: 203, id: "light:00:17:88:01:0a:0b:0c:01-0b" },
    { name: "Neon sign", on: true, brightness: null },
    { name: "Shelf", on: false, brightness: 60 },
  ]);
});

test("puts each lamp under its room, with the starred one's room first", async () => {
  const { state, named } = await pairedLights();
  const ids = (...names) => names.map((name) => named(name).id);
  const lampIds = state().lighting.lamps.map(({ id }) => id);
  expect(sectionsOf(state().lighting.rooms, lampIds, named("Shelf").id)).toEqual([
    ids("Studio", "Key light", "Neon sign", "Shelf"),
    ids("Backdrop"),
    ids("Hallway"),
  ]);
});

test("a switch shows at once and reaches the bridge", async () => {
  const { bridge, lights, named } = await pairedLights();
  const done = lights.setOn(named("Studio").id, false);
  expect([named("Studio").on, named("Key light").on, bridge.stateOf("Key light").on]).toEqual([
    false,
    false,
    true,
  ]);
  expect(await done).toBe(true);
  expect([named("Key light").on, bridge.stateOf("Key light").on]).toEqual([false, false]);
});

test.each([
  [0, 1],
  [127.6, 128],
  [999, 254],
])("brightness %d lights a dark lamp at %d", async (asked, bri) => {
  const { bridge, lights, named } = await pairedLights();
  await lights.setBrightness(named("Shelf").id, asked);
  expect(bridge.stateOf("Shelf")).toMatchObject({ on: true, bri });
});

test("dimming a room leaves its dark lamps dark", async () => {
  const { bridge, lights, named } = await pairedLights();
  await lights.setBrightness(named("Studio").id, 100);
  expect(bridge.stateOf("Key light")).toMatchObject({ on: true, bri: 100 });
  expect(bridge.stateOf("Shelf")).toMatchObject({ on: false, bri: 60 });
});

test.each([
  [
    inside200({ success: { "/lights/2/state/on": true } }, hueError(7, "", "invalid value")),
    "The bridge refused",
  ],
  [inside200(hueError(1, "", "unauthorized user")), "The bridge no longer knows this device"],
  [{ status: 500, text: "[]" }, "The bridge refused"],
  ["drop", "The bridge does not answer"],
])("rolls back with a toast on %j", async (fault, reason) => {
  const { core, bridge, lights, named } = await pairedLights();
  bridge.fault = fault;
  expect(await lights.setOn(named("Shelf").id, true)).toBe(false);
  expect(named("Shelf").on).toBe(false);
  expect(core.toastTexts()).toEqual([`Shelf was not changed. ${reason}.`]);
});

test.each([{ status: 503, text: "<html>Oops</html>" }, inside200(hueError(901, "", "internal error"))])(
  "tries once more when the bridge is busy with %j",
  async (fault) => {
    const { bridge, lights, named } = await pairedLights();
    bridge.nextFaults.push(fault);
    expect(await lights.setOn(named("Shelf").id, true)).toBe(true);
    expect(bridge.stateOf("Shelf").on).toBe(true);
  },
);

test("sends nothing for an unreachable or deleted lamp, and says why", async () => {
  const { core, bridge, lights, named } = await pairedLights();
  expect(await lights.setOn(named("Hallway").id, true)).toBe(false);
  expect(core.toastTexts()).toEqual(["Hallway is unreachable. Check its power switch."]);
  expect(await lights.setOn("light:deleted", true)).toBe(false);
  expect(core.toastTexts()).toEqual(["That light is no longer on the bridge."]);
  expect(bridge.commands()).toEqual([]);
});

test("keeps the last values and their time while the bridge hangs, then catches up", async () => {
  const { bridge, lights, state, named } = await pairedLights();
  const { targets, readAt } = state();
  const { id } = named("Shelf");
  bridge.fault = "hang";
  await lights.refresh();
  expect(state()).toMatchObject({ problem: "unreachable", targets, readAt });

  bridge.fault = null;
  bridge.home.lights[2].name = "Regal 💡";
  await lights.refresh();
  expect([state().problem, named("Regal 💡").id]).toEqual([null, id]);
});

test("what is shown before the next reading is what the bridge then reports", () => {
  const read = ({ lights, groups }) => lightingOf("bridge", lights, groups);
  const step = fc.record({
    target: fc.constantFrom(...targetsOf(read(hueHome()))),
    state: fc.record({ on: fc.boolean(), bri: fc.integer({ min: 1, max: 254 }) }, { requiredKeys: [] }),
  });
  const property = fc.property(fc.array(step), (steps) => {
    const home = hueHome();
    let shown = read(home);
    for (const { target, state } of steps) {
      (target.kind === "room" ? setGroup : setLight)(home, target.number, state);
      shown = applyChange(shown, target.id, { on: state.on, brightness: state.bri });
    }
    expect(shown).toEqual(read(home));
  });
  fc.assert(property, { seed: 7 });
});
