import { fileURLToPath } from "node:url";
import { emailRule } from "@scenelamp/contract/input";
import * as z from "zod";
import { setPlan } from "./accounts/plans";
import { readConfig, serverConfig } from "./config";
import { databaseConfig, openDatabase } from "./database";
import { migrateDatabase } from "./database/migrate";
import { describeError } from "./http/logging";
import { createSmtpMailer } from "./mail";
import { createLeaderboard } from "./rank";
import { buildServer } from "./server";
import { createTwitchSource } from "./twitch";
import type { TwitchAddresses } from "./twitch/addresses";

const SHUTDOWN_LIMIT_MS = 20_000;
const USAGE = `Commands:
  (none)                       migrate the database, then serve
  migrate                      migrate the database
  plan <email> active|trial    activate an account's plan, or put it back on its trial dates`;

// The build keeps this layout round the bundle.
const besideSource = (name: string) => fileURLToPath(new URL(`../${name}`, import.meta.url));
const databaseUrl = () => readConfig(databaseConfig, process.env).DATABASE_URL;
const migrate = () => migrateDatabase(databaseUrl(), besideSource("migrations"));

async function serve(twitch: TwitchAddresses) {
  const { config, twitchCredentials, leaderboardUrl } = readConfig(serverConfig, process.env);
  await migrate();
  const db = openDatabase(config.DATABASE_URL);
  const app = await buildServer({
    config,
    db,
    websiteFolder: besideSource("website"),
    mailer: createSmtpMailer(config),
    clock: { now: () => new Date() },
    logStream: process.stdout,
    chatSource: createTwitchSource(twitchCredentials, twitch),
    rankSource: leaderboardUrl ? createLeaderboard(leaderboardUrl) : null,
  });
  // The listeners stay: under npm one Ctrl-C arrives twice, and an unheard signal would kill the process.
  const stopSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await app.listen({ host: config.HOST, port: config.PORT });

  await stopSignal;
  app.log.info("Shutting down");
  setTimeout(() => {
    app.log.error("Gave up waiting for work under way");
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS);
  await app.close();
  await db.$client.end();
}

async function changePlan(values: string[]) {
  const parsed = z.tuple([emailRule, z.enum(["active", "trial"])]).safeParse(values);
  if (!parsed.success) throw new Error(USAGE);
  const [email, plan] = parsed.data;
  const db = openDatabase(databaseUrl());
  const account = await setPlan(db, email, plan, new Date());
  if (!account) throw new Error(`No account has the address ${email}. It exists after its first sign-in.`);
  console.log(`The plan of ${email} is now: ${account.plan}`);
  await db.$client.end();
}

function runCommand([command, ...values]: string[], twitch: TwitchAddresses) {
  if (command === undefined) return serve(twitch);
  if (command === "migrate") return migrate();
  if (command === "plan") return changePlan(values);
  throw new Error(USAGE);
}

export async function runProgram(twitch: TwitchAddresses) {
  try {
    await runCommand(process.argv.slice(2), twitch);
    // Twitch's client library leaves long timers behind.
    process.exit(0);
  } catch (error) {
    console.error(describeError(error).message);
    process.exit(1);
  }
}
