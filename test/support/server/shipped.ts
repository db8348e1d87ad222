import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { LOCAL_SECRET_KEY } from "../../../dev/server/launch";
import { startMailCatcher } from "../../../dev/server/mailCatcher";
import { databaseUrl } from "../../../dev/server/postgres";
import { bundleServer } from "../../../server/bundle";
import { administer, cutConnections, dropDatabase, newDatabaseName } from "./database";
import { STAND_IN_WEBSITE } from "./realServer";
import { visitor } from "./visitor";

/** The server as it ships: bundled into a folder outside the checkout, with an empty database and SMTP. */
export async function installServer(entry = undefined) {
  const databaseName = newDatabaseName();
  await administer(`create database ${databaseName} template template0 encoding 'UTF8'`);
  const folder = await mkdtemp(join(tmpdir(), "scenelamp-server-"));
  await bundleServer({ websiteFolder: STAND_IN_WEBSITE, target: folder }, entry);
  const mails = [];
  const catcher = await startMailCatcher((mail) => mails.push(mail));
  const children = [];
  const env = {
    DATABASE_URL: databaseUrl(databaseName),
    PUBLIC_URL: "https://scenelamp.example.com",
    SECRET_KEY: LOCAL_SECRET_KEY,
    SMTP_URL: catcher.url,
    MAIL_FROM: "codes@example.com",
    HOST: "127.0.0.1",
    PORT: "0",
  };

  function run(words: string[], settings = {}, options = {}) {
    const child = execa(process.execPath, [folder, ...words], {
      cwd: tmpdir(),
      env: { ...env, ...settings },
      reject: false,
      forceKillAfterDelay: false,
      ...options,
    });
    children.push(child);
    return child;
  }

  /** With the shipped entry, give its accounts no Twitch channel: it would dial the real Twitch. */
  async function serve(settings = {}) {
    const child = run([], settings, { buffer: { stdout: false } });
    const url = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on(
        "line",
        (line) => line.includes("listening at") && resolve(line.match(/http:[^"]+/)[0]),
      );
      child.then(({ stderr }) => reject(new Error(stderr)));
    });
    return {
      ...visitor(url, mails),
      pid: child.pid,
      async end(signal: NodeJS.Signals) {
        child.kill(signal);
        return (await child).exitCode;
      },
    };
  }

  return {
    run,
    serve,
    databaseUrl: env.DATABASE_URL,
    cutDatabase: () => cutConnections(databaseName),
    async remove() {
      for (const child of children) child.kill("SIGKILL");
      await Promise.all(children);
      await Promise.all([catcher.stop(), dropDatabase(databaseName), rm(folder, { recursive: true })]);
    },
  };
}
