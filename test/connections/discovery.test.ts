import { once } from "node:events";
import { describe, expect, onTestFinished, test } from "vitest";
import { WebSocketServer } from "ws";
import { suggestMove, withPcNames } from "../../src/features/connections/discovery";
import { obsSearch } from "../../src/features/connections/obsSearch";
import { createSweeper } from "../../src/shared/lan/sweeper";
import { eventually } from "../support/waiting";
import { obsForTest } from "./rig";

async function discover(ports, nameOf) {
  const sweeper = createSweeper(async () => ["127.0.0.1"], withPcNames({ ...obsSearch, ports }, nameOf));
  await sweeper.start();
  return sweeper.store.getState().hits;
}

test("only what says OBS's Hello is listed, and nobody is signed in to", async () => {
  const [open, locked] = await Promise.all([{}, { password: "secret", version: 28 }].map(obsForTest));
  const other = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  other.on("connection", (socket) => socket.send("welcome"));
  onTestFinished(() => other.close());
  await once(other, "listening");

  // A loaded machine can answer too late for one sweep.
  await eventually(
    async () =>
      new Set(await discover([open.port, other.address().port, locked.port], async () => "Studio PC")),
  ).toEqual(
    new Set([
      { address: open.address, needsPassword: false, pcName: "Studio PC" },
      { address: locked.address, needsPassword: true, pcName: "Studio PC" },
    ]),
  );
  expect([open.logins, locked.logins]).toEqual([[], []]);
  await eventually(() => open.clients() + locked.clients()).toBe(0);
});

test("a companion that keeps silent does not keep OBS off the list", async () => {
  const { address } = await obsForTest();
  await eventually(() => discover([address.port], () => new Promise(() => {}))).toMatchObject([
    { address, pcName: null },
  ]);
});

describe("the offer to move a saved PC", () => {
  const at = (number, port = 4455) => ({ host: `192.0.2.${number}`, port });
  const studio = { id: "studio", name: "Studio PC", address: at(1), lastUsedAt: "2027-01-08T00:00:00Z" };
  const laptop = { id: "laptop", name: "Laptop", address: at(2), lastUsedAt: "2027-01-01T00:00:00Z" };
  const offer = (hits, connectedId = null, saved = [laptop, studio]) => {
    const move = suggestMove(saved, hits, connectedId);
    return move && `${move.connection.id} to ${move.to.address.host}`;
  };

  test("pairs the only stranger with the missing PC that was used last", () => {
    expect(offer([{ address: at(9) }])).toBe("studio to 192.0.2.9");
    expect(offer([{ address: at(1) }, { address: at(9) }])).toBe("laptop to 192.0.2.9");
  });

  test("goes by the PC's name among several strangers, and otherwise does not guess", () => {
    expect(offer([{ address: at(8) }, { address: at(9), pcName: "Laptop" }])).toBe("laptop to 192.0.2.9");
    expect(offer([{ address: at(8) }, { address: at(9) }])).toBeNull();
  });

  test("leaves alone a PC that is connected, saved by name, or on a port that was not searched", () => {
    const hits = [{ address: at(9) }];
    expect(offer(hits, "studio", [studio])).toBeNull();
    expect(offer(hits, null, [{ ...studio, address: { host: "studio.local", port: 4455 } }])).toBeNull();
    expect(offer(hits, null, [{ ...studio, address: at(1, 4460) }])).toBeNull();
  });
});
