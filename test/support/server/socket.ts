import { on, once } from "node:events";
import { SOCKET_PATH } from "@scenelamp/contract/socket";
import WebSocket from "ws";

/** A bare client of the server's socket. It has sent nothing yet. */
export async function openSocket(serverUrl: string, headers = {}) {
  const raw = new WebSocket(serverUrl.replace(/^http/, "ws") + SOCKET_PATH, { headers });
  const frames = [];
  raw.on("message", (data) => frames.push(JSON.parse(String(data))));
  const unread = on(raw, "message", { close: ["close"] });
  const closed = new Promise((resolve) => raw.on("close", resolve));
  await once(raw, "open");

  return {
    raw,
    /** Everything received so far. */
    frames,
    /** Resolves with the close code. */
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    close: () => raw.close(),
    /** Reads on to the next frame of this type. */
    async next(type: string) {
      for (let read = await unread.next(); !read.done; read = await unread.next()) {
        const frame = JSON.parse(String(read.value[0]));
        if (frame.type === type) return frame;
      }
      throw new Error(`The socket closed with ${await closed} before a "${type}" frame`);
    },
  };
}
