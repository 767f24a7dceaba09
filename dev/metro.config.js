const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without this entry Metro serves stale copies of the app's source.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, "../src")];

module.exports = config;
