import { createServerSocket } from "@scenelamp/contract/client";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { serverChat } from "../../src/features/chat/backend";
import { createChat } from "../../src/features/chat/chat";
import { createDemoChat } from "../../src/features/demo/chat/backend";
import { createTestCore } from "../support/app/core";
import { chatFrame } from "./frames";

const UNCONFIRMED = "Your message was not confirmed. Check the chat before you send it again.";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function start({ request = vi.fn(), returned = null } = {}) {
  const core = createTestCore();
  const [sent, lines] = [[], []];
  const socket = createServerSocket((line) => {
    lines.push(line);
    return { send: (text) => sent.push(JSON.parse(text)), close() {} };
  }, vi.fn());
  const hear = (frame) => lines.at(-1).onText(JSON.stringify(frame));
  const account = { socket, api: { request }, store: createStore(() => ({ profile: { id: "first" } })) };
  const chat = createChat({
    ...core,
    account,
    ...serverChat({ returnUrl: "app://back", open: async () => returned }),
  });
  socket.open("token");
  hear({ type: "ready" });
  const answer = (frame) => hear({ ...frame, id: sent.at(-1).id });
  return { ...core, chat, account, sent, lines, hear, answer, drop: () => lines.at(-1).onClose(1006) };
}

test("a lone message shows at once, and a raid costs two updates a second at most", () => {
  const { chat, hear } = start();
  const updated = vi.fn();
  chat.store.subscribe(updated);
  hear(chatFrame(0));
  expect(updated).toHaveBeenCalledOnce();

  for (let number = 1; number <= 2000; number++) {
    hear(chatFrame(number));
    vi.advanceTimersByTime(5);
  }
  vi.advanceTimersByTime(1000);
  expect(updated.mock.calls.length).toBeLessThanOrEqual(20);
  expect(chat.store.getState().messages.at(-1).id).toBe("2000");
});

test("a double tap posts once, however quick the answer, and a later tap posts again", async () => {
  const { chat, sent, answer } = start();
  const taps = [chat.post("GG"), chat.post(" GG ")];
  answer({ type: "ack" });
  await vi.advanceTimersByTimeAsync(300);
  expect(await Promise.all([...taps, chat.post("GG")])).toEqual([true, true, true]);
  expect(sent).toMatchObject([{ type: "post", text: "GG" }]);

  await vi.advanceTimersByTimeAsync(2000);
  void chat.post("GG");
  expect(sent).toHaveLength(2);
});

test("each post gets its own answer, and a refused one says why and can be tried again at once", async () => {
  const { chat, sent, hear, toastTexts } = start();
  const outcomes = [chat.post("one"), chat.post("two")];
  hear({ type: "refused", id: sent[1].id, reason: "declined", detail: "This room is in {{slow}} mode." });
  hear({ type: "ack", id: sent[0].id });
  expect(await Promise.all(outcomes)).toEqual([true, false]);
  expect(toastTexts()).toEqual(["Message not sent. Twitch says: This room is in {{slow}} mode."]);
  void chat.post("two");
  expect(sent).toHaveLength(3);
});

test("an unanswered post is not called unsent", async () => {
  const { chat, toastTexts } = start();
  const outcome = chat.post("GG");
  await vi.advanceTimersByTimeAsync(12_000);
  expect([await outcome, toastTexts()]).toEqual([false, [UNCONFIRMED]]);
});

test("a dropped socket keeps the messages, retries at 1, 2, 4 and 8 s, and never replays a post", async () => {
  const { chat, sent, lines, hear, drop, toastTexts } = start();
  hear(chatFrame(1));
  const inFlight = chat.post("in flight");
  drop();
  expect([await inFlight, toastTexts()]).toEqual([false, [UNCONFIRMED]]);
  expect(await chat.post("while down")).toBe(false);
  expect(toastTexts()).toEqual(["Message not sent. Chat is offline. Try again when it is back."]);

  for (const seconds of [1, 2, 4, 8, 8]) {
    drop();
    const dialled = lines.length;
    vi.advanceTimersByTime(seconds * 1000 - 1);
    expect(lines).toHaveLength(dialled);
    vi.advanceTimersByTime(1);
    expect(lines).toHaveLength(dialled + 1);
  }
  hear({ type: "ready" });
  expect([chat.store.getState().messages.length, sent.length]).toEqual([1, 1]);
});

test("the next account sees nothing of the last one's chat or draft", () => {
  const { chat, account, hear } = start();
  [1, 2].forEach((number) => hear(chatFrame(number)));
  chat.draft.setState("half a thought");
  account.store.setState({ profile: null });
  vi.advanceTimersByTime(1000);
  expect([chat.store.getState().messages, chat.draft.getState()]).toEqual([[], ""]);
});

test.each([null, "app://back"])("backing out of Twitch's page (%s) is no error", async (returned) => {
  const request = vi.fn().mockResolvedValue({ consentUrl: "consent" });
  const { chat, toastTexts } = start({ request, returned });
  await chat.connectTwitch();
  expect([request.mock.calls.length, toastTexts(), chat.isLinking.getState()]).toEqual([1, [], false]);
});

test("a failed connection says so", async () => {
  const { chat, toastTexts } = start({ request: vi.fn().mockRejectedValue(new Error("down")) });
  await chat.connectTwitch();
  expect(toastTexts()).toEqual([expect.stringContaining("Twitch could not be connected")]);
});

test("the demo's chat is full at launch, stays lively, takes posts and ends with the demo", async () => {
  const core = createTestCore();
  const settings = { store: createStore(() => ({ twitchChannel: "demo" })) };
  const chat = createChat({
    ...core,
    settings,
    account: { store: createStore(() => ({})) },
    chatBackend: createDemoChat,
  });
  await vi.advanceTimersByTimeAsync(0);
  const atLaunch = chat.store.getState();
  expect(atLaunch.messages.length).toBeGreaterThan(20);
  expect(JSON.stringify(atLaunch)).not.toContain("http");

  await vi.advanceTimersByTimeAsync(120_000);
  expect(await chat.post("GG lampLove")).toBe(true);
  await vi.advanceTimersByTimeAsync(2000);
  const { messages, events } = chat.store.getState();
  expect(messages.filter(({ login }) => login === "demo")).toMatchObject([
    { emotes: [{ start: 3, end: 10 }] },
  ]);
  expect(messages.length).toBeGreaterThan(atLaunch.messages.length + 20);
  expect(events).toHaveLength(atLaunch.events.length + 2);

  core.dispose();
  await vi.advanceTimersByTimeAsync(1000);
  expect(vi.getTimerCount()).toBe(0);
});
