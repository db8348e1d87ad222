import * as z from "zod";

export const twitchSettingsSchema = z
  .object({ TWITCH_CLIENT_ID: z.string().optional(), TWITCH_CLIENT_SECRET: z.string().optional() })
  .transform(({ TWITCH_CLIENT_ID: clientId, TWITCH_CLIENT_SECRET: clientSecret }, context) => {
    if (clientId && clientSecret) return { clientId, clientSecret };
    if (clientId || clientSecret)
      context.addIssue({
        code: "custom",
        path: [clientId ? "TWITCH_CLIENT_SECRET" : "TWITCH_CLIENT_ID"],
        message: "is missing, and Twitch needs both of its settings or neither",
      });
    return null;
  });

export type TwitchCredentials = NonNullable<z.output<typeof twitchSettingsSchema>>;
