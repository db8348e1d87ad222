import { createHash } from "node:crypto";
import { afterAll, beforeAll, expect, it } from "vitest";
import { codeMail } from "../../server/src/accounts/codeMail";
import { startServer } from "../support/server";
import { newLink } from "../support/server/edits";
import { newAddress, refused, signedIn } from "../support/server/people";

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server?.stop());

const everythingStored = async () =>
  (await server.query("select schema_to_xml('public', true, true, '') as xml"))[0].xml;

it("stores and logs neither a token nor a code", async () => {
  const user = await signedIn(server);
  await user.connect();
  await user.call("GET", "/me?code=in-the-query");
  const code = await server.askForCode(user.email);

  const stored = await everythingStored();
  expect(stored).toContain(user.email);
  const plainHashes = ["hex", "base64url"].map((form) => createHash("sha256").update(code).digest(form));
  for (const secret of [user.token, `>${code}<`, ...plainHashes]) expect(stored).not.toContain(secret);

  const logged = server.logs.join("").replaceAll(/"pid":\d+/g, "");
  expect(logged).toContain('"path":"/me"');
  expect(logged).not.toMatch(new RegExp(`${user.token}|in-the-query|[^\\d.]${code}\\b`));
});

it("keeps no trace of a deleted account", async () => {
  const user = await signedIn(server);
  const { id } = await user.me();
  await user.save(newLink("a-private-link"));
  await server.askForCode(user.email);
  await user.call("DELETE", "/account");
  expect(await everythingStored()).not.toMatch(new RegExp(`${id}|${user.email}|a-private-link`));
});

it("has no table that would keep an account's rows after its deletion", async () => {
  const leftBehind = await server.query(`
    select table_name::text from information_schema.columns where column_name = 'account_id'
    except select conrelid::regclass::text from pg_constraint
    where confrelid = 'accounts'::regclass and confdeltype = 'c'`);
  expect(leftBehind).toEqual([]);
});

it("tells neither the caller nor the log the values of a failed query", async () => {
  const user = await signedIn(server);
  await server.query("alter table settings_records add constraint broken check (id <> 'breaks')");
  const answer = await user.save(newLink("breaks", { url: "https://example.com/?key=stream-key" }));

  expect(answer).toMatchObject(refused(500, "internal"));
  expect(server.logs.join("")).toContain("broken");
  expect(server.logs.join("") + answer.body.message).not.toContain("stream-key");
});

it("says so when the mail cannot be sent", async () => {
  const twin = await server.startTwin({ mailer: { send: () => Promise.reject(new Error("Mailbox full")) } });
  const answer = await twin.request("POST", "/auth/login", { body: { email: newAddress() } });
  expect(answer).toMatchObject(refused(502, "mailFailed"));
});

it.each([
  ["de-DE,de;q=0.9,en;q=0.8", "de"],
  ["fr, de;q=0.5", "de"],
  ["en-DE,de;q=0.5", "en"],
  [undefined, "en"],
])("words the mail for %s in %s, with the code in its body alone", (accepted, language) => {
  const { subject, text, html } = codeMail("sam@example.com", "012345", accepted);
  expect(html).toContain(`lang="${language}"`);
  expect([subject, text, html].map((part) => part.includes("012345"))).toEqual([false, true, true]);
});
