import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { emailRule } from "@scenelamp/contract/input";
import * as z from "zod";
import { setPlan } from "./accounts/plans";
import { readConfig, serverConfig } from "./config";
import { type Database, databaseConfig, openDatabase } from "./database";
import { migrateDatabase } from "./database/migrate";
import { createSmtpMailer } from "./mail";
import { createLeaderboard } from "./rank";
import { buildServer } from "./server";
import { createTwitchSource } from "./twitch";

const SHUTDOWN_LIMIT_MS = 20_000;
const USAGE = `Commands:
  (none)                       migrate the database, then serve
  migrate                      migrate the database
  plan <email> active|trial    activate an account's plan, or put it back on its trial dates`;

interface Folders {
  migrationsFolder: string;
  websiteFolder: string;
}

async function serve({ migrationsFolder, websiteFolder }: Folders) {
  const { config, twitchCredentials, leaderboardUrl } = readConfig(serverConfig, process.env);
  await migrateDatabase(config.DATABASE_URL, migrationsFolder);
  const db = openDatabase(config.DATABASE_URL);
  const app = await buildServer({
    config,
    db,
    websiteFolder,
    mailer: createSmtpMailer(config),
    clock: { now: () => new Date() },
    logStream: process.stdout,
    chatSource: createTwitchSource(twitchCredentials),
    rankSource: leaderboardUrl ? createLeaderboard(leaderboardUrl) : null,
  });
  const stopSignal = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  await app.listen({ host: config.HOST, port: config.PORT });

  await stopSignal;
  app.log.info("Shutting down");
  void setTimeout(SHUTDOWN_LIMIT_MS, undefined, { ref: false }).then(() => process.exit(1));
  await app.close();
  await db.$client.end();
}

async function changePlan(db: Database, values: string[]) {
  const parsed = z.tuple([emailRule, z.enum(["active", "trial"])]).safeParse(values);
  if (!parsed.success) throw new Error(USAGE);
  const [email, plan] = parsed.data;
  const account = await setPlan(db, email, plan, new Date());
  if (!account) throw new Error(`No account has the address ${email}. It exists after its first sign-in.`);
  console.log(`The plan of ${email} is now: ${account.plan}`);
  await db.$client.end();
}

export function runCommand([command, ...values]: string[], folders: Folders) {
  const databaseUrl = () => readConfig(databaseConfig, process.env).DATABASE_URL;
  if (command === undefined) return serve(folders);
  if (command === "migrate") return migrateDatabase(databaseUrl(), folders.migrationsFolder);
  if (command === "plan") return changePlan(openDatabase(databaseUrl()), values);
  throw new Error(USAGE);
}
