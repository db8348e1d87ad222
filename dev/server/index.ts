import { join } from "node:path";
import { scriptedChat } from "./chat";
import { launchServer } from "./launch";
import { startMailCatcher } from "./mailCatcher";
import { CHECKOUT, prepareDatabase } from "./postgres";
import { sampleRankSource } from "./rank";
import { SAMPLE_EMAIL, seedSampleAccount } from "./sampleAccount";

/** The server of `npm run dev`. If it cannot start, it rejects with a message that says what to do. */
export async function startDevServer({ port = 8787, database = "scenelamp_dev", print = console.log } = {}) {
  const databaseUrl = await prepareDatabase(database);
  const catcher = await startMailCatcher(({ to, subject, text }) =>
    print([`\nMail to ${to}: ${subject}`, ...text.trim().split(/\n+/)].join("\n  | ")),
  );
  const server = await launchServer({
    port,
    databaseUrl,
    smtpUrl: catcher.url,
    clock: { now: () => new Date() },
    chatSource: scriptedChat(),
    rankSource: sampleRankSource(),
    logStream: process.stderr,
    websiteFolder: join(CHECKOUT, "website/dist"),
  }).catch(async (error: NodeJS.ErrnoException) => {
    await catcher.stop();
    throw error.code === "EADDRINUSE"
      ? new Error(`Port ${port} is taken. Stop the program that uses it.`)
      : error;
  });
  await seedSampleAccount(server.db, new Date());

  return {
    url: server.url,
    sampleEmail: SAMPLE_EMAIL,
    async stop() {
      await server.stop();
      await catcher.stop();
    },
  };
}
