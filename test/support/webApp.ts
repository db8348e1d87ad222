import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

const WEB_BUILD = "dist/web";

/** Serves the web build on a free loopback port. */
export async function serveWebApp() {
  if (!existsSync(WEB_BUILD)) throw new Error("There is no web build. Run `npm run build:web` first.");
  const server = createServer(sirv(WEB_BUILD, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
