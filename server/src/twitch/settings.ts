import * as z from "zod";

export const twitchSettingsSchema = z
  .object({
    TWITCH_CLIENT_ID: z.string().trim().optional(),
    TWITCH_CLIENT_SECRET: z.string().trim().optional(),
    TWITCH_TOKEN_KEY: z.string().trim().min(32, "must be at least 32 random characters").optional(),
  })
  .transform(({ TWITCH_CLIENT_ID, TWITCH_CLIENT_SECRET, TWITCH_TOKEN_KEY }, context) => {
    if (TWITCH_CLIENT_ID && TWITCH_CLIENT_SECRET && TWITCH_TOKEN_KEY)
      return { clientId: TWITCH_CLIENT_ID, clientSecret: TWITCH_CLIENT_SECRET, tokenKey: TWITCH_TOKEN_KEY };

    if (TWITCH_CLIENT_ID || TWITCH_CLIENT_SECRET) {
      const message = "is missing, and Twitch needs all three of its settings";
      for (const [name, value] of Object.entries({
        TWITCH_CLIENT_ID,
        TWITCH_CLIENT_SECRET,
        TWITCH_TOKEN_KEY,
      }))
        if (!value) context.addIssue({ code: "custom", path: [name], message });
    }
    return null;
  });

export type TwitchCredentials = NonNullable<z.output<typeof twitchSettingsSchema>>;
