export const FAULT_LABELS = {
  off: "Off",
  slow: "Slow to answer",
  staleLink: "Stale link",
  linkLostMidSlip: "Link lost mid-slip",
  outOfPaper: "Out of paper",
  silent: "Silent on the paper query",
  noQrCommand: "No QR command",
  smallBuffer: "Small buffer",
  unpaired: "Not paired",
  bluetoothOff: "Bluetooth off",
  permissionUnasked: "Permission not asked yet",
  permissionRefused: "Permission refused",
};

export type Fault = keyof typeof FAULT_LABELS;
export type Faults = Partial<Record<Fault, boolean>>;

export const FAULTS = Object.keys(FAULT_LABELS) as Fault[];
