import { z } from "zod";

export const COMPANION_PORT = 4466;
export const PAIRING_CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 80;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** All that an unpaired caller learns. */
export const helloSchema = z.object({ name: nameSchema });

/** The PC shows the code in two groups, so people type it with a space or a dash. */
export const pairingCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d+$/).length(PAIRING_CODE_LENGTH));

export const pairingRequestSchema = z.object({ code: pairingCodeSchema, deviceName: nameSchema });
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export const pairingGrantSchema = z.object({ name: nameSchema, secret: z.string().regex(/^[\w-]{32,128}$/) });
export type PairingGrant = z.infer<typeof pairingGrantSchema>;
