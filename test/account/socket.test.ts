import { createServerSocket } from "@scenelamp/contract/client";
import { CLOSE_CODES, SILENCE_LIMIT_MS } from "@scenelamp/contract/socket";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { z } from "zod";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openSocket() {
  const lines = [];
  const onSignedOut = vi.fn();
  const socket = createServerSocket((handlers) => {
    const line = {
      ...handlers,
      sent: [],
      close: vi.fn(),
      send: (text) => line.sent.push(JSON.parse(text)),
      say: (frame) => handlers.onText(JSON.stringify(frame)),
      accept() {
        handlers.onOpen();
        line.say({ type: "ready" });
      },
    };
    lines.push(line);
    return line;
  }, onSignedOut);
  socket.open("token");
  return { socket, lines, onSignedOut, status: () => socket.store.getState().status };
}

test("it signs in first, and sends nothing else until the server is ready", () => {
  const { socket, lines } = openSocket();
  expect(socket.send({ type: "post", text: "early" })).toBe(false);
  lines[0].accept();
  expect(socket.send({ type: "post", text: "GG" })).toBe(true);
  expect(lines[0].sent).toEqual([
    { type: "auth", token: "token" },
    { type: "post", text: "GG" },
  ]);
});

test("it reconnects after 1, 2, 4, 8 and 8 seconds, and listeners carry over", () => {
  const { socket, lines } = openSocket();
  const heard = vi.fn();
  socket.on(z.object({ type: z.literal("chat"), text: z.string() }), heard);
  const waits = Array.from({ length: 5 }, () => {
    const droppedAt = Date.now();
    lines.at(-1).onClose(1006);
    vi.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(waits).toEqual([1000, 2000, 4000, 8000, 8000]);

  lines[5].accept();
  lines[5].onText("not JSON");
  lines[5].say({ type: "chat", text: 7 });
  lines[0].say({ type: "chat", text: "from a dead line" });
  lines[5].say({ type: "chat", text: "hello" });
  expect(heard.mock.calls).toEqual([[{ type: "chat", text: "hello" }]]);
});

test("a line that falls silent is given up", () => {
  const { lines, status } = openSocket();
  lines[0].accept();
  vi.advanceTimersByTime(SILENCE_LIMIT_MS - 1);
  lines[0].say({ type: "heartbeat" });
  vi.advanceTimersByTime(SILENCE_LIMIT_MS - 1);
  expect(status()).toBe("open");
  vi.advanceTimersByTime(1);
  expect(status()).toBe("reconnecting");
  expect(lines[0].close).toHaveBeenCalled();
});

test("waking pings an open line, and redials a lost one at once", () => {
  const { socket, lines, status } = openSocket();
  lines[0].accept();
  socket.wake();
  expect(lines[0].sent.at(-1)).toEqual({ type: "ping" });
  vi.advanceTimersByTime(10_000);
  expect(status()).toBe("reconnecting");
  socket.wake();
  expect(lines).toHaveLength(2);
});

test("an ended sign-in is reported, and not retried", () => {
  const { lines, onSignedOut, status } = openSocket();
  lines[0].onClose(CLOSE_CODES.signedOut);
  expect(onSignedOut).toHaveBeenCalledOnce();
  expect(status()).toBe("closed");
  expect(vi.getTimerCount()).toBe(0);
});

test("a line that opens after it was closed gets no token", () => {
  const { socket, lines, status } = openSocket();
  socket.close();
  lines[0].accept();
  expect(lines[0].sent).toEqual([]);
  expect(status()).toBe("closed");
});
