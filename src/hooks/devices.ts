import type { ComponentType } from "react";
import type { Language } from "@/rules/site";
import type { CoreDevices } from "@/services/core";
import type { Files } from "@/services/files";
import type { PermissionGate } from "@/services/permission";
import type { BluetoothLink } from "@/services/printing/link";
import { createProvided } from "./provided";

export interface ScannerProps {
  torch: boolean;
  /** Called again and again while a QR code stays in view. */
  onScan(text: string): void;
  /** The camera is missing or would not start. */
  onFailure(): void;
}

export interface Camera extends PermissionGate {
  /** Fills its parent, and runs the camera for as long as it is mounted. */
  Scanner: ComponentType<ScannerProps>;
}

export interface DateRequest {
  mode: "date" | "time";
  value: Date;
}

export interface Phone {
  language: Language;
  appVersion: string;
  hapticTick(): void;
  setKeepAwake(awake: boolean): void;
  openAppSettings(): void;
  openClockSettings(): void;
}

/** Everything outside JavaScript. Each entry point hands its own set to `App`. */
export interface Devices extends CoreDevices {
  bluetooth: BluetoothLink;
  camera: Camera;
  files: Files;
  phone: Phone;
  /** Gives `value` with its date or its time replaced, or null when the attendant backs out. */
  pickDate(request: DateRequest): Promise<Date | null>;
}

export const [DevicesContext, useDevices] = createProvided<Devices>("Devices");
