import { expect, it, onTestFinished, vi } from "vitest";
import { startDevServer } from "../../dev/server";
import { databaseUrl } from "../../dev/server/postgres";
import { reservePort } from "../support/loopback";
import { dropDatabase, newDatabaseName } from "../support/server/database";
import { deletion } from "../support/server/edits";
import { signedIn } from "../support/server/people";
import { visitor } from "../support/server/visitor";

it("prints the sample account's code, and keeps its edits over a restart", async () => {
  const printed = [];
  const options = {
    port: await reservePort(),
    database: newDatabaseName(),
    print: (text) => printed.push({ text, to: text.match(/Mail to (\S+):/)[1] }),
  };
  let running = await startDevServer(options);
  onTestFinished(() => running.stop().then(() => dropDatabase(options.database)));

  const user = await signedIn(visitor(running.url, printed), running.sampleEmail);
  const { links, tiles, twitchChannel } = await user.settings();
  expect([links.length, tiles.length, twitchChannel]).toEqual([2, 9, "scenelamp"]);
  await user.save(deletion("links", links[0].id));

  await expect(startDevServer(options)).rejects.toThrow(`Port ${options.port} is taken`);
  await running.stop();
  running = await startDevServer(options);
  expect((await user.settings()).links).toEqual([links[1]]);
});

it("says which address it tried and what to do when PostgreSQL does not answer", async () => {
  const address = `127.0.0.1:${await reservePort()}`;
  vi.stubEnv("DATABASE_URL", `postgres://someone@${address}/any`);
  onTestFinished(() => vi.unstubAllEnvs());
  await expect(startDevServer()).rejects.toThrow(new RegExp(`${address}[^]*createuser --createdb`));
});

it.each([
  ["postgres://me:p%2Fw@db:5433/live?sslmode=require", "postgres://me:p%2Fw@db:5433/own?sslmode=require"],
  ["postgres://me@/live?host=/var/run/postgresql", "postgres://me@/own?host=/var/run/postgresql"],
  ["postgresql://db", "postgresql://db/own"],
])("makes its own database on the server of %s", (given, own) => {
  vi.stubEnv("DATABASE_URL", given);
  onTestFinished(() => vi.unstubAllEnvs());
  expect(databaseUrl("own")).toBe(own);
});
