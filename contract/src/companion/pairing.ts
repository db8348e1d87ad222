import { z } from "zod";
import { codeRule } from "../input";

export const COMPANION_PORT = 4466;
export const MAX_NAME_LENGTH = 80;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** All that an unpaired caller learns. */
export const helloSchema = z.object({ name: nameSchema });

export const pairingRequestSchema = z.object({ code: codeRule, deviceName: nameSchema });
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export const pairingGrantSchema = z.object({ name: nameSchema, secret: z.string().regex(/^[\w-]{32,128}$/) });
export type PairingGrant = z.infer<typeof pairingGrantSchema>;
