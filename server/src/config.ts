import * as z from "zod";
import { databaseConfig } from "./database";
import { httpConfig } from "./http/config";
import { keyConfig } from "./keys";
import { mailConfig } from "./mail";
import { rankSettingsSchema } from "./rank";
import { twitchSettingsSchema } from "./twitch";

const subjects = {
  config: z.object({ ...databaseConfig.shape, ...httpConfig.shape, ...keyConfig.shape, ...mailConfig.shape }),
  twitchCredentials: twitchSettingsSchema,
  leaderboardUrl: rankSettingsSchema,
};

/** Each subject reads its own part of the one environment. */
export const serverConfig = z.preprocess(
  (environment) => Object.fromEntries(Object.keys(subjects).map((subject) => [subject, environment])),
  z.object(subjects),
);

/** Docker's `--env-file` keeps the quotes that Node's and a shell take off. */
const unquote = (value = "") => value.trim().replace(/^(["'])(.*)\1$/, "$2");

/** Names every setting that is missing or wrong, and never its value. */
export function readConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, unquote(value) || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, code, message }) => {
    const name = path.findLast((key) => typeof key === "string") ?? "";
    return `${name} ${code === "custom" || given[name] ? message : "is missing"}`;
  });
  throw new Error(["These settings need attention (see .env.example):", ...new Set(problems)].join("\n  "));
}
