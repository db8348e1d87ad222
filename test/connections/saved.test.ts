import { expect, test } from "vitest";
import { createMemoryStore } from "../../src/features/demo/memoryStore";
import { eventually } from "../support/waiting";
import { launch, obsForTest } from "./rig";

async function connected(device = {}) {
  const pc = await obsForTest({ password: "hunter2" });
  const app = await launch(device);
  await app.connect({ address: pc.address, password: "hunter2" });
  return { pc, app, id: app.saved()[0].id };
}

test("the password is kept in the keychain alone, and goes with its connection", async () => {
  const [plain, keychain] = [new Map(), new Map()];
  const { app, id } = await connected({
    storage: createMemoryStore(plain),
    secrets: createMemoryStore(keychain),
  });
  expect([...keychain.values()]).toEqual(["hunter2"]);
  expect([...keychain.keys()].join()).toMatch(/^[\w.-]+$/);
  expect([...plain].join()).toContain(id);
  expect([...plain].join()).not.toContain("hunter2");

  await app.remove(id);
  expect([keychain.size, app.link().status]).toEqual([0, "idle"]);
  expect((await app.relaunch()).saved()).toEqual([]);
});

test("a record in the first stored format opens and is resumed", async () => {
  const { port } = await obsForTest({ password: "hunter2" });
  const record = `{"version":1,"value":{"resumeId":"a","connections":[{"id":"a","name":"Studio PC","address":{"host":"127.0.0.1","port":${port}},"lastUsedAt":"2027-01-08T20:00:00.000Z"}]}}`;
  const app = await launch({
    storage: createMemoryStore(new Map([["connections", record]])),
    secrets: createMemoryStore(new Map([["obs-password.a", "hunter2"]])),
  });
  expect(app.link()).toMatchObject({ status: "connecting", targetId: "a" });
  expect(await app.reaches("ready")).toBe(true);
});

test("after disconnecting the next launch stays away, and the saved password still opens that address", async () => {
  const { pc, app, id } = await connected();
  app.disconnect();
  const next = await app.relaunch();
  expect(next.link().status).toBe("idle");
  await next.connect({ address: pc.address });
  expect(next.saved()).toMatchObject([{ id }]);
});

test("a saved password goes to another address only by a move, which keeps the id", async () => {
  const { app, id } = await connected();
  const moved = await obsForTest({ password: "hunter2" });
  await expect(app.connect({ address: moved.address })).rejects.toMatchObject({ reason: "authentication" });

  await app.connect({ address: moved.address, movedId: id });
  expect(app.saved()).toMatchObject([{ id, address: moved.address }]);
  expect(app.link().targetId).toBe(id);
});

test("a move that fails changes nothing", async () => {
  const { pc, app, id } = await connected();
  const stranger = await obsForTest({ password: "other" });
  await expect(app.connect({ address: stranger.address, movedId: id })).rejects.toThrow();
  expect(app.saved()).toMatchObject([{ id, address: pc.address }]);
});

test("a connection takes the companion's name, and renaming it leaves the link alone", async () => {
  const { pc, app, id } = await connected({ pcName: "GAMING-RIG" });
  expect(app.saved()[0].name).toBe("GAMING-RIG");
  await app.edit(id, " Attic ", { address: pc.address, password: "hunter2" });
  expect([app.link().status, pc.logins]).toEqual(["ready", [true]]);
  await app.connect({ address: pc.address });
  expect(app.saved()[0].name).toBe("Attic");
});

test.each(["n#w one", "n%23w%20one"])(
  "a changed password is put right by editing it to %j",
  async (typed) => {
    const { pc, app, id } = await connected();
    pc.setPassword("n#w one");
    pc.drop();
    expect([await app.reaches("stopped"), app.link().failure]).toEqual([true, "authentication"]);
    await app.edit(id, "Studio", { address: pc.address, password: typed });
    expect(await app.reaches("ready")).toBe(true);
    await eventually(() => app.passwordOf(id)).toBe("n#w one");
  },
);

test("a broken keychain is reported, and neither blocks connecting nor the next launch", async () => {
  const broken = () => Promise.reject(new Error("locked"));
  const { app } = await connected({ secrets: { get: broken, set: broken, remove: broken } });
  expect(app.link().status).toBe("ready");
  expect(app.core.toastTexts()).toEqual([expect.stringContaining("could not be saved")]);
  expect(await (await app.relaunch()).reaches("stopped")).toBe(true);
});
