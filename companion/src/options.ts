import { parseArgs } from "node:util";
import { COMPANION_PORT } from "@scenelamp/contract/companion";
import envPaths from "env-paths";

const OPTIONS = {
  host: { type: "string", default: "0.0.0.0" },
  port: { type: "string", default: String(COMPANION_PORT) },
  data: { type: "string", default: envPaths("scenelamp-companion", { suffix: "" }).config },
  help: { type: "boolean", short: "h" },
} as const;

export const USAGE = `Options:
  --host ADDRESS   where it listens (${OPTIONS.host.default})
  --port NUMBER    the app searches only the default (${OPTIONS.port.default})
  --data FOLDER    for paired devices and sound folders (${OPTIONS.data.default})`;

export function readOptions(args: string[]) {
  const { port, ...others } = parseArgs({ args, options: OPTIONS }).values;
  if (!/^\d+$/.test(port) || Number(port) >= 2 ** 16) throw new Error("--port must be a port number.");
  return { ...others, port: Number(port) };
}
