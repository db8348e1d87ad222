import * as z from "zod";
import { databaseConfig } from "./database";
import { httpConfig } from "./http/config";
import { keyConfig } from "./keys";
import { mailConfig } from "./mail";
import { rankConfig } from "./rank";
import { twitchConfig } from "./twitch";

export const serverConfig = z.object({
  ...databaseConfig.shape,
  ...httpConfig.shape,
  ...keyConfig.shape,
  ...mailConfig.shape,
}).and(twitchConfig).and(rankConfig);

/** Names every setting that is missing or wrong, and never its value. */
export function readConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], code, message }) => {
    if (typeof name !== "string") return message;
    return code !== "custom" && !given[name] ? `${name} is missing` : `${name}: ${message}`;
  });
  throw new Error(["These settings need attention (see .env.example):", ...problems].join("\n  "));
}
