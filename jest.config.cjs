const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test/native"],
  testMatch: ["**/*.jest.tsx"],
  // Metro also looks among the packages that npm keeps inside Expo's own folder.
  modulePaths: ["<rootDir>/node_modules/expo/node_modules"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/device.ts"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|p-map))",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 300_000 };
