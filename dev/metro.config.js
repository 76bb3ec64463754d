const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const root = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
config.resolver.sourceExts.push("sql");
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(root, "src/theme/global.css"),
  configPath: path.join(root, "tailwind.config.ts"),
  disableTypeScriptGeneration: true,
});
