import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { CONNECT_TIMEOUT_MS } from "./index";

/** Runs work on a connection of its own. A failure to connect names the address, without the password. */
export async function withConnection<Result>(url: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const { host, port, user } = client;
    throw new Error(`Could not connect to PostgreSQL at ${host}:${port} as ${user}: ${message || code}`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export const migrateDatabase = (url: string, migrationsFolder: string) =>
  withConnection(url, async (client) => {
    const { rows } = await client.query<{ server_encoding: string }>("show server_encoding");
    // Any other would work until the first emoji.
    if (rows[0]?.server_encoding !== "UTF8") throw new Error("The database must have the encoding UTF8.");
    // Servers that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('scenelamp migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  });
