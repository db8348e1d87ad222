import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import { CLOSE_CODES } from "@scenelamp/contract/socket";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { scriptedChat } from "../../dev/server/chat";
import { sampleRankSource } from "../../dev/server/rank";
import { DAY_MS, HOUR_MS } from "../../server/src/time";
import { openSocket, startServer } from "../support/server";
import { signedIn } from "../support/server/people";
import { eventually } from "../support/waiting";

let server, hourlyChores;
beforeAll(async () => {
  const intervals = vi.spyOn(globalThis, "setInterval");
  server = await startServer({ chatSource: scriptedChat(), rankSource: sampleRankSource() });
  hourlyChores = intervals.mock.calls.filter(([, everyMs]) => everyMs === HOUR_MS).map(([chore]) => chore);
  intervals.mockRestore();
});
afterAll(() => server?.stop());

async function isServed(socket) {
  socket.send({ type: "post", text: "Still there?" });
  expect(await socket.next("refused")).toMatchObject({ reason: "noChannel" });
}

it("closes a socket that has not signed in after 10 seconds, and no other", async () => {
  const { token } = await signedIn(server);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());
  const [silent, slow] = [await openSocket(server.url), await openSocket(server.url)];

  vi.advanceTimersByTime(9999);
  slow.send({ type: "auth", token });
  await slow.next("chatStatus");
  vi.advanceTimersByTime(1);
  expect(await silent.closed).toBe(CLOSE_CODES.authTimeout);
  await isServed(slow);
});

it("clears what has expired every hour, and keeps the rest", async () => {
  async function leaveTraces(playerId) {
    const user = await signedIn(server);
    await server.askForCode(user.email);
    await user.call("GET", `/rank/${playerId}`);
    await user.call("POST", "/twitch/attempts", { returnUrl: APP_RETURN_URL });
    return { ...(await user.me()), socket: await user.connect() };
  }
  const old = await leaveTraces("1");
  server.clock.advance(90 * DAY_MS);
  const recent = await leaveTraces("2");

  for (const chore of hourlyChores) chore();
  const everyCombination = `select sessions.account_id as session, twitch_attempts.account_id as attempt,
    email as code, player_id as rank from sessions, twitch_attempts, sign_in_codes, ranks`;
  await eventually(() => server.query(everyCombination)).toEqual([
    { session: recent.id, attempt: recent.id, code: recent.email, rank: "2" },
  ]);
  expect(await old.socket.closed).toBe(CLOSE_CODES.signedOut);
  await isServed(recent.socket);
});
