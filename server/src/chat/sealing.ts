import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const VERSION = "v1";
const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const OPTIONS = { authTagLength: 16 };

/** Encrypts a text for one account. Copied into another account's row, it does not open. */
export function seal(key: Buffer, accountId: string, text: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce, OPTIONS).setAAD(Buffer.from(accountId));
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return [VERSION, ...[nonce, cipher.getAuthTag(), body].map((part) => part.toString("base64url"))].join(".");
}

/** Gives null for what this key did not seal for this account. */
export function unseal(key: Buffer, accountId: string, sealed: string) {
  const [version, ...parts] = sealed.split(".");
  const [nonce, tag, body] = parts.map((part) => Buffer.from(part, "base64url"));
  if (version !== VERSION || !nonce || !tag || !body) return null;
  try {
    const decipher = createDecipheriv(CIPHER, key, nonce, OPTIONS)
      .setAAD(Buffer.from(accountId))
      .setAuthTag(tag);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  } catch {
    return null;
  }
}
