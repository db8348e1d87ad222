import * as z from "zod";
import { recordSchema } from "./records";

export const MAX_EDITS_PER_REQUEST = 500;
/** Fits a full request of the longest rows. */
export const MAX_SETTINGS_BODY_BYTES = 4 * 1024 * 1024;

/** `GET /settings?since=<revision>`. */
export const settingsAnswerSchema = z.object({
  /** Grows with every change. Send it back as `since`. */
  revision: z.int(),
  /** In milliseconds. Devices correct their stamps by it. */
  serverTime: z.int(),
  /** True: `records` is everything, and replaces what the device had. False: merge it in. */
  complete: z.boolean(),
  records: z.array(recordSchema),
});

/** `PUT /settings`. Edits are checked one by one, so that a bad one does not block the rest. */
export const saveRequestSchema = z.object({
  since: z.int().nonnegative().default(0),
  edits: z.array(z.unknown()).max(MAX_EDITS_PER_REQUEST),
});

/** `unknownRow`: the edit changes part of a row that the server does not have. */
const refusalSchema = z.object({
  index: z.int(),
  code: z.enum(["invalid", "listFull", "unknownRow"]),
  /** With `invalid`: the field and what is wrong with it, for developers. */
  message: z.string().optional(),
});

/** Every edit that is not in `refused` is stored, or has lost to a later one. */
export const saveAnswerSchema = settingsAnswerSchema.extend({ refused: z.array(refusalSchema) });

export type SettingsAnswer = z.infer<typeof settingsAnswerSchema>;
export type SaveAnswer = z.infer<typeof saveAnswerSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
