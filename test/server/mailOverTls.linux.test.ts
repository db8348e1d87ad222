import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { newAddress } from "../support/server/people";
import { installServer } from "../support/server/shipped";

// It stays on this machine, yet is not spelled as loopback, so the server takes it for a remote host.
const REMOTE = "[::ffff:127.0.0.1]";
const PASSWORD = "p@ss/word";

let installed, folder, certificate;
beforeAll(async () => {
  installed = await installServer();
  folder = await mkdtemp(join(tmpdir(), "scenelamp-smtp-"));
  await execa({ cwd: folder })`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes
    -subj /CN=mail -addext subjectAltName=IP:127.0.0.1 -keyout key -out cert`;
  certificate = { key: await readFile(join(folder, "key")), cert: await readFile(join(folder, "cert")) };
});
afterAll(() => Promise.all([installed?.remove(), rm(folder, { recursive: true })]));

async function mailThrough(scheme, host, options) {
  const seen = [];
  const smtp = new SMTPServer({
    ...certificate,
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect(_session, accept) {
      seen.push("connected");
      accept();
    },
    onAuth({ username, password }, { secure }, accept) {
      seen.push({ password, secure });
      accept(null, { user: username });
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  const server = await installed.serve({
    SMTP_URL: `${scheme}://user:${encodeURIComponent(PASSWORD)}@${host}:${listener.address().port}`,
    NODE_EXTRA_CA_CERTS: join(folder, "cert"),
  });
  const { status } = await server.request("POST", "/auth/login", { body: { email: newAddress() } });
  return { status, seen };
}

it.each([
  ["smtps", { secure: true }],
  ["smtp", {}],
])("signs in to the mail server over TLS with an %s address", async (scheme, options) => {
  expect(await mailThrough(scheme, "127.0.0.1", options)).toEqual({
    status: 202,
    seen: ["connected", { password: PASSWORD, secure: true }],
  });
});

it("sends neither password nor code to a remote mail server that offers no TLS", async () => {
  const outcome = await mailThrough("smtp", REMOTE, { disabledCommands: ["STARTTLS"] });
  expect(outcome).toEqual({ status: 502, seen: ["connected"] });
});
