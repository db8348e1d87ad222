import { MAX_LIST_LENGTH } from "@scenelamp/contract/settings";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createSyncWorld } from "./rig";

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

async function twoDevices(skewMs = 0) {
  const world = createSyncWorld();
  const [phone, tablet] = [world.addDevice(skewMs), world.addDevice()];
  await Promise.all([phone.sync.refresh(), tablet.sync.refresh()]);

  async function setChannel(device, channel) {
    world.pass(MINUTE_MS);
    device.sync.edit.setField("twitchChannel", channel);
    await device.sync.refresh();
  }
  return { world, phone, tablet, setChannel };
}

describe.each([
  ["is ahead throughout", YEAR_MS, YEAR_MS, YEAR_MS],
  ["is behind throughout", -YEAR_MS, -YEAR_MS, -YEAR_MS],
  ["jumps ahead before the edit", 0, YEAR_MS, YEAR_MS],
  ["jumps back before the edit", 0, -YEAR_MS, -YEAR_MS],
  ["is ahead, and put right after the edit", YEAR_MS, YEAR_MS, 0],
  ["is behind, and put right after the edit", -YEAR_MS, -YEAR_MS, 0],
])("an offline edit on a device whose clock %s", (_story, atLastSync, atEdit, atNextSync) => {
  test.each([
    ["beats an earlier edit", ["tablet", "phone"]],
    ["loses to a later edit", ["phone", "tablet"]],
  ])("%s", async (_outcome, turns) => {
    const { world, setChannel, ...devices } = await twoDevices(atLastSync);
    await devices.phone.setNetwork("down");
    devices.phone.skewMs = atEdit;
    for (const name of turns) await setChannel(devices[name], name);

    world.pass(MINUTE_MS);
    devices.phone.skewMs = atNextSync;
    await devices.phone.setNetwork("up");
    expect(world.stored().twitchChannel).toBe(turns[1]);
    expect(devices.phone.shown().twitchChannel).toBe(turns[1]);
  });
});

test.each([YEAR_MS, -YEAR_MS])(
  "a clock that jumps by %d ms online neither loses nor wins for ever",
  async (jump) => {
    const { world, phone, tablet, setChannel } = await twoDevices();
    await setChannel(phone, "first");
    phone.skewMs = jump;
    await setChannel(phone, "second");
    expect(world.stored().twitchChannel).toBe("second");
    await setChannel(tablet, "third");
    expect(world.stored().twitchChannel).toBe("third");
  },
);

test("of two edits in one millisecond the second wins, though the first was stored unconfirmed", async () => {
  const { world, phone } = await twoDevices();
  phone.sync.edit.setField("twitchChannel", "zebra");
  await phone.setNetwork("losesReplies");
  expect(world.stored().twitchChannel).toBe("zebra");
  phone.sync.edit.setField("twitchChannel", "ant");
  await phone.setNetwork("up");
  expect(world.stored().twitchChannel).toBe("ant");
});

test("a later reorder leaves an edit to the moved row alone", async () => {
  const { world, phone, tablet } = await twoDevices();
  const [, , last] = ["a", "b", "c"].map((text) => phone.sync.edit.add("quickMessages", { text }));
  await phone.sync.refresh();
  await tablet.sync.refresh();
  await tablet.setNetwork("down");

  phone.sync.edit.update("quickMessages", last, { text: "edited" });
  await phone.sync.refresh();
  world.pass(MINUTE_MS);
  tablet.sync.edit.move("quickMessages", last, 0);
  await tablet.setNetwork("up");
  expect(world.stored().quickMessages.map(({ text }) => text)).toEqual(["edited", "a", "b"]);
});

test("a row that finds the account's list full stays on the device until there is room", async () => {
  const { world, phone, tablet } = await twoDevices();
  await phone.setNetwork("down");
  const extra = phone.sync.edit.add("quickMessages", { text: "one more" });
  const ids = Array.from({ length: MAX_LIST_LENGTH + 1 }, (_, index) =>
    tablet.sync.edit.add("quickMessages", { text: `Message ${index}` }),
  );
  expect(ids.at(-1)).toBeNull();
  await tablet.sync.refresh();

  await phone.setNetwork("up");
  phone.sync.edit.update("quickMessages", extra, { text: "reworded" });
  await phone.sync.refresh();
  expect([...phone.sync.state.getState().refused]).toEqual([[extra, "listFull"]]);

  phone.sync.edit.remove("quickMessages", ids[0]).confirm();
  await phone.sync.refresh();
  expect(world.stored().quickMessages).toContainEqual(
    expect.objectContaining({ id: extra, text: "reworded" }),
  );
  expect(phone.sync.state.getState()).toMatchObject({ unsent: 0, refused: new Map() });
});

test("a device agrees with a server that was restored from a backup at its next launch", async () => {
  const { world, phone, setChannel } = await twoDevices();
  phone.sync.edit.add("quickMessages", { text: "made after the backup" });
  await phone.sync.refresh();
  world.restoreEmptyBackup();
  await setChannel(world.addDevice(), "restored");

  phone.restart();
  await phone.sync.refresh();
  expect(phone.shown()).toMatchObject({ twitchChannel: "restored", quickMessages: [] });
});
