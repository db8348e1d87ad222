import type { WebSocket } from "@fastify/websocket";
import { CLOSE_CODES, type Frame, parseFrame } from "@scenelamp/contract/socket";
import type { FastifyBaseLogger } from "fastify";

const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_FRAMES_PER_BEAT = 200;

/** One socket, with the limits that hold before and after sign-in. */
export function createConnection(socket: WebSocket, log: FastifyBaseLogger) {
  const frameListeners: ((frame: Frame) => unknown)[] = [];
  const closeListeners: (() => unknown)[] = [];
  let isOpen = true;
  let hasAnsweredPing = true;
  let framesThisBeat = 0;

  /** After a failure the client reconnects, and so starts clean. */
  async function run(work: () => unknown) {
    try {
      await work();
    } catch (err) {
      log.error({ err }, "A socket could not be served");
      close("restarting");
    }
  }

  function finish() {
    isOpen = false;
    for (const listener of closeListeners.splice(0)) void run(listener);
  }

  function close(reason: keyof typeof CLOSE_CODES) {
    socket.close(CLOSE_CODES[reason], reason);
    finish();
  }

  function send<Sent extends { type: string }>(frame: Sent) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else if (isOpen) socket.send(JSON.stringify(frame));
  }

  socket.on("close", finish);
  socket.on("pong", () => (hasAnsweredPing = true));
  socket.on("message", (data: Buffer) => {
    if (!isOpen) return;
    if (++framesThisBeat > MAX_FRAMES_PER_BEAT) return close("tooMany");
    const frame = parseFrame(data.toString());
    if (!frame) return close("badFrame");
    for (const listener of frameListeners) void run(() => listener(frame));
  });

  return {
    run,
    send,
    close,
    isOpen: () => isOpen,
    onFrame: (listener: (frame: Frame) => unknown) => void frameListeners.push(listener),
    onClose(listener: () => unknown) {
      closeListeners.push(listener);
      if (!isOpen) finish();
    },
    /** The ping finds dead clients. Scripts cannot see pings, so the frame does the same for them. */
    beat() {
      if (!hasAnsweredPing) return socket.terminate();
      hasAnsweredPing = false;
      framesThisBeat = 0;
      socket.ping();
      send({ type: "heartbeat" });
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
