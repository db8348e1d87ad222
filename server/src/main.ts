import { fileURLToPath } from "node:url";
import { runCommand } from "./commands";
import { describeError } from "./http/logging";

// The build keeps this layout round the bundle.
const besideSource = (name: string) => fileURLToPath(new URL(`../${name}`, import.meta.url));

try {
  await runCommand(process.argv.slice(2), {
    migrationsFolder: besideSource("migrations"),
    websiteFolder: besideSource("website"),
  });
  // Twitch's client library leaves long timers behind.
  process.exit(0);
} catch (error) {
  console.error(describeError(error).message);
  process.exit(1);
}
