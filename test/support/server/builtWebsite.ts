import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { startServer } from "./realServer";

const WEBSITE_BUILD = resolve("website/dist");

/** The real server, serving the real website. */
export function startWebsite() {
  if (!existsSync(WEBSITE_BUILD)) throw new Error("The website is not built. Run `npm run build` first.");
  return startServer({ websiteFolder: WEBSITE_BUILD });
}
