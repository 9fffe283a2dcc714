const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.resolver.sourceExts.push("md");
config.transformer.babelTransformerPath = require.resolve("./markdown-transformer.js");
// Help shows the manual, which lies outside the workspaces.
config.watchFolders = [join(__dirname, "..")];
config.resolver.blockList = [config.resolver.blockList ?? [], /[/\\]\.cache[/\\](node-|programs)/].flat();

module.exports = config;
