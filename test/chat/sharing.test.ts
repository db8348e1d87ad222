import fc from "fast-check";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { BACKLOG_BYTES, createBacklog } from "../../server/src/chat/backlog";
import { CHANNELS_PER_CONNECTION } from "../../server/src/twitch/ircConnection";
import { CROWD, OTHER_CHANNEL, startFakeTwitch, STREAMER } from "../support/twitch";
import { eventually } from "../support/waiting";

const twitch = await startFakeTwitch();
afterAll(twitch.stop);

function openSource() {
  const source = twitch.source();
  const readers = [];
  onTestFinished(async () => {
    readers.forEach(({ stop }) => stop());
    await eventually(twitch.ircSockets).toBe(0);
  });
  return (channel) => {
    const heard = [];
    const stop = source.read(channel, {
      joined: () => heard.push("joined"),
      lost: (why) => heard.push(why),
      message: ({ text }) => heard.push(text),
      event: ({ type }) => heard.push(type),
      removal: () => heard.push("removal"),
    });
    readers.push({ heard, stop });
    return readers.at(-1);
  };
}

test("many channels share few connections, and hear only their own chat", async () => {
  const channels = CROWD.slice(0, 2 * CHANNELS_PER_CONNECTION + 1);
  const readers = channels.map(openSource());
  const lastHeard = () => readers.map(({ heard }) => heard.at(-1));
  await eventually(lastHeard).toEqual(channels.map(() => "joined"));
  expect(twitch.ircSockets()).toBe(3);

  for (const channel of channels) twitch.say("pike", channel, { channel });
  await eventually(lastHeard).toEqual(channels);
});

test("a channel's readers come and go without disturbing each other or their neighbours, and all return after a gap", async () => {
  const read = openSource();
  const [first, neighbour, mistyped] = [STREAMER, OTHER_CHANNEL, "mistyped"].map(read);
  await eventually(() => mistyped.heard).toEqual(["unknownChannel"]);
  const second = read(STREAMER);
  expect([second.heard, read("mistyped").heard]).toEqual([["joined"], ["unknownChannel"]]);

  first.stop();
  twitch.raid("scout", 5);
  twitch.clearChat();
  await eventually(() => second.heard).toEqual(["joined", "raid", "removal"]);
  expect([first.heard, neighbour.heard]).toEqual([["joined"], ["joined"]]);

  second.stop();
  await eventually(twitch.readers).toEqual([OTHER_CHANNEL]);
  const back = read(STREAMER);
  await eventually(() => back.heard).toEqual(["joined"]);

  twitch.restartIrc();
  for (const { heard } of [back, neighbour])
    await eventually(() => heard.slice(-2)).toEqual(["interrupted", "joined"]);
});

test("an account that keeps changing its channel holds up nobody else", async () => {
  const read = openSource();
  const { heard } = read(STREAMER);
  await eventually(() => heard).toEqual(["joined"]);
  for (const channel of CROWD.slice(0, CHANNELS_PER_CONNECTION)) read(channel).stop();
  const other = read(OTHER_CHANNEL);
  await eventually(() => other.heard).toEqual(["joined"]);
  expect(twitch.ircSockets()).toBe(2);
});

test("channels share Twitch's global badges, once they could be read", async () => {
  const { badges } = twitch.source().app;
  twitch.failNext("globalBadges", 400);
  await expect(badges("1")).rejects.toThrow("list badges (400)");
  const [[one], [other]] = await Promise.all([badges("1"), badges("2")]);
  expect(one).toBe(other);
  expect(twitch.calls("globalBadges")).toBe(2);
});

test("the backlog holds the newest messages that fit, whole", () => {
  const letters = fc.string({ unit: fc.constantFrom(...'a\n"🎉\ud83d'), maxLength: 5 });
  const text = fc.tuple(letters, fc.constantFrom(1, 100, 1500)).map(([some, times]) => some.repeat(times));
  const look = {
    user: "Oak",
    login: "oak",
    color: "",
    badges: ["vip/1"],
    emotes: [],
    emoteUrls: {},
    at: "now",
  };
  const size = (messages) => Buffer.byteLength(JSON.stringify(messages.map(Object.values))) - 1;
  fc.assert(
    fc.property(fc.array(text, { maxLength: 40, size: "max" }), (texts) => {
      const messages = texts.map((text, index) => ({ ...look, text, id: String(index) }));
      const backlog = createBacklog();
      messages.forEach(backlog.add);
      const fitting = messages.filter((message) => size([message]) <= BACKLOG_BYTES);
      while (size(fitting) > BACKLOG_BYTES) fitting.shift();
      expect(backlog.messages()).toEqual(fitting);
      expect(messages.filter(({ id }) => backlog.has(id))).toEqual(fitting);
    }),
    { seed: 6, numRuns: 50 },
  );
});
