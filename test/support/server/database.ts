import { randomBytes } from "node:crypto";
import { databaseUrl } from "../../../dev/server/postgres";
import { withConnection } from "../../../server/src/database/migrate";

export const newDatabaseName = () => `scenelamp_test_${randomBytes(6).toString("hex")}`;

export const administer = (statement: string, values: string[] = []) =>
  withConnection(databaseUrl("postgres"), (client) => client.query(statement, values));

/** Ends every connection of ours to the database, as a restart of PostgreSQL would. */
export const cutConnections = (name: string) =>
  administer(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
    [name],
  );

export async function dropDatabase(name: string) {
  await cutConnections(name);
  await administer(`drop database if exists ${name}`);
}
