import * as z from "zod";

/** Gives the leaderboard's address, or null where rank is not set up. */
export const rankSettingsSchema = z
  .object({
    RANK_API_URL: z.url({ protocol: /^https?$/, error: "must be an http or https address" }).optional(),
  })
  .transform(({ RANK_API_URL }) => RANK_API_URL?.replace(/\/getPersonalStat\b.*/, "") ?? null);
