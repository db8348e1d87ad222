import { once } from "node:events";
import { connect } from "node:net";
import { CLOSE_CODES } from "@scenelamp/contract/socket";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { inTransaction, openDatabase } from "../../server/src/database";
import { withConnection } from "../../server/src/database/migrate";
import { MAX_KEPT_DELETIONS } from "../../server/src/settings/save";
import { MAX_SOCKETS_PER_ACCOUNT } from "../../server/src/sockets/hub";
import { openSocket, startServer } from "../support/server";
import { administer } from "../support/server/database";
import { deletion, newLink, settingsIn, times } from "../support/server/edits";
import { newAddress, signedIn } from "../support/server/people";
import { eventually } from "../support/waiting";

let server, twin;
beforeAll(async () => {
  server = await startServer();
  twin = await server.startTwin();
});
afterAll(() => server?.stop());

const healthBecomes = (instance, status) =>
  eventually(async () => (await instance.request("GET", "/health")).status).toBe(status);

it("carries a change and a sign-out to sockets on another server", async () => {
  const user = await signedIn(server);
  const socket = await user.connect(twin);
  await user.save(newLink("a"));
  expect(await socket.next("settingsChanged")).toMatchObject({ revision: 1 });
  await user.call("DELETE", "/account");
  expect(await socket.closed).toBe(CLOSE_CODES.signedOut);
});

it("reports a lost database, and afterwards tells sockets what they missed", async () => {
  const [user, leaver] = [await signedIn(server), await signedIn(server)];
  await user.save(newLink("a"));
  const [socket, leaverSocket] = [await user.connect(twin), await leaver.connect(twin)];
  const allowConnections = (allowed) =>
    administer(`alter database ${server.databaseName} allow_connections ${allowed}`);

  // This connection stands for a third server, which keeps working while the other two are cut off.
  await withConnection(server.databaseUrl, async (survivor) => {
    await allowConnections(false);
    await survivor.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'scenelamp'`);
    await healthBecomes(twin, 503);
    await survivor.query("update settings_heads set revision = 2");
    await survivor.query("delete from accounts where email = $1", [leaver.email]);
  }).finally(() => allowConnections(true));

  await socket.next("accountChanged");
  expect(socket.frames).toContainEqual({ type: "settingsChanged", revision: 2 });
  expect(await leaverSocket.closed).toBe(CLOSE_CODES.signedOut);
  await healthBecomes(server, 200);
  await user.save(newLink("b"));
  expect(await socket.next("settingsChanged")).toMatchObject({ revision: 3 });
});

it("gets a connection back into the pool when it dies just before a transaction", async () => {
  const db = openDatabase(server.databaseUrl);
  onTestFinished(() => db.$client.end());
  db.$client.once("acquire", (client) => void client.end());
  await expect(inTransaction(db, async () => {})).rejects.toThrow();
  expect(db.$client.totalCount).toBe(0);
});

it("asks sockets to come back when it shuts down, and keeps sign-ins and settings", async () => {
  const user = await signedIn(twin);
  await user.save(newLink("a"));
  const socket = await user.connect();
  await twin.pause();
  expect(await socket.closed).toBe(CLOSE_CODES.restarting);
  await twin.resume();
  expect((await user.settings()).links).toHaveLength(1);
});

it("finishes a request that is under way when it shuts down", async () => {
  let stopped;
  const leaving = await server.startTwin({
    mailer: {
      async send() {
        stopped = leaving.pause();
        await socket.closed;
      },
    },
  });
  const socket = await openSocket(leaving.url);
  const answer = await leaving.request("POST", "/auth/login", { body: { email: newAddress() } });
  expect([answer.status, answer.headers.get("connection")]).toEqual([202, "close"]);
  await stopped;
});

it("shuts down although clients have fallen silent at every step", async () => {
  const upgrade = (path) =>
    `GET ${path} HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n` +
    "Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\r\n";
  const lastWords = [
    "",
    "GET /health HTTP/1.1\r\n",
    "GET /health HTTP/1.1\r\nHost: a\r\n\r\nGET /health HTTP/1.1\r\n",
    "POST /auth/login HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{",
    upgrade("/chat"),
    upgrade("/%zz"),
  ];
  const leaving = await server.startTwin();
  const address = { host: "127.0.0.1", port: Number(new URL(leaving.url).port), allowHalfOpen: true };
  const hangUps = [];
  for (const words of lastWords) {
    const client = connect(address).resume();
    onTestFinished(() => void client.destroy());
    hangUps.push(new Promise((resolve) => client.on("end", resolve).on("error", resolve)));
    await once(client, "connect");
    client.write(words);
  }
  await leaving.request("GET", "/health");
  await leaving.pause();
  expect(await Promise.all(hangUps)).toHaveLength(lastWords.length);
});

it("deletes an account in the middle of its saves, and tells those that come too late", async () => {
  const user = await signedIn(server);
  await user.save(newLink("first"));
  const saves = times(6, (batch) => user.save(...times(100, (row) => newLink(`${batch}-${row}`))));
  await Promise.race(saves);
  expect(await twin.request("DELETE", "/account", { token: user.token })).toMatchObject({ status: 204 });
  for (const { status } of await Promise.all(saves)) expect([200, 401]).toContain(status);
});

it("limits the sockets of an account", async () => {
  const user = await signedIn(server);
  await Promise.all(times(MAX_SOCKETS_PER_ACCOUNT, () => user.connect()));
  await expect(user.connect()).rejects.toThrow(String(CLOSE_CODES.tooMany));
});

it("drops the oldest deletions past a limit, and starts a device that missed them afresh", async () => {
  const user = await signedIn(server);
  await user.save(newLink("kept"), newLink("gone"));
  await user.save(deletion("links", "gone"));
  await server.query(
    "insert into settings_records select $1, 'links', n, true, '{}', 2 from generate_series(1, $2::int) n",
    [(await user.me()).id, MAX_KEPT_DELETIONS],
  );
  await user.save(deletion("links", "latest"));

  const { body } = await user.call("GET", "/settings?since=1");
  expect(body).toMatchObject({ complete: true, records: [{}, {}] });
  expect(settingsIn(body).links).toMatchObject([{ id: "kept" }]);
  expect((await user.call("GET", "/settings?since=2")).body).toMatchObject({ complete: false });
});
