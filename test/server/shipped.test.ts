import { CLOSE_CODES } from "@scenelamp/contract/socket";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { databaseUrl } from "../../dev/server/postgres";
import { administer, dropDatabase, newDatabaseName } from "../support/server/database";
import { newLink, settingsIn } from "../support/server/edits";
import { signedIn } from "../support/server/people";
import { installServer } from "../support/server/shipped";

let installed, first, second;
beforeAll(async () => {
  installed = await installServer();
  [first, second] = await Promise.all([installed.serve(), installed.serve()]);
});
afterAll(() => installed?.remove());

it("migrates an empty database from two processes that start together, and syncs across them", async () => {
  const user = await signedIn(first);
  const socket = await user.connect(second);
  await user.save(newLink("a"));
  await socket.next("settingsChanged");
  const { body } = await second.request("GET", "/settings", { token: user.token });
  expect(settingsIn(body).links).toMatchObject([{ id: "a" }]);
});

it("serves the website from its own folder, and opens no CORS", async () => {
  expect((await first.request("GET", "/")).body).toContain("Stand-in website");
  const { body, headers } = await first.request("GET", "/health", {
    headers: { origin: "http://localhost:8081" },
  });
  expect(body).toEqual({ status: "ok" });
  expect(headers.has("access-control-allow-origin")).toBe(false);
});

it("activates a plan by the operator's command, and open devices hear of it", async () => {
  const user = await signedIn(first);
  const socket = await user.connect();
  const [known, unknown] = await Promise.all([
    installed.run(["plan", user.email.toUpperCase(), "active"]),
    installed.run(["plan", "nobody@example.com", "active"]),
  ]);
  expect(known).toMatchObject({ exitCode: 0, stdout: `The plan of ${user.email} is now: active` });
  expect(unknown).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("No account has the address"),
  });
  await socket.next("accountChanged");
  expect(await user.me()).toMatchObject({ plan: "active" });
});

it("names every missing setting and does not start", async () => {
  const { exitCode, stderr } = await installed.run([], { DATABASE_URL: "", SMTP_URL: "" });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL is missing\s+SMTP_URL is missing/);
});

it("says where it looked for PostgreSQL, without the password", async () => {
  const url = Object.assign(new URL(installed.databaseUrl), {
    password: "hunter2",
    pathname: "no_such_database",
  });
  const { exitCode, stderr } = await installed.run(["migrate"], { DATABASE_URL: url.href });
  expect(exitCode).toBe(1);
  expect(stderr).toContain("Could not connect to PostgreSQL at");
  expect(stderr).not.toContain("hunter2");
});

it("refuses a database that could not store an emoji", async () => {
  const name = newDatabaseName();
  await administer(`create database ${name} template template0 encoding 'LATIN1' locale 'C'`);
  onTestFinished(() => dropDatabase(name));
  const { exitCode, stderr } = await installed.run(["migrate"], { DATABASE_URL: databaseUrl(name) });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining("UTF8")]);
});

// Windows has no signal that asks a process to stop.
it.skipIf(process.platform === "win32")("shuts down cleanly when it is asked to, even twice", async () => {
  const socket = await (await signedIn(second)).connect();
  const asleep = await (await signedIn(second)).connect();
  asleep.raw.pause();
  const ended = second.end("SIGTERM");
  expect(await socket.closed).toBe(CLOSE_CODES.restarting);
  void second.end("SIGTERM");
  asleep.raw.terminate();
  expect(await ended).toBe(0);
});
