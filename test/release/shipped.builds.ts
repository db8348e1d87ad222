import { expect, it } from "vitest";
import { SAMPLE_PAIRING_CODE } from "../../dev/samples";
import { LOCAL_SECRET_KEY } from "../../dev/server/launch";
import { SAMPLE_EMAIL } from "../../dev/server/sampleAccount";
import { appContents, programContents, websiteContents } from "./contents";

const DEV_TOOLING = /^(dev|test|bench)\/|node_modules\/(@scenelamp\/dev|react-native-web|smtp-server)\//;

// The pairing code is the one that the browser's sample PC takes.
const TEST_LOGINS = [
  SAMPLE_EMAIL,
  LOCAL_SECRET_KEY,
  ...['"', "'", "`"].map((quote) => `${quote}${SAMPLE_PAIRING_CODE}${quote}`),
];

it.each([
  { name: "iOS app", entry: "index.ts", read: () => appContents("ios") },
  { name: "Android app", entry: "index.ts", read: () => appContents("android") },
  { name: "server", entry: "server/src/main.ts", read: () => programContents("server") },
  { name: "companion", entry: "companion/src/main.ts", read: () => programContents("companion") },
  { name: "website", entry: "website/src/main.tsx", read: websiteContents },
])("the built $name holds no dev tooling, no test and no test login", async ({ entry, read }) => {
  const { modules, text } = await read();
  expect(modules).toContain(entry);
  expect(modules.filter((path) => DEV_TOOLING.test(path))).toEqual([]);
  expect(["Scenelamp", ...TEST_LOGINS].filter((words) => text.includes(words))).toEqual(["Scenelamp"]);
});
