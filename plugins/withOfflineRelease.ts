import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
</manifest>
`;

/** Takes the network from release builds only: a debug build needs it to reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, "app/src/release");
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, "AndroidManifest.xml"), MANIFEST);
      return project;
    },
  ]);

export default withOfflineRelease;
