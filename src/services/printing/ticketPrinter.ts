import type { PrinterSettings } from "@/rules/printer";
import type { PairedDevice } from "./link";
import type { SlipLine } from "./slip";

export interface PrintJob {
  lines: SlipLine[];
  settings: PrinterSettings;
}

/** Each call rejects with a `PrintFailure`, and sends nothing once its deadline has passed. */
export interface TicketPrinter {
  listPaired(): Promise<PairedDevice[]>;
  /** Resolves when the printer can take a slip. Quick while the link is alive. */
  connect(address: string, deadline: AbortSignal): Promise<void>;
  /** Resolves after the last byte is written. */
  print(job: PrintJob, deadline: AbortSignal): Promise<void>;
}
