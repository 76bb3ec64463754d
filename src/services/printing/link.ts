import type { PermissionGate } from "../permission";

export interface PairedDevice {
  name: string;
  address: string;
}

/** Bluetooth Classic as the app needs it: the phone's radio, or the workbench's virtual printer. */
export interface BluetoothLink extends PermissionGate {
  isEnabled(): Promise<boolean>;
  /** False when the attendant declines. */
  requestEnable(): Promise<boolean>;
  openBluetoothSettings(): void;
  listPaired(): Promise<PairedDevice[]>;
  connect(address: string): Promise<void>;
  disconnect(address: string): Promise<void>;
  write(address: string, bytes: Uint8Array): Promise<void>;
  /** What the printer has sent since the last read; empty when nothing. */
  read(address: string): Promise<Uint8Array>;
}
