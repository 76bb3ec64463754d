import { fromByteArray, toByteArray } from "base64-js";
import Radio from "react-native-bluetooth-classic";
import { check, PERMISSIONS, request, type PermissionStatus } from "react-native-permissions";
import type { Permission } from "@/services/permission";
import type { BluetoothLink } from "@/services/printing/link";

const NEARBY_DEVICES = PERMISSIONS.ANDROID.BLUETOOTH_CONNECT;

const PERMISSION_OF: Record<PermissionStatus, Permission> = {
  // Before Android 12 there is no such permission, and Bluetooth needs no prompt.
  unavailable: "granted",
  granted: "granted",
  limited: "granted",
  denied: "askable",
  blocked: "blocked",
};

export const bluetooth: BluetoothLink = {
  checkPermission: async () => PERMISSION_OF[await check(NEARBY_DEVICES)],
  requestPermission: async () => PERMISSION_OF[await request(NEARBY_DEVICES)],
  isEnabled: () => Radio.isBluetoothEnabled(),
  requestEnable: () => Radio.requestBluetoothEnabled().catch(() => false),
  openBluetoothSettings: () => Radio.openBluetoothSettings(),
  async listPaired() {
    // Unfiltered, because printers report all sorts of device classes.
    return (await Radio.getBondedDevices()).map(({ name, address }) => ({ name, address }));
  },
  async connect(address) {
    await Radio.connectToDevice(address, { connectionType: "binary" });
  },
  async disconnect(address) {
    await Radio.disconnectFromDevice(address);
  },
  async write(address, bytes) {
    await Radio.writeToDevice(address, fromByteArray(bytes), "base64");
  },
  async read(address) {
    // Android ends its base64 with a line break, and adds one every 76 characters.
    return toByteArray((await Radio.readFromDevice(address)).replace(/\s/g, ""));
  },
};
