import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, it } from "vitest";
import { readConfig, serverConfig } from "../../server/src/config";

const example = parseEnv(readFileSync(".env.example", "utf8"));
const filledIn = { ...example, SECRET_KEY: "k".repeat(32) };

it("takes the example file once it has a key, with safe defaults", () => {
  expect(() => readConfig(serverConfig, example)).toThrow("SECRET_KEY is missing");
  const { config, ...optional } = readConfig(serverConfig, filledIn);
  expect(config).toMatchObject({ HOST: "127.0.0.1", PORT: 8787 });
  expect(config.TRUST_PROXY).toBeUndefined();
  expect(optional).toEqual({ twitchCredentials: null, leaderboardUrl: null });
});

it("cleans what operators type", () => {
  const typed = {
    PUBLIC_URL: " https://Lamp.example.com/ ",
    TRUST_PROXY: "127.0.0.1, 192.0.2.0/24,",
    LOG_LEVEL: "DEBUG",
    HOST: "::",
    MAIL_FROM: '"Scenelamp <codes@example.com>"',
    SMTP_URL: "smtps://me@example.com:p@ss@mail.example.com",
    PORT: "",
    DATABASE_URL: "postgres://lamp@/lamp?host=/var/run/postgresql",
    RANK_API_URL: " https://example.com/leaderboard/getPersonalStat?title=age4 ",
  };
  const { config, leaderboardUrl } = readConfig(serverConfig, { ...filledIn, ...typed });
  expect(leaderboardUrl).toBe("https://example.com/leaderboard");
  expect(config).toMatchObject({
    DATABASE_URL: typed.DATABASE_URL,
    PUBLIC_URL: "https://lamp.example.com",
    TRUST_PROXY: ["127.0.0.1", "192.0.2.0/24"],
    PORT: 8787,
    LOG_LEVEL: "debug",
    MAIL_FROM: "Scenelamp <codes@example.com>",
  });
});

it.each([
  ["DATABASE_URL", "postgres://user:hun@ter/2@db/lamp"],
  ["SMTP_URL", "smtps://user:123#4@mail"],
  ["SMTP_URL", "smtps://user:hun@ter/2@mail"],
  ["MAIL_FROM", "@scenelamp"],
  ["HOST", "127.0.0.1:8787"],
  ["DATABASE_URL", "mysql://user:hunter2@db"],
  ["DATABASE_URL", "postgres://user:hunter#2@db/lamp"],
  ["RANK_API_URL", "ftp://example.com"],
  ["SMTP_URL", "user:hunter2@mail"],
  ["SECRET_KEY", "hunter2"],
  ["PUBLIC_URL", "http://lamp.example.com"],
  ["PUBLIC_URL", "https://example.com/lamp"],
  ["PUBLIC_URL", "my-server"],
  ["TRUST_PROXY", "true"],
  ["PORT", "80a"],
  ["LOG_LEVEL", "loud"],
])("names a wrong %s without repeating its value", (name, value) => {
  const read = () => readConfig(serverConfig, { ...filledIn, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});
