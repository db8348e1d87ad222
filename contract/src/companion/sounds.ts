import { z } from "zod";

export const MAX_SOUND_SEARCH_LENGTH = 100;

const pathSchema = z.string().min(1).max(4096);

export const playRequestSchema = z.object({ path: pathSchema });

/** Without a folder it starts from the allowed folders. A search also looks in every folder below. */
export const soundQuerySchema = z.object({
  folder: pathSchema.optional(),
  search: z.string().max(MAX_SOUND_SEARCH_LENGTH).optional(),
});
export type SoundQuery = z.infer<typeof soundQuerySchema>;

const entrySchema = z.object({ title: z.string(), path: pathSchema });
export type SoundEntry = z.infer<typeof entrySchema>;

export const soundListingSchema = z.object({
  folders: z.array(entrySchema),
  sounds: z.array(entrySchema),
  /** There is more than was listed. */
  truncated: z.boolean(),
});
export type SoundListing = z.infer<typeof soundListingSchema>;
