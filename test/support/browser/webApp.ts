import { existsSync } from "node:fs";
import { createServer } from "node:http";
import sirv from "sirv";
import { listenOnLoopback } from "../loopback";

const WEB_BUILD = "dist/web";

/** Serves the web build on a free loopback port. */
export function serveWebApp() {
  if (!existsSync(WEB_BUILD)) throw new Error("There is no web build. Run `npm run build:web` first.");
  return listenOnLoopback(createServer(sirv(WEB_BUILD, { dev: true })));
}
