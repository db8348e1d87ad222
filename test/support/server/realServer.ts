import { join } from "node:path";
import { launchServer } from "../../../dev/server/launch";
import { startMailCatcher } from "../../../dev/server/mailCatcher";
import { prepareDatabase } from "../../../dev/server/postgres";
import { setPlan } from "../../../server/src/accounts/plans";
import { reservePort } from "../loopback";
import { movableClock } from "./clock";
import { administer, cutConnections, dropDatabase, newDatabaseName } from "./database";
import { visitor } from "./visitor";

export const STAND_IN_WEBSITE = join(import.meta.dirname, "website");

/**
 * The real server on a new PostgreSQL database, mailing through real SMTP. `overrides` replace its
 * services: `chatSource`, `rankSource`, `mailer`, `websiteFolder`, or part of `config`.
 */
export async function startServer(overrides = {}) {
  const databaseName = newDatabaseName();
  const databaseUrl = await prepareDatabase(databaseName);
  // On a busy disk, a burst of commits could outlast the server's time limits.
  await administer(`alter database ${databaseName} set synchronous_commit = off`);
  const mails = [];
  const logs: string[] = [];
  const catcher = await startMailCatcher((mail) => mails.push(mail));
  const clock = movableClock();
  const instances = [];
  const services = {
    databaseUrl,
    clock,
    // The catcher makes each new connection wait 100 ms for its greeting.
    smtpUrl: `${catcher.url}?pool=true`,
    chatSource: { read: () => () => {}, app: null },
    rankSource: null,
    logStream: { write: (line) => logs.push(line) },
    websiteFolder: STAND_IN_WEBSITE,
    ...overrides,
    config: { LOG_LEVEL: "debug", ...overrides.config },
  };

  async function startInstance(own = {}) {
    const launch = {
      ...services,
      ...own,
      config: { ...services.config, ...own.config },
      port: await reservePort(),
    };
    let running = await launchServer(launch);
    const instance = {
      ...visitor(running.url, mails),
      query: async (text: string, values = []) => (await running.db.$client.query(text, values)).rows,
      setPlan: (email: string, plan) => setPlan(running.db, email, plan, clock.now()),
      /** Shuts down and keeps the data, until `resume` starts it on the same port. */
      async pause() {
        await running?.stop();
        running = undefined;
      },
      resume: async () => void (running = await launchServer(launch)),
    };
    instances.push(instance);
    return instance;
  }

  const first = await startInstance();
  return {
    ...first,
    clock,
    logs,
    databaseName,
    databaseUrl,
    /** Another server that shares nothing with this one but the database, as a second process would. */
    startTwin: startInstance,
    cutDatabase: () => cutConnections(databaseName),
    /** Rate limits follow the real clock, so this stands for waiting them out. */
    forgetLimits: () => first.query("delete from rate_limits"),
    async stop() {
      await Promise.all(instances.map(({ pause }) => pause()));
      await Promise.all([catcher.stop(), dropDatabase(databaseName)]);
    },
  };
}
