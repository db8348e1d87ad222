import type { AddressInfo } from "node:net";
import { homedir, hostname } from "node:os";
import { join } from "node:path";
import { MAX_NAME_LENGTH } from "@scenelamp/contract/companion";
import open from "open";
import { openConfig } from "./config";
import { SIGNIFY_ROOTS } from "./hue";
import { createLinuxPlayers } from "./linux";
import { readOptions, USAGE } from "./options";
import { createCompanionServer } from "./server";
import { createWindowsPlayers } from "./windows";
import { startPowerShell } from "./windows/shell";

/** The window of a double-clicked program closes with it, and would take the message along. */
const TIME_TO_READ_MS = 15_000;

async function start() {
  const options = readOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);

  const config = await openConfig(options.data, [join(homedir(), "Music")]);
  const players = process.platform === "win32" ? createWindowsPlayers(startPowerShell) : createLinuxPlayers();
  const app = createCompanionServer({
    name: hostname().slice(0, MAX_NAME_LENGTH),
    config,
    desktop: { ...players, openLink: open },
    hueTrust: { roots: SIGNIFY_ROOTS },
  });
  await app.listen({ host: options.host, port: options.port });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => void app.close());

  const page = `http://localhost:${(app.server.address() as AddressInfo).port}/`;
  console.log("Scenelamp Companion is running. Leave this window open while you stream.");
  console.log(`Pairing and sound folders: ${page}`);
  if (config.get().devices.length === 0) await open(page).catch(() => console.log("Open it in a browser."));
}

start().catch((error: NodeJS.ErrnoException) => {
  const isTaken = error.code === "EADDRINUSE";
  console.error(
    `Scenelamp Companion could not start. ${isTaken ? "It is already running, or another program uses its port." : error.message}`,
  );
  setTimeout(() => process.exit(1), process.platform === "win32" ? TIME_TO_READ_MS : 0);
});
