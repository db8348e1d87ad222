import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { WebSocketServer } from "ws";
import { createStore } from "zustand/vanilla";
import { reservePort } from "../support/loopback";
import { launch, obsForTest } from "./rig";

const reasonOf = (attempt) => attempt.then(() => "connected").catch((error) => error.reason);

async function addressOf(server) {
  onTestFinished(() => void server.close());
  await once(server, "listening");
  return { host: "127.0.0.1", port: server.address().port };
}

test.each([
  ["p#ss 100%", "p#ss 100%"],
  ["p#ss 100%", "p%23ss%20100%25"],
  ["p#ss 100%", " p%23ss%20100%25\n"],
  ["a%20b", "a%20b"],
  [" padded ", " padded "],
  ["plain", "plain "],
  ["pässwörd ☕", "pässwörd ☕"],
])("the password %j is accepted as %j, and later sent right the first time", async (password, typed) => {
  const pc = await obsForTest({ password });
  const app = await launch();
  await app.connect({ address: pc.address, password: typed });
  pc.logins.length = 0;
  expect(await (await app.relaunch()).reaches("ready")).toBe(true);
  expect(pc.logins).toEqual([true]);
});

test.each(["wrong", ""])("the password %j fails authentication and saves nothing", async (password) => {
  const { address } = await obsForTest({ password: "right" });
  const app = await launch();
  expect(await reasonOf(app.connect({ address, password }))).toBe("authentication");
  expect([app.saved(), app.link().status]).toEqual([[], "idle"]);
});

test.each([
  [27, "outdated"],
  ["v4", "outdated"],
  [28, "connected"],
])("OBS %s ends as %s", async (version, reason) => {
  const { address } = await obsForTest({ version });
  expect(await reasonOf((await launch()).connect({ address }))).toBe(reason);
});

test("a server that refuses the handshake is told apart from a closed port", async () => {
  const app = await launch();
  const website = createServer((_, response) => response.writeHead(400, { Connection: "close" }).end());
  const address = await addressOf(website.listen(0, "127.0.0.1"));
  expect(await reasonOf(app.connect({ address }))).toBe("outdated");
  const closed = { host: "127.0.0.1", port: await reservePort() };
  expect(await reasonOf(app.connect({ address: closed }))).toBe("unreachable");
});

test.each([
  ["Stream end encountered", "authentication"],
  ["Server stopping.", "unreachable"],
])("a close with %j right after Identify counts as %s", async (closeReason, reason) => {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 }).on("connection", (socket) => {
    socket.on("message", () => socket.close(1001, closeReason));
    socket.send(
      JSON.stringify({
        op: 0,
        d: { obsWebSocketVersion: "5.1.0", rpcVersion: 1, authentication: { challenge: "c", salt: "s" } },
      }),
    );
  });
  const address = await addressOf(server);
  expect(await reasonOf((await launch()).connect({ address, password: "any" }))).toBe(reason);
});

test("a failed attempt elsewhere leaves the working link, or comes back to it", async () => {
  const [studio, locked, old] = await Promise.all(
    [{}, { password: "right" }, { version: 27 }].map(obsForTest),
  );
  const app = await launch();
  await app.connect({ address: studio.address });
  const { targetId } = app.link();

  expect(await reasonOf(app.connect({ address: locked.address }))).toBe("authentication");
  expect([app.link().status, studio.logins]).toEqual(["ready", [true]]);
  expect(await reasonOf(app.connect({ address: old.address }))).toBe("outdated");
  expect(await app.reaches("ready")).toBe(true);
  expect([app.link().targetId, app.saved().length]).toEqual([targetId, 1]);
});

test("of two attempts the later one wins, even when the earlier has spellings left to try", async () => {
  const [slow, quick] = await Promise.all([{ password: "a b" }, {}].map(obsForTest));
  const app = await launch();
  slow.freeze();
  const overtaken = reasonOf(app.connect({ address: slow.address, password: "a%20b" }));
  await app.connect({ address: quick.address });
  slow.thaw();
  expect(await overtaken).not.toBe("connected");
  expect(app.saved()).toMatchObject([{ id: app.link().targetId, address: quick.address }]);
});

test("after a kick the link waits until it is resumed", async () => {
  const pc = await obsForTest({ password: "right" });
  const app = await launch();
  await app.connect({ address: pc.address, password: "right" });
  await pc.kick();
  expect([await app.reaches("stopped"), app.link().failure]).toEqual([true, "kicked"]);
  await app.resume(app.link().targetId);
  expect(await app.reaches("ready")).toBe(true);
});

test("a device that reports no internet still connects, commands and reconnects", async () => {
  const pc = await obsForTest();
  const app = await launch({ online: createStore(() => false) });
  await app.connect({ address: pc.address });
  pc.drop();
  expect([await app.reaches("reconnecting"), await app.reaches("ready")]).toEqual([true, true]);
  await app.request("SetCurrentProgramScene", { sceneName: "Gameplay" });
  expect(pc.received("SetCurrentProgramScene")).toEqual([{ sceneName: "Gameplay" }]);
});
