import assert from "node:assert/strict";
import { PALETTES } from "../src/theme/tokens";
import { exportAndroid } from "./androidBundle";

const REQUIRED = [
  "/src/device/bluetooth.ts",
  "/node_modules/react-native-bluetooth-classic/",
  // Its browser build needs ImageData, and would crash the app at start.
  "/node_modules/@point-of-sale/receipt-printer-encoder/dist/receipt-printer-encoder.mjs",
  "/src/device/camera.tsx",
  "/src/device/sqlite.ts",
  "/src/device/files.ts",
];
const TOOLING =
  /^\/(dev|test|bench|scripts)\/|\/node_modules\/(priwit-workbench|better-sqlite3|react-native-web|react-dom|jsqr|zxing-wasm)\//;

const { modules, bytecodeBytes } = exportAndroid();
const paths = [...modules.keys()];

assert.deepEqual(
  REQUIRED.filter((start) => !paths.some((file) => file.startsWith(start))),
  [],
  "The bundle lacks a real device",
);
assert.deepEqual(
  paths.filter((file) => TOOLING.test(file)),
  [],
  "The bundle holds tooling",
);
assert.ok(
  [...modules].some(
    ([file, source]) => file.includes("css-interop") && source.includes(PALETTES.dark.panel),
  ),
  "The bundle lacks the compiled styles",
);
console.log(`Android bundle: real devices and no tooling, in ${bytecodeBytes} bytes of bytecode`);
