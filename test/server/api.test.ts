import { afterAll, beforeAll, beforeEach, describe } from "vitest";
import { startMemoryServer, startServer } from "../support/server";
import { accountCases } from "./api/account";
import { settingsCases } from "./api/settings";
import { signInCases } from "./api/signIn";
import { socketCases } from "./api/socket";

describe.each([
  ["the real server", startServer],
  ["the in-memory server", startMemoryServer],
])("%s", (_name, start) => {
  const server = {};
  beforeAll(async () => void Object.assign(server, await start()));
  beforeEach(async () => void (await server.forgetLimits?.()));
  afterAll(() => server.stop?.());

  describe("sign-in", () => signInCases(server));
  describe("an account", () => accountCases(server));
  describe("settings", () => settingsCases(server));
  describe("the socket", () => socketCases(server));
});
