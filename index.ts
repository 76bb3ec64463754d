import "@expo/metro-runtime";
import { getRandomBytes } from "expo-crypto";
import { startApp } from "@/App";
import { bluetooth } from "@/device/bluetooth";
import { camera } from "@/device/camera";
import { pickDate } from "@/device/datePicker";
import { files } from "@/device/files";
import { phone } from "@/device/phone";
import { openSqlite } from "@/device/sqlite";

startApp({
  openSqlite,
  now: () => new Date(),
  randomBytes: getRandomBytes,
  bluetooth,
  camera,
  files,
  phone,
  pickDate,
});
