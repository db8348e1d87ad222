import { randomInt } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import type { Server } from "node:http";
import { createServer, type AddressInfo } from "node:net";

/** No system hands these out by itself, to `listen(0)` or to an outgoing connection. */
const UNASSIGNED_PORTS = [20_000, 30_000] as const;

/**
 * A free port that stays this process's own, also while nothing listens on it: for a part that must know its
 * port beforehand, or restarts on it. Test processes settle who has it by holding the UDP port of that number.
 */
export async function reservePort() {
  const port = randomInt(...UNASSIGNED_PORTS);
  const claim = createSocket("udp4").unref();
  const trial = createServer();
  try {
    await once(claim.bind(port, "127.0.0.1"), "listening");
    await once(trial.listen(port, "127.0.0.1"), "listening");
    await once(trial.close(), "close");
    return port;
  } catch (error) {
    claim.close();
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return reservePort();
  }
}

/** Opens an HTTP server on a free port. Its `stop` also ends the requests that hang. */
export async function listenOnLoopback(server: Server, host = "127.0.0.1") {
  await once(server.listen(0, host), "listening");
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://${host}:${port}`, stop: () => server.close().closeAllConnections() };
}
