import { POST_DEADLINE_MS } from "@scenelamp/contract/chat";
import { expect, onTestFinished, test, vi } from "vitest";
import { scriptedChat } from "../../dev/server/chat";
import { POST_LIMIT } from "../../server/src/chat/posts";
import { withConnection } from "../../server/src/database/migrate";
import { startServer } from "../support/server";
import { STREAMER } from "../support/twitch";
import { addStreamer, ticketFrom } from "../support/twitch/chatServer";
import { waitFor, waitUntil } from "../support/waiting";
import { openDevice, setStage } from "./rig";

const { server, twitch, goLive, goLiveLinked } = await setStage();

async function goLiveOn(chatSource) {
  const other = await startServer({ chatSource });
  onTestFinished(other.stop);
  const streamer = await addStreamer(other);
  return { streamer, device: await openDevice(other, streamer) };
}

test("a post is acknowledged and appears in chat once, as one line of plain text", async () => {
  const { device } = await goLive({ linked: true });
  expect(await device.post('  GG "all"\r\nPRIVMSG #x :y ')).toBe("ack");
  twitch.say("pike", "gg");
  await waitFor(() => expect(device.texts()).toEqual(['GG "all" PRIVMSG #x :y', "gg"]));
  expect(device.sees().messages[0]).toMatchObject({ login: STREAMER, badges: ["broadcaster/1"] });

  device.send({ type: "post", text: 7 });
  expect(await device.next("error")).toMatchObject({ code: "invalidPost" });
  device.send({ type: "post", text: "without an id" });
  expect(await device.next("ack")).toEqual({ type: "ack" });
});

test("what Twitch did not send is refused with its reason, and never tried again", async () => {
  const { device } = await goLive({ linked: true });
  twitch.dropNextPost("Your message is being checked by mods.");
  expect(await device.post("one")).toBe("refused: declined: Your message is being checked by mods.");
  twitch.failNext("post", 403, "You are banned.");
  expect(await device.post("two")).toBe("refused: declined: You are banned.");
  twitch.failNext("post", 429);
  expect(await device.post("three")).toBe("refused: tooFast");
  twitch.failNext("post", 502);
  expect(await device.post("four")).toBe("refused: unconfirmed");
  expect([twitch.calls("post"), twitch.posts]).toEqual([4, []]);
});

test("a post that Twitch leaves unanswered ends at its deadline", async () => {
  const deadline = new AbortController();
  twitch.stallNext("post");
  const outcome = twitch
    .source()
    .app.post({ userId: "1", accessToken: () => "any" }, "1", "hello", deadline.signal);
  await waitUntil(() => twitch.calls("post"));
  deadline.abort();
  expect(await outcome).toEqual({ reason: "unconfirmed" });
});

test("a post that waited for the database until its deadline is not sent late", async () => {
  const { streamer } = await goLiveLinked();
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, "timeout").mockReturnValue(deadline.signal);
  onTestFinished(() => timeout.mockRestore());

  const phone = await withConnection(server.databaseUrl, async (blocker) => {
    await blocker.query("begin; lock twitch_links");
    const socket = await server.connect(streamer.token);
    socket.send({ type: "post", text: "too late" });
    await waitUntil(() => timeout.mock.calls.flat().includes(POST_DEADLINE_MS));
    deadline.abort();
    return socket;
  });
  expect(await phone.next("refused")).toMatchObject({ reason: "unreachable" });
  expect(twitch.calls("post")).toBe(0);
});

test("posts are limited in length, counted in code points, and in rate", async () => {
  const { device } = await goLive({ linked: true });
  expect(await device.post(" \n ")).toBe("refused: empty");
  expect(await device.post("🎉".repeat(501))).toBe("refused: tooLong");
  expect(await device.post("🎉".repeat(500))).toBe("ack");

  const answers = await Promise.all(
    Array.from({ length: POST_LIMIT.count }, (_, index) => device.post(`${index}`)),
  );
  expect(answers.filter((answer) => answer !== "ack")).toEqual(["refused: tooFast"]);
  expect(twitch.posts).toHaveLength(POST_LIMIT.count);
});

test("posting needs a channel and a consent", async () => {
  expect(await (await goLive({ channel: "" })).device.post("hello")).toBe("refused: noChannel");
  expect(await (await goLive()).device.post("hello")).toBe("refused: notLinked");
});

test("an expired token is refreshed, and neither an outage nor a wrong setting costs the consent", async () => {
  const { device } = await goLiveLinked();
  twitch.expireAccessTokens();
  twitch.failNext("token", 503);
  expect(await device.post("lost")).toBe("refused: unreachable");
  twitch.failNext("token", 400, "invalid client");
  expect(await device.post("lost")).toBe("refused: unreachable");

  const refreshes = twitch.calls("token");
  expect(await Promise.all([device.post("one"), device.post("two")])).toEqual(["ack", "ack"]);
  expect(twitch.calls("token")).toBe(refreshes + 1);
  expect(twitch.posts.sort()).toEqual(["one", "two"]);
});

test("two processes share refreshed tokens, although each refresh token works once", async () => {
  const { streamer, device } = await goLiveLinked();
  const validations = twitch.calls("validate");
  const elsewhere = await openDevice(await server.startTwin(), streamer);
  await waitUntil(() => twitch.calls("validate") > validations && twitch.calls("followers") === 2);

  for (const devices of [[device, elsewhere], [elsewhere], [device, elsewhere]]) {
    twitch.expireAccessTokens();
    for (const { post } of devices) expect(await post("hello")).toBe("ack");
  }
});

test("a server without Twitch credentials reads chat and says that posting is not set up", async () => {
  const { streamer, device } = await goLiveOn(twitch.source(null));
  twitch.say("pike", "hello");
  expect(await device.next("chat")).toMatchObject({ text: "hello" });
  expect(await device.post("hello")).toBe("refused: notSetUp");
  const { body } = await streamer.request("POST", "/twitch/attempts", { returnUrl: "scenelamp://twitch" });
  expect(body.code).toBe("twitchNotSetUp");
  await streamer.setChannel("");
});

test("the dev server's scripted chat is full at once, links without Twitch and can refuse a post", async () => {
  const { streamer, device } = await goLiveOn(scriptedChat());
  await waitUntil(() => device.texts().length > 20 && device.sees().events.length > 0);
  await streamer.finishLink(await ticketFrom(await streamer.beginLink()));
  await waitUntil(() => device.sees().status.link === "linked");

  expect(await device.post("please refuse this")).toMatch(/^refused: declined/);
  expect(await device.post("good evening")).toBe("ack");
  expect(device.texts()).toContain("good evening");
});
