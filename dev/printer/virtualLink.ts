import { Mutex } from "async-mutex";
import type { Permission } from "@/services/permission";
import type { BluetoothLink } from "@/services/printing/link";
import type { Faults } from "./faults";

export const VIRTUAL_DEVICE = { name: "RPP02N", address: "66:22:B3:4C:0A:58" };

const SLOW_MS = 12_000;
/** Longer than any query or reset, and shorter than any slip. */
const SLIP_BYTES = 32;

interface FarEnd {
  faults(): Faults;
  setFaults(changes: Faults): void;
  receive(bytes: Uint8Array): void;
  loseLink(): void;
  takeReplies(): number[];
}

/** The phone's radio, with the rules and error codes of the native module. */
export function createVirtualLink({ faults, setFaults, ...printer }: FarEnd) {
  let socket: "closed" | "connecting" | "open" = "closed";
  const nativeThread = new Mutex();

  const dawdle = () => faults().slow && new Promise((resolve) => setTimeout(resolve, SLOW_MS));

  function permission(): Permission {
    if (faults().permissionUnasked) return "askable";
    return faults().permissionRefused ? "blocked" : "granted";
  }

  function requireRadio() {
    if (permission() !== "granted") throw new Error("SecurityException: BLUETOOTH_CONNECT");
    if (faults().bluetoothOff) throw new Error("BLUETOOTH_NOT_ENABLED");
  }

  function requireSocket() {
    requireRadio();
    if (socket !== "open") throw new Error("NOT_CURRENTLY_CONNECTED");
  }

  function closeSocket() {
    if (socket === "open") socket = "closed";
    printer.loseLink();
  }

  const link: BluetoothLink = {
    checkPermission: async () => permission(),
    async requestPermission() {
      setFaults({ permissionUnasked: false });
      return permission();
    },
    isEnabled: async () => !faults().bluetoothOff,
    async requestEnable() {
      setFaults({ bluetoothOff: false });
      return true;
    },
    openBluetoothSettings: () => setFaults({ unpaired: false }),
    async listPaired() {
      requireRadio();
      return faults().unpaired ? [] : [VIRTUAL_DEVICE];
    },
    async connect(address) {
      requireRadio();
      if (address !== VIRTUAL_DEVICE.address) throw new Error("EUNSPECIFIED");
      if (socket === "connecting") throw new Error("ALREADY_CONNECTING");
      if (socket === "open") return;
      socket = "connecting";
      await dawdle();
      if (faults().staleLink) setFaults({ staleLink: false });
      socket = faults().off || faults().unpaired ? "closed" : "open";
      if (socket === "closed") throw new Error("EUNSPECIFIED");
    },
    disconnect: async () => closeSocket(),
    write: (_address, bytes) =>
      nativeThread.runExclusive(async () => {
        requireSocket();
        await dawdle();
        requireSocket();
        if (faults().staleLink) return;
        const isSlip = bytes.filter(Boolean).length >= SLIP_BYTES;
        if (!isSlip || !faults().linkLostMidSlip) return printer.receive(bytes);
        printer.receive(bytes.subarray(0, bytes.length / 2));
        closeSocket();
        throw new Error("WRITE_FAILED");
      }),
    async read() {
      requireSocket();
      return Uint8Array.from(printer.takeReplies());
    },
  };

  return { link, closeSocket };
}
