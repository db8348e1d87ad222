import { KEPT_EVENTS } from "@scenelamp/contract/chat";
import { expect, onTestFinished, test, vi } from "vitest";
import { LINGER_MS } from "../../server/src/chat/rooms";
import { piecesOf } from "../../src/features/chat/pieces";
import { OTHER_CHANNEL, STREAMER } from "../support/twitch";
import { waitFor, waitUntil } from "../support/waiting";
import { openDevice, setStage } from "./rig";

const { server, twitch, goLive } = await setStage();

const eventsOf = (device) =>
  device
    .sees()
    .events.map(({ type, user, amount, gift }) => [type, user, amount, gift])
    .reverse();

async function leaveForGood(device) {
  device.close();
  await waitUntil(() => {
    server.clock.advance(LINGER_MS);
    return twitch.readers().length === 0;
  });
}

test("a channel name alone gives chat with colours, badges and emotes", async () => {
  const { device } = await goLive();
  twitch.say("pikewall", "👩‍🚀 Kappa hi", {
    "display-name": "PikeWall",
    color: "#1E90FF",
    badges: "moderator/1,subscriber/0",
    emotes: "25:4-8",
  });
  twitch.say("oakenshire", "\x01ACTION Kappa waves\x01", { emotes: "25:0-4", "display-name": "" });

  await waitFor(() => expect(device.texts()).toEqual(["👩‍🚀 Kappa hi", "Kappa waves"]));
  const [first, second] = device.sees().messages;
  expect(first).toMatchObject({
    user: "PikeWall",
    login: "pikewall",
    color: "#1E90FF",
    badges: ["moderator/1", "subscriber/0"],
  });
  expect(piecesOf(first, STREAMER).map(({ text }) => text)).toEqual(["👩‍🚀 ", "Kappa", " hi"]);
  expect(first.emoteUrls[25]).toMatch(/\/25\/static\/dark\/2\.0$/);
  expect(second.user).toBe("oakenshire");
  await waitFor(() => expect(device.sees().badges["subscriber/0"].title).toBe("Lamplighter"));
});

test("subs, raids and bits are events, and a gift of 50 subs is one", async () => {
  const { device } = await goLive();
  twitch.subscribe("luna");
  twitch.subscribe("pike", 14, "still here");
  twitch.giftToCommunity("moss", 50);
  twitch.giftTo("ananonymousgifter", "oak");
  twitch.say("guest", "Cheer5 for the other channel of a shared chat", { bits: 5, "source-room-id": 99 });
  twitch.say("relic", "Cheer100", { bits: 100 });
  twitch.raid("scout", 42);

  await waitFor(() =>
    expect(eventsOf(device)).toEqual([
      ["sub", "luna", 1, false],
      ["sub", "pike", 14, false],
      ["sub", "moss", 50, true],
      ["sub", "", 1, true],
      ["bits", "relic", 100, false],
      ["raid", "scout", 42, false],
    ]),
  );
  expect(device.texts()).toContain("still here");
});

test("what moderators delete disappears, and never reaches a device that joins later", async () => {
  const { streamer, device } = await goLive();
  twitch.deleteMessage(twitch.say("pike", "unwanted link"));
  twitch.say("pike", "sorry");
  twitch.say("loud", "unwanted shouting");
  twitch.timeOut("loud");
  twitch.say("loud", "calm again");
  twitch.say("bot", "unwanted advert");
  twitch.ban("bot");
  twitch.say("oak", "thanks");
  await waitFor(() => expect(device.texts()).toEqual(["sorry", "calm again", "thanks"]));

  const late = await openDevice(server, streamer);
  await waitFor(() => expect(late.texts()).toEqual(device.texts()));
  expect(JSON.stringify(late.frames)).not.toContain("unwanted");

  twitch.clearChat();
  await waitFor(() => expect(device.texts()).toEqual([]));
});

test("one connection serves all devices, bridges a short absence and closes after the last has left", async () => {
  const { streamer, device: tablet } = await goLive();
  const phone = await openDevice(server, streamer);
  const joins = twitch.joins();
  twitch.say("pike", "to both", { id: "repeated" });
  twitch.say("pike", "to both", { id: "repeated" });
  await Promise.all([tablet.next("chat"), phone.next("chat")]);
  expect(twitch.readers()).toEqual([STREAMER]);

  [tablet, phone].forEach(({ close }) => close());
  await Promise.all([tablet.closed, phone.closed]);
  twitch.say("oak", "to nobody");
  const back = await openDevice(server, streamer);
  await waitFor(() => expect(back.texts()).toEqual(["to both", "to nobody"]));
  expect(twitch.joins()).toBe(joins);

  await leaveForGood(back);
});

test("the newest events are there at the next launch, and only for their own account", async () => {
  const { streamer, device } = await goLive();
  for (let raiders = 1; raiders <= KEPT_EVENTS + 5; raiders++) twitch.raid("scout", raiders);
  await waitUntil(() => device.sees().events[0]?.amount === KEPT_EVENTS + 5);
  await leaveForGood(device);

  const next = await openDevice(server, streamer);
  expect(next.sees().events).toHaveLength(KEPT_EVENTS);
  expect(next.sees().events).toEqual(device.sees().events);
  expect((await goLive()).device.sees().events).toEqual([]);
});

test("a change of channel reaches a device on another process, and leaves nothing of the old one", async () => {
  const { streamer } = await goLive();
  const device = await openDevice(await server.startTwin({ chatSource: twitch.source() }), streamer);
  twitch.say("pike", "old channel", { bits: 1 });
  await device.next("event");

  await streamer.setChannel(OTHER_CHANNEL);
  await waitFor(() => expect(twitch.readers()).toEqual([OTHER_CHANNEL, OTHER_CHANNEL]));
  twitch.say("oak", "new channel", { channel: OTHER_CHANNEL });
  await waitFor(() => expect(device.texts()).toEqual(["new channel"]));
  expect(device.sees().events).toEqual([]);
});

test("a deleted account leaves Twitch at once", async () => {
  const { streamer } = await goLive();
  // With the clock held, a chat that waited for its devices to return would wait for ever.
  const held = vi.spyOn(server.clock, "now").mockReturnValue(server.clock.now());
  onTestFinished(() => held.mockRestore());
  await streamer.request("DELETE", "/account");
  await waitFor(() => expect(twitch.readers()).toEqual([]));
});

test("a channel that does not exist is named as such", async () => {
  const { device } = await goLive({ channel: "mistyped" });
  expect(device.sees().status).toMatchObject({ channel: "mistyped", feed: "unknownChannel" });
  expect(await device.post("hello")).toBe("refused: unknownChannel");
});

test("when Twitch restarts, devices hear of the gap and chat goes on", async () => {
  const { device } = await goLive();
  twitch.say("pike", "before");
  twitch.restartIrc();
  expect(await device.next("error")).toMatchObject({ code: "interrupted" });
  expect(await device.next("chatStatus")).toMatchObject({ feed: "interrupted" });
  expect(await device.next("chatStatus")).toMatchObject({ feed: "live" });
  twitch.say("pike", "after");
  await waitFor(() => expect(device.texts()).toEqual(["before", "after"]));
});
