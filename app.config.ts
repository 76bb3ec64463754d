import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { PALETTES } from "./src/theme/tokens";

const [major = 0, minor = 0, patch = 0] = version.split(".").map(Number);
const named = (...permissions: string[]) => permissions.map((name) => `android.permission.${name}`);

export default {
  name: "Priwit",
  slug: "priwit",
  scheme: "priwit",
  version,
  platforms: ["android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  android: {
    package: "id.priwit.app",
    versionCode: major * 1_000_000 + minor * 1000 + patch,
    // Android's own backup would copy every plate to Google.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PALETTES.light.accent,
    },
    permissions: named("CAMERA", "BLUETOOTH_CONNECT", "VIBRATE"),
    // The template and the libraries ask for these; the app uses none of them.
    blockedPermissions: named(
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_SCAN",
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    ["expo-camera", { recordAudioAndroid: false, barcodeScannerEnabled: true }],
    ["react-native-permissions", { iosPermissions: [] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: PALETTES.light.canvas,
        dark: { image: "./assets/splash.png", backgroundColor: PALETTES.dark.canvas },
      },
    ],
    "./plugins/withOfflineRelease.ts",
  ],
} satisfies ExpoConfig;
