import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";

const NEW_KEY = ["-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:P-256", "-nodes"];

/** A root of our own under Signify's name, and a certificate from it for each name. Needs openssl. */
export async function issueCertificates(names) {
  const cwd = await mkdtemp(join(tmpdir(), "scenelamp-hue-"));
  const openssl = (...words) => execa("openssl", words, { cwd });
  const read = (file) => readFile(join(cwd, file), "utf8");
  const subject = (name) => ["-subj", `/C=NL/O=Philips Hue/CN=${name}`];
  try {
    await openssl(
      "req",
      "-x509",
      ...NEW_KEY,
      ...subject("root-bridge"),
      "-keyout",
      "root.key",
      "-out",
      "root.pem",
    );
    const issued = {};
    for (const name of names) {
      await openssl("req", ...NEW_KEY, ...subject(name), "-keyout", "leaf.key", "-out", "leaf.csr");
      const signer = ["-CA", "root.pem", "-CAkey", "root.key", "-CAcreateserial"];
      await openssl("x509", "-req", "-in", "leaf.csr", ...signer, "-out", "leaf.pem");
      issued[name] = { key: await read("leaf.key"), cert: await read("leaf.pem") };
    }
    return { root: await read("root.pem"), issued };
  } finally {
    await rm(cwd, { recursive: true });
  }
}
