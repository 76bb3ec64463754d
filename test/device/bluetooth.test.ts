import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { build } from "esbuild";
import { createBluetoothPrinter } from "@/services/printing/bluetoothPrinter";
import { VIRTUAL_DEVICE as DEVICE } from "../../dev/printer/virtualLink";
import { openGate, settle } from "../printing/gate";
import { createNativeBluetooth } from "./bluetoothModule";

const ADAPTER = resolve(".cache/node/bluetoothAdapter.cjs");
const EVERY_BYTE = Array.from({ length: 256 }, (_, byte) => byte);

// Bundled with both libraries' Android JavaScript, so only their native modules are stood in for.
beforeAll(() =>
  build({
    entryPoints: ["src/device/bluetooth.ts"],
    outfile: ADAPTER,
    bundle: true,
    platform: "node",
    external: ["react-native"],
    resolveExtensions: [".android.js", ".js", ".ts"],
  }),
);

function onAndroid({ check = "granted", request = check } = {}) {
  const { phone, module } = createNativeBluetooth(DEVICE);
  const permissions = { check: jest.fn(async () => check), request: jest.fn(async () => request) };
  jest.resetModules();
  jest.doMock("react-native", () => ({
    Platform: { OS: "android", Version: 34 },
    NativeEventEmitter: class {},
    NativeModules: { RNBluetoothClassic: module },
    TurboModuleRegistry: { getEnforcing: () => permissions },
  }));
  const { bluetooth } = jest.requireActual(ADAPTER);
  const ticketPrinter = createBluetoothPrinter(bluetooth, () => new Date());
  return { bluetooth, ticketPrinter, phone, module, permissions };
}

test.each([
  ["granted", "granted"],
  ["unavailable", "granted"],
  ["denied", "askable"],
  ["blocked", "blocked"],
])("Android's %s for Nearby devices means %s", async (check, meaning) => {
  const { bluetooth, permissions } = onAndroid({ check });
  expect(await bluetooth.checkPermission()).toBe(meaning);
  expect(permissions.request).not.toHaveBeenCalled();
  expect(await bluetooth.requestPermission()).toBe(meaning);
  expect(permissions.request).toHaveBeenCalledWith("android.permission.BLUETOOTH_CONNECT");
});

test("without the permission, no call that needs it is made", async () => {
  const { ticketPrinter, module } = onAndroid({ check: "denied" });
  await expect(ticketPrinter.listPaired()).rejects.toMatchObject({ problem: "noPermission" });
  expect(await (await openGate({ ticketPrinter })).parkAndPrint()).toBe("noPermission");
  expect(module.getBondedDevices).not.toHaveBeenCalled();
  expect(module.connectToDevice).not.toHaveBeenCalled();
});

test.each([true, false])(
  "asking to turn Bluetooth on gives the answer: %s",
  async (agreesToEnable) => {
    const { bluetooth, phone } = onAndroid();
    Object.assign(phone, { enabled: false, agreesToEnable });
    expect(await bluetooth.requestEnable()).toBe(agreesToEnable);
    expect(await bluetooth.isEnabled()).toBe(agreesToEnable);
  },
);

test("paired devices are listed whatever their class, and settings open for more", async () => {
  const { bluetooth, module } = onAndroid();
  expect(await bluetooth.listPaired()).toEqual([DEVICE]);
  bluetooth.openBluetoothSettings();
  expect(module.openBluetoothSettings).toHaveBeenCalledWith();
});

test("every byte value passes both ways over a binary connection", async () => {
  const { bluetooth, phone } = onAndroid();
  await settle(bluetooth.connect(DEVICE.address));
  expect(phone.connection).toEqual({ connectionType: "binary" });

  await bluetooth.write(DEVICE.address, Uint8Array.of(9, ...EVERY_BYTE).subarray(1));
  expect(phone.received).toEqual(EVERY_BYTE);
  for (const reply of [[], [0x72], EVERY_BYTE]) {
    phone.unread.push(...reply);
    expect([...(await bluetooth.read(DEVICE.address))]).toEqual(reply);
  }
});

test("a ticket reaches the native module byte for byte", async () => {
  const { ticketPrinter, phone } = onAndroid();
  await (await openGate({ ticketPrinter })).parkAndPrint();
  expect(phone.received).toEqual([...readFileSync("test/fixtures/slips/ticket-58.bin")]);
});

test.each([
  ["BLUETOOTH_NOT_ENABLED", "bluetoothOff", { enabled: false }],
  ["NOT_CURRENTLY_CONNECTED", "done", { connection: null }],
  ["WRITE_FAILED on a socket that it remembers", "done", { brokenPipe: true }],
  ["EUNSPECIFIED from connecting", "unreachable", { brokenPipe: true, inRange: false }],
  ["no paper", "outOfPaper", { paperReply: 0x7e }],
  ["paper near its end", "done", { paperReply: 0x1e }],
])("when the module reports %s, the next ticket ends as %s", async (_, outcome, trouble) => {
  const { ticketPrinter, phone } = onAndroid();
  const gate = await openGate({ ticketPrinter });
  await settle(gate.spooler.check());
  Object.assign(phone, trouble);
  expect(await gate.parkAndPrint()).toBe(outcome);
  expect(phone.received.length > 0).toBe(outcome === "done");
});

test("a connect that outlasts its job serves the next, without ALREADY_CONNECTING", async () => {
  const { ticketPrinter, phone, module } = onAndroid();
  const gate = await openGate({ ticketPrinter });
  phone.connectMs = 12_000;
  const first = gate.start(await gate.park());
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await first).toBe("timedOut");
  expect(await gate.parkAndPrint()).toBe("done");
  expect(module.connectToDevice).toHaveBeenCalledTimes(1);
});
