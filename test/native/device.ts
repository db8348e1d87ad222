import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
// Each Skia element becomes a view of its name. Skia's own mock draws no more, and is slow to load.
jest.mock("@shopify/react-native-skia", () => new Proxy({}, { get: (_exports, name) => name }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
// An empty keychain answers null, where Expo's mock answers nothing.
jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  getItemAsync: async () => null,
}));
// A device on no Wi-Fi, which has no network to search.
jest.mock("expo-network", () => ({ getIpAddressAsync: async () => "0.0.0.0" }));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [{ granted: true }],
}));
// Jest cannot run the `import()` that loads the scanner.
jest.mock("../../src/features/connections/deviceServices", () => ({
  connectionServices: () => ({
    ...jest.requireActual("../../src/features/connections/deviceServices").connectionServices(),
    QrScanner: jest.requireActual("../../src/features/connections/CameraScanner").default,
  }),
}));

// Hermes lacks these, so neither the app nor its libraries may count on them.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "Locale", "DisplayNames"])
  delete Intl[name];
