import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { execa } from "execa";
import { reservePort } from "../../loopback";
import type { StreamService } from "../handle";

const HOST = "127.0.0.1";
const DIAL_RETRY_MS = 25;

/** ffmpeg speaks RTMP for us. It takes one caller and does not say when it listens, so we keep trying. */
async function startReceiver(caller: Socket) {
  const port = await reservePort();
  const ffmpeg = execa({
    stdio: "ignore",
    reject: false,
    killSignal: "SIGKILL",
  })`ffmpeg -listen 1 -i rtmp://${HOST}:${port}/live/test -c copy -f null -`;
  caller.on("close", () => ffmpeg.kill());
  void ffmpeg.then(() => caller.destroy());
  while (!caller.destroyed) {
    const receiver = connect(port, HOST);
    if (await once(receiver, "connect").catch(() => false)) return receiver;
    await sleep(DIAL_RETRY_MS);
  }
  ffmpeg.kill();
}

/** A streaming service on loopback, which is down until `restore` is called. */
export async function createSink(): Promise<StreamService & { url: string }> {
  const port = await reservePort();
  const callers = new Set<Socket>();
  let bytes = 0;

  async function relay(caller: Socket) {
    callers.add(caller);
    caller.on("close", () => callers.delete(caller)).on("error", () => caller.destroy());
    const receiver = await startReceiver(caller);
    receiver?.on("error", () => caller.destroy()).pipe(caller);
    caller.on("data", (chunk) => {
      bytes += chunk.length;
      receiver?.write(chunk);
    });
  }

  const server = createServer((caller) => void relay(caller));

  return {
    url: `rtmp://${HOST}:${port}/live`,
    bytes: () => bytes,
    stall: () => callers.forEach((caller) => caller.pause()),
    async kill() {
      const closed = new Promise((resolve) => server.close(resolve));
      callers.forEach((caller) => caller.destroy());
      await closed;
    },
    async restore() {
      callers.forEach((caller) => caller.isPaused() && caller.resume());
      if (!server.listening) await once(server.listen(port, HOST), "listening");
    },
  };
}
