import fc from "fast-check";
import { expect, test } from "vitest";
import { KEPT_MESSAGES, NO_CHAT, reduceChat, withHold } from "../../src/features/chat/state";
import { createChannel } from "../../server/src/chat/channel";
import { chatFrame, moment } from "./frames";

const idsOf = ({ messages }) => messages.map(({ id }) => id);
const chatFrames = (from, count) => Array.from({ length: count }, (_, index) => chatFrame(from + index));

test("the list keeps only the newest messages, each once", () => {
  const state = [...chatFrames(0, 1000), chatFrame(950)].reduce(reduceChat, NO_CHAT);
  expect(state.messages).toEqual(chatFrames(1000 - KEPT_MESSAGES, KEPT_MESSAGES));
});

test("a held list outlasts a raid and counts it, yet loses what moderators delete", () => {
  const held = withHold(chatFrames(0, 3).reduce(reduceChat, NO_CHAT), true);
  const state = [...chatFrames(3, 500), { type: "chatRemoved", id: "1", at: moment(600) }].reduce(
    reduceChat,
    held,
  );
  expect([idsOf(state.held), state.held.missed]).toEqual([["0", "2"], 500]);
  expect(withHold(state, false)).toMatchObject({ held: null, messages: chatFrames(303, KEPT_MESSAGES) });
});

test("a device that was away now and then ends with the same chat as one that stayed", () => {
  const login = fc.constantFrom("pike", "oak", "luna");
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ says: login }) },
    { weight: 2, arbitrary: fc.constant({ togglesAway: true }) },
    fc.record({
      removes: fc.oneof(fc.record({ login }), fc.record({ id: fc.nat(30).map(String) }), fc.constant({})),
    }),
  );
  const property = fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
    let [stayed, returned, isAway, twitch] = [NO_CHAT, NO_CHAT, false, undefined];
    const channel = createChannel("any", {
      source: { read: (_name, listener) => (twitch = listener) },
      events: { recent: () => [] },
      tell(frame) {
        stayed = reduceChat(stayed, frame);
        if (!isAway) returned = reduceChat(returned, frame);
      },
    });
    const comeBack = () => (returned = channel.past().reduce(reduceChat, returned));
    channel.start();

    steps.forEach(({ says, removes, togglesAway }, time) => {
      if (says) twitch.message(chatFrame(time, { login: says }));
      if (removes)
        twitch.removal({ ...removes, ...(removes.id && { id: `${time - removes.id}` }), at: moment(time) });
      if (togglesAway && !(isAway = !isAway)) comeBack();
    });
    comeBack();
    expect(idsOf(returned)).toEqual(idsOf(stayed));
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
