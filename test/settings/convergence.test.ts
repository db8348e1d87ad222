import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createSyncWorld } from "./rig";

const YEAR_MS = 365 * 24 * 3600 * 1000;

beforeEach(() => void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }));
afterEach(() => void vi.useRealTimers());

/** Each acts on a device, and notes in `wanted` what the edit made last in true time has set. */
const ACTIONS = {
  add({ edit, wanted, word }) {
    const link = { title: word, url: `https://example.com/${word}`, favourite: false };
    wanted.links.set(edit.add("links", link), link);
  },
  retitle({ edit, wanted, row, word }) {
    if (row && edit.update("links", row.id, { title: word })) wanted.links.get(row.id).title = word;
  },
  readdress({ edit, wanted, row, word }) {
    const url = `https://example.org/${word}`;
    if (row && edit.update("links", row.id, { url })) wanted.links.get(row.id).url = url;
  },
  move: ({ edit, row, place }) => row && edit.move("links", row.id, place),
  remove({ edit, wanted, row }) {
    if (!row) return;
    edit.remove("links", row.id).confirm();
    wanted.deleted.add(row.id);
  },
  addTile({ edit, wanted, row }) {
    if (row) wanted.tiles.set(edit.add("tiles", { kind: "link", refId: row.id, size: "1x1" }), row.id);
  },
  setChannel({ edit, wanted, word }) {
    edit.setField("twitchChannel", word);
    wanted.channel = word;
  },
  restart: ({ device }) => device.restart(),
  ...Object.fromEntries(
    ["up", "down", "slow", "losesReplies"].map((network) => [
      network,
      ({ device }) => void device.setNetwork(network),
    ]),
  ),
};

const step = fc.record({
  who: fc.nat(2),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  pick: fc.nat(20),
  place: fc.nat(5),
});
const skew = fc.constantFrom(0, -YEAR_MS, YEAR_MS, -90_000, 4000);

test("three devices with wrong clocks and bad networks converge on the latest edits", async () => {
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 20, maxLength: 80, size: "max" }),
    async (skews, steps) => {
      const world = createSyncWorld();
      const devices = skews.map((skewMs) => world.addDevice(skewMs));
      const wanted = { channel: "", links: new Map(), tiles: new Map(), deleted: new Set() };

      for (const [index, { who, action, pick, place }] of steps.entries()) {
        const device = devices[who];
        const { links } = device.shown();
        const row = links[pick % links.length];
        world.pass(1000);
        ACTIONS[action]({ device, edit: device.sync.edit, wanted, row, place, word: `word${index}` });
        await new Promise(setImmediate);
      }
      for (const device of [...devices, ...devices]) await device.setNetwork("up");

      const stored = world.stored();
      for (const device of devices) {
        expect(device.shown()).toEqual(stored);
        expect(device.sync.state.getState()).toMatchObject({ phase: "synced", unsent: 0 });
      }
      expect(stored.twitchChannel).toBe(wanted.channel);
      expect(new Map(stored.links.map(({ id, order, ...values }) => [id, values]))).toEqual(
        new Map([...wanted.links].filter(([id]) => !wanted.deleted.has(id))),
      );
      expect(new Map(stored.tiles.map(({ id, refId }) => [id, refId]))).toEqual(
        new Map([...wanted.tiles].filter(([, refId]) => !wanted.deleted.has(refId))),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 150 });
});
