import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase, PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";
import * as z from "zod";
import { encodedPassword } from "../http/config";

export const databaseConfig = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, { error: "must start with postgres://", abort: true })
    .check(encodedPassword)
    // An address for a Unix socket may have a user and no host.
    .refine(
      (url) => URL.canParse(url.replace("@/", "@host/")),
      "must be an address such as postgres://user:password@host/name",
    ),
});

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export const CONNECT_TIMEOUT_MS = 5000;

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: "scenelamp",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: 15_000,
    // A process that vanished must not keep an account's settings locked.
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
  });
  // A cut connection fails its queries and is replaced. Unheard, its event would end the process.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return drizzle(pool);
}

/** Use this, not `db.transaction`, which never returns its connection to the pool when BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (transaction: Queries) => Promise<Result>,
  config?: PgTransactionConfig,
) {
  const client = await db.$client.connect();
  try {
    const result = await drizzle(client).transaction(work, config);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
