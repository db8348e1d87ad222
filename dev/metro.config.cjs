const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Without this, edits to the app's source outside this folder go unseen.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
