import { z } from "zod";

const leaderboardUrl = z.url({ protocol: /^https?$/, error: "must be an http or https address" });

/** Reads the environment, and gives the leaderboard's address, or null where rank is not set up. */
export const rankSettingsSchema = z
  .object({
    RANK_API_URL: z
      .string()
      .trim()
      .optional()
      .transform((text) => text || null)
      .pipe(leaderboardUrl.nullable()),
  })
  .transform(({ RANK_API_URL }) => RANK_API_URL);
