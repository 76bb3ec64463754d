import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { AndroidConfig } from "expo/config-plugins";
import { packages } from "../package-lock.json";
import { version } from "../package.json";
import { expo } from "./expo";

const ALLOWED = ["BLUETOOTH", "BLUETOOTH_CONNECT", "CAMERA", "VIBRATE"];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const appManifest = (variant: string) => `android/app/src/${variant}/AndroidManifest.xml`;
const libraryManifests = Object.keys(packages)
  .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync);

/** What Gradle's merge would leave: a later manifest adds to, or removes from, the earlier. */
async function mergedPermissions(variant: "debug" | "release"): Promise<string[]> {
  const names = new Set<string>();
  for (const file of [...libraryManifests, appManifest("main"), appManifest(variant)]) {
    const { manifest } = await readAndroidManifestAsync(file);
    for (const { $ } of manifest["uses-permission"] ?? []) {
      const name = $["android:name"].replace("android.permission.", "");
      if ($["tools:node"] === "remove") names.delete(name);
      else names.add(name);
    }
  }
  return [...names].sort();
}

async function checkManifest() {
  expo("prebuild --platform android --no-install");
  assert.deepEqual(await mergedPermissions("release"), ALLOWED);
  assert.ok(
    (await mergedPermissions("debug")).includes("INTERNET"),
    "A debug build cannot reach Metro",
  );

  const application = getMainApplicationOrThrow(
    await readAndroidManifestAsync(appManifest("main")),
  );
  assert.equal(application.$["android:allowBackup"], "false");

  const gradle = readFileSync("android/app/build.gradle", "utf8");
  assert.ok(gradle.includes("applicationId 'id.priwit.app'"), "The package id is wrong");
  assert.ok(gradle.includes(`versionName "${version}"`), "The version is not package.json's");
  console.log(`Android release: ${ALLOWED.join(", ")}; no cloud backup`);
}

void checkManifest();
