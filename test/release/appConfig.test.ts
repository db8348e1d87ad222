import { readFile } from "node:fs/promises";
import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import { palettes } from "@scenelamp/contract/palette";
import { execa } from "execa";
import { beforeAll, expect, it } from "vitest";
import product from "../../package.json";

let config, ios, android, application;

beforeAll(async () => {
  const { stdout } = await execa("expo", ["config", "--type", "introspect", "--json"], {
    preferLocal: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  config = JSON.parse(stdout);
  ({ ios, android } = config._internal.modResults);
  [application] = android.manifest.manifest.application;
});

const USAGE_TEXTS = ["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"];

const nameOf = ({ $ }) => $["android:name"];
const textsIn = async (language) => JSON.parse(await readFile(config.locales[language], "utf8")).ios;

async function headerOf(path) {
  const png = await readFile(path);
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20), hasAlpha: (png[25] & 4) > 0 };
}

it("has its own name and identifiers, and the product's version", () => {
  expect(config.ios.bundleIdentifier).toBe("app.scenelamp.remote");
  expect(config.android.package).toBe("app.scenelamp.remote");
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: "Scenelamp",
    CFBundleShortVersionString: product.version,
  });
});

it("is opened by the link that ends Twitch's consent", () => {
  const [scheme] = APP_RETURN_URL.split(":");
  const filters = application.activity[0]["intent-filter"];
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(filters.flatMap(({ data }) => data ?? [])).toEqual([{ $: { "android:scheme": scheme } }]);
});

it("turns both ways on phones and tablets, and shares a tablet's screen", () => {
  const bothWays = ["Portrait", "LandscapeLeft", "LandscapeRight"].map(
    (way) => `UIInterfaceOrientation${way}`,
  );
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist).toMatchObject({
    UISupportedInterfaceOrientations: expect.arrayContaining(bothWays),
    "UISupportedInterfaceOrientations~ipad": expect.arrayContaining(bothWays),
    UIRequiresFullScreen: false,
  });
  expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
});

it("asks iOS for the camera and the local network alone, in both languages", async () => {
  const [english, german] = await Promise.all(["en", "de"].map(textsIn));
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual(USAGE_TEXTS);
  for (const key of USAGE_TEXTS) {
    expect(english[key]).toBe(ios.infoPlist[key]);
    expect(german[key]).toMatch(/^Scenelamp .*OBS/);
    expect(german[key]).not.toBe(english[key]);
  }
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "de"]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.entitlements).toEqual({});
});

it("asks Android for what it uses, and strikes out what libraries would add", () => {
  const permissions = (rule) =>
    android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === rule)
      .map((permission) => nameOf(permission).replace("android.permission.", ""))
      .sort();
  expect(permissions(undefined)).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  expect(permissions("remove")).toEqual([
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

it("may speak without TLS on the local network", () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(application.$["android:usesCleartextTraffic"]).toBe("true");
});

it("keeps secrets out of Android's backups and transfers", () => {
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
  });
});

it("takes no code from an update service", () => {
  const updates = application["meta-data"].find((entry) => nameOf(entry) === "expo.modules.updates.ENABLED");
  expect(updates.$["android:value"]).toBe("false");
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(config.extra?.eas).toBeUndefined();
});

it("has an opaque store icon, and see-through layers for Android's launcher", async () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  expect(await Promise.all([config.icon, foregroundImage, monochromeImage].map(headerOf))).toEqual(
    [false, true, true].map((hasAlpha) => ({ width: 1024, height: 1024, hasAlpha })),
  );
});

it("starts on the mark over the page's own colour, light and dark", async () => {
  const groundIn = ({ resources }) => resources.color.find(({ $ }) => $.name === "splashscreen_background")._;
  expect([android.colors, android.colorsNight].map(groundIn)).toEqual([
    palettes.light.page,
    palettes.dark.page,
  ]);
  expect(JSON.stringify(ios.splashScreenStoryboard)).toContain("SplashScreenLogo");
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  for (const { image } of [splash, splash.dark])
    expect(await headerOf(image)).toMatchObject({ hasAlpha: true });
});
