import { afterAll, beforeAll, expect, test } from "vitest";
import { TRACK } from "../support/companion";
import { startServer } from "../support/server";

let server;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const report = (token, fields) =>
  server.request("PUT", "/music", { token, body: { track: { ...TRACK, ...fields } } });
const lastOf = async (token) => (await server.request("GET", "/music", { token })).body.last;

test("keeps the newest track with its time, for that account alone", async () => {
  const token = await server.signIn("one@example.com");
  const first = (await report(token)).body.last;
  server.clock.advance(60_000);
  await report(token, { title: "Low Tide", isPlaying: false });

  const last = await lastOf(token);
  expect(last.track).toEqual({ ...TRACK, title: "Low Tide", isPlaying: false });
  expect(Date.parse(last.at) - Date.parse(first.at)).toBeGreaterThanOrEqual(60_000);
  expect(await lastOf(await server.signIn("two@example.com"))).toBeNull();
});

test("tidies odd tags, and a bad report leaves the last track as it was", async () => {
  const token = await server.signIn("three@example.com");
  await report(token, { title: "🎵".repeat(400), artist: " A\u0000B\ud83d" });
  expect((await report(token, { title: 7 })).status).toBe(400);
  expect((await lastOf(token)).track).toMatchObject({ title: "🎵".repeat(300), artist: "A B" });
});

test("needs a sign-in, and goes with the account", async () => {
  expect((await server.request("GET", "/music")).status).toBe(401);
  expect((await report("no-such-token")).status).toBe(401);

  const token = await server.signIn("four@example.com");
  const rows = () => server.query("select 1 from last_tracks where title = 'Farewell'");
  await report(token, { title: "Farewell" });
  expect(await rows()).toHaveLength(1);
  await server.request("DELETE", "/account", { token });
  expect(await rows()).toHaveLength(0);
});
