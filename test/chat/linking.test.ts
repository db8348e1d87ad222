import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import { expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../../server/src/time";
import { OTHER_CHANNEL, STREAMER } from "../support/twitch";
import { ticketFrom } from "../support/twitch/chatServer";
import { waitFor, waitUntil } from "../support/waiting";
import { openDevice, setStage } from "./rig";

const { server, twitch, link, addStreamer, goLive, goLiveLinked } = await setStage();

const becomes = (device, status) => waitFor(() => expect(device.sees().status).toMatchObject(status));
const followersOf = ({ frames }) =>
  frames.filter(({ type }) => type === "event").map(({ event }) => event.user);

test("connecting asks for two scopes, and disconnecting revokes them but keeps chat", async () => {
  const { streamer, device } = await goLive();
  const consentUrl = await streamer.beginLink();
  expect(new URL(consentUrl).searchParams.get("scope")).toBe("user:write:chat moderator:read:followers");

  expect((await streamer.finishLink(await ticketFrom(twitch.consent(consentUrl)))).body).toEqual({
    login: STREAMER,
  });
  await becomes(device, { link: "linked", login: STREAMER });
  await waitUntil(twitch.followWatchers);

  expect((await streamer.request("DELETE", "/twitch/link")).status).toBe(204);
  expect(twitch.consents()).toEqual([]);
  await becomes(device, { link: "notLinked", login: null, feed: "live" });
  await waitUntil(() => twitch.eventSockets() === 0);
});

test("an attempt works once, and only for the account that began it", async () => {
  const [owner, other] = [await addStreamer(), await addStreamer()];
  await other.beginLink();
  const consentUrl = await owner.beginLink();
  const callback = twitch.consent(consentUrl);
  const ticket = await ticketFrom(callback);

  expect((await fetch(callback, { redirect: "manual" })).status).toBe(400);
  expect((await other.finishLink(ticket)).body.code).toBe("attemptOver");
  expect((await server.request("PUT", "/twitch/link", { body: { ticket } })).status).toBe(401);
  expect((await owner.finishLink(new URL(consentUrl).searchParams.get("state"))).status).toBe(400);
  expect(twitch.consents()).toEqual([]);

  expect((await owner.finishLink(ticket)).status).toBe(200);
  expect((await owner.finishLink(ticket)).body.code).toBe("attemptOver");
});

test("an attempt ends after ten minutes or when the user declines, and returns only to the app", async () => {
  const streamer = await addStreamer();
  const ticket = await ticketFrom(twitch.consent(await streamer.beginLink()));
  server.clock.advance(10 * MINUTE_MS);
  expect((await streamer.finishLink(ticket)).body.code).toBe("attemptOver");

  const declined = await fetch(twitch.consent(await streamer.beginLink(), null), { redirect: "manual" });
  expect(declined.headers.get("location")).toBe(APP_RETURN_URL);

  expect((await streamer.request("POST", "/twitch/attempts", { returnUrl: server.url })).status).toBe(400);
});

test("another Twitch user replaces the first, and deleting the account revokes even an expired token", async () => {
  const streamer = await addStreamer({ linked: true });
  await link(streamer, "sample_bot");
  expect(twitch.consents()).toEqual(["sample_bot"]);

  twitch.expireAccessTokens();
  expect((await streamer.request("DELETE", "/account")).status).toBe(204);
  expect(twitch.consents()).toEqual([]);
  expect(await server.query("select * from twitch_links")).toEqual([]);
});

test("disconnecting works while Twitch is down", async () => {
  const streamer = await addStreamer({ linked: true });
  twitch.failNext("revoke", 503);
  expect((await streamer.request("DELETE", "/twitch/link")).status).toBe(204);
  expect(await server.query("select * from twitch_links")).toEqual([]);
});

test("tokens copied into another account's row do not open", async () => {
  const [first, second] = [await addStreamer({ linked: true }), await addStreamer()];
  await link(second, "sample_bot");
  await server.query(
    "update twitch_links set sealed_tokens = (select sealed_tokens from twitch_links where login = $1)",
    [STREAMER],
  );
  expect((await openDevice(server, first)).sees().status.link).toBe("linked");
  expect((await openDevice(server, second)).sees().status.link).toBe("expired");
});

test("each follow comes once: through repeats, a move to a new socket and a dropped one", async () => {
  twitch.follow("before_launch");
  const { device } = await goLiveLinked();
  await device.next("event");
  twitch.follow("repeated", { deliveries: 2 });
  twitch.follow("repeated");
  await twitch.moveEventSub();
  twitch.follow("after_move");
  await waitUntil(() => followersOf(device).includes("after_move"));

  twitch.dropEventSub();
  twitch.follow("during_gap");
  await waitFor(() =>
    expect(followersOf(device)).toEqual(["before_launch", "repeated", "after_move", "during_gap"]),
  );
  expect(twitch.eventSockets()).toBe(1);
});

test("in someone else's channel, posting works and follows are said to be denied", async () => {
  const { device } = await goLive({ linked: true, channel: OTHER_CHANNEL });
  await becomes(device, { link: "linked", followsDenied: true });
  expect(await device.post("hello")).toBe("ack");
  await waitUntil(() => twitch.eventSockets() === 0);
});

test("a consent withdrawn on Twitch shows as expired, and connecting again mends it", async () => {
  const { streamer, device } = await goLiveLinked();
  twitch.withdrawConsent();
  await becomes(device, { link: "expired", feed: "live" });
  expect(await device.post("hello")).toBe("refused: expired");

  await link(streamer);
  await waitUntil(twitch.followWatchers);
  expect(await device.post("hello")).toBe("ack");
});

test("the hourly validation finds a consent that ended without notice", async () => {
  const { device } = await goLiveLinked();
  twitch.withdrawConsent({ announced: false });
  server.clock.advance(HOUR_MS);
  await becomes(device, { link: "expired" });
});

test("no token, code or secret reaches the database, the log or a device, even when calls fail", async () => {
  const { streamer, device } = await goLiveLinked();
  twitch.expireAccessTokens();
  twitch.failNext("token", 503);
  await device.post("hello");
  twitch.failNext("token", 500);
  const failed = await link(streamer);
  await ticketFrom(twitch.consent(await streamer.beginLink()));

  const rows = await Promise.all(
    ["twitch_links", "twitch_attempts"].map((table) => server.query(`table ${table}`)),
  );
  const everything = JSON.stringify([rows, server.logs, device.frames, failed.body]);
  expect(everything).toContain("Twitch could not refresh a token (503)");
  expect(everything).toContain("Twitch could not exchange a code (500)");
  expect(twitch.secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});
