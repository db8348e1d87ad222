import { existsSync, readFileSync } from "node:fs";
import { userInfo } from "node:os";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { migrateDatabase, withConnection } from "../../server/src/database/migrate";
import { describeError } from "../../server/src/http/logging";

export const CHECKOUT = join(import.meta.dirname, "../..");

const ADVICE = `Start PostgreSQL and let your user create databases (createuser --createdb ${userInfo().username}),
or put another server's address in .env as DATABASE_URL.`;

function localServer() {
  // Linux packages let the current user in without a password only through the Unix socket.
  const socketFolder = "/var/run/postgresql";
  const query = existsSync(join(socketFolder, ".s.PGSQL.5432")) ? `?host=${socketFolder}` : "";
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres${query}`;
}

/** Only the server and the user of DATABASE_URL count here. The database that it names is never touched. */
export function databaseUrl(name: string) {
  const file = join(CHECKOUT, ".env");
  const saved: { DATABASE_URL?: string } = existsSync(file) ? parseEnv(readFileSync(file, "utf8")) : {};
  const given: { DATABASE_URL?: string } = { ...saved, ...process.env };
  // Not by `URL`, which refuses a Unix socket's address that has a user and no host.
  return (given.DATABASE_URL || localServer()).replace(/(\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Creates the database if it is new, migrates it, and gives its address. */
export async function prepareDatabase(name: string) {
  await withConnection(databaseUrl("postgres"), async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (!rowCount)
      await client.query(
        `create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
  }).catch((error) => {
    throw new Error(`${describeError(error).message}\n${ADVICE}`);
  });
  await migrateDatabase(databaseUrl(name), join(CHECKOUT, "server/migrations"));
  return databaseUrl(name);
}
