import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

export default {
  name: "Priwit workbench",
  slug: "priwit-workbench",
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
} satisfies ExpoConfig;
