const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");

// NativeWind's rem is 14 on a phone, which would shrink every 48 dp target to 42.
module.exports = withNativeWind(config, { input: "./src/theme/global.css", inlineRem: 16 });
