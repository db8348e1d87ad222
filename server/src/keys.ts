import { createHmac, hkdfSync } from "node:crypto";
import * as z from "zod";

export const keyConfig = z.object({
  SECRET_KEY: z.string().min(32, "must be at least 32 random characters"),
});

/** Each purpose gets 32 bytes of its own, so the operator keeps only one secret. */
export const deriveKey = (secret: string, purpose: string) =>
  Buffer.from(hkdfSync("sha256", secret, "", `scenelamp ${purpose}`, 32));

/** For values so short that a plain hash in a stolen database could be reversed by trying them all. */
export const keyedHash = (key: Buffer, text: string) =>
  createHmac("sha256", key).update(text).digest("base64url");
