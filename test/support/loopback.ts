import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** Opens an HTTP server on a free port. Its `stop` also ends the requests that hang. */
export async function listenOnLoopback(server: Server, host = "127.0.0.1") {
  await once(server.listen(0, host), "listening");
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://${host}:${port}`, stop: () => server.close().closeAllConnections() };
}
