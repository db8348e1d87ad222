import { mkdirSync } from "node:fs";
import { execa } from "execa";
import { startFakeObs } from "../test/support/obs/fake";
import { DEV_FOLDER, publishSkiaEngine, runExpo } from "./expoCli";
import { SAMPLE_OBS_PORT, SAMPLE_PAIRING_CODE } from "./samples";
import { startDevServer } from "./server";

const APP_PORT = 8081;

/** The app is useful without either part, so one that cannot start is reported and left out. */
function optional<Part>(name: string, starting: Promise<Part>) {
  return starting.catch(
    (error: Error) => void console.error(`\nThe ${name} did not start. ${error.message}`),
  );
}

// The server starts before the website's first build is done.
mkdirSync("website/dist", { recursive: true });
const [obs, server] = await Promise.all([
  optional("sample OBS", startFakeObs({ demo: true, port: SAMPLE_OBS_PORT })),
  optional("server", startDevServer()),
]);

const website = execa("vite", ["build", "--watch", "--logLevel", "warn"], {
  cwd: "website",
  preferLocal: true,
  stdio: ["ignore", "inherit", "inherit"],
  reject: false,
});
publishSkiaEngine();
const app = runExpo(DEV_FOLDER, ["start", "--localhost", "--port", String(APP_PORT)]);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => app.kill());

const addresses = [
  `App                 http://localhost:${APP_PORT}`,
  obs && `Sample OBS          ${obs.url}, listed under Connect`,
  server && `Website and server  ${server.url}`,
  server && `Sample account      ${server.sampleEmail}; its sign-in codes are printed here`,
  `Sample companion    pairing code ${SAMPLE_PAIRING_CODE}`,
];
console.log(`\nScenelamp\n  ${addresses.filter(Boolean).join("\n  ")}\n\nCtrl-C ends it all.\n`);

const exitCode = await app.then(
  () => 0,
  (error: { exitCode?: number }) => error.exitCode ?? 0,
);
website.kill();
await Promise.all([obs?.stop(), server?.stop()]);
process.exit(exitCode);
