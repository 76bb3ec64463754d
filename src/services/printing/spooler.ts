import { findPrinter } from "@/database/queries/printer";
import type { PrinterSettings } from "@/rules/printer";
import type { Core } from "../core";
import { PrintFailure, stopIfLate, type PrintProblem } from "./failure";
import { createPrintQueue, withinLimit } from "./queue";
import type { SlipLine } from "./slip";
import type { TicketPrinter } from "./ticketPrinter";

export type PrinterStatus = "connecting" | "ready" | "printing" | PrintProblem;

/** Called once the printer is ready, so the slip is never out of date. Null prints nothing. */
type Compose = () => Promise<SlipLine[] | null> | SlipLine[];

// Any other error, such as a full disk, says nothing against the printer.
const statusAfter = (work: Promise<unknown>): Promise<PrinterStatus> =>
  work.then(
    () => "ready",
    (error) => (error instanceof PrintFailure ? error.problem : "ready"),
  );

/**
 * Sends slips through the queue to the saved printer, and reports how that printer is doing.
 * Printer setup passes `unsaved` settings, to try them out before it stores them.
 */
export function createSpooler(
  core: Core,
  printer: TicketPrinter,
  onStatus: (status: PrinterStatus) => void,
) {
  const queue = createPrintQueue();
  let status: PrinterStatus = "connecting";
  /** The newest job or check that is still running. Only its outcome sets the status. */
  let watched: { checking?: string } | null = null;

  function report(next: PrinterStatus) {
    status = next;
    onStatus(next);
  }

  async function watch(work: Promise<unknown>, checking?: string) {
    const mine = (watched = { checking });
    const outcome = await statusAfter(work);
    if (watched !== mine) return;
    watched = null;
    report(outcome);
  }

  async function connect(settings: PrinterSettings | null, deadline: AbortSignal) {
    if (!settings) throw new PrintFailure("noPrinter");
    await printer.connect(settings.address, deadline);
    stopIfLate(deadline);
    return settings;
  }

  return {
    listPaired: () => printer.listPaired(),

    /** Opens the link ahead of the next ticket, and finds out the status. Prints nothing. */
    async check(unsaved?: PrinterSettings): Promise<void> {
      const settings = unsaved ?? (await core.db.read(findPrinter));
      if (!queue.isIdle() || (settings && watched?.checking === settings.address)) return;
      if (settings && status !== "ready") report("connecting");
      await watch(
        withinLimit((deadline) => connect(settings, deadline)),
        settings?.address,
      );
    },

    print(compose: Compose, unsaved?: PrinterSettings): Promise<void> {
      const job = queue.run(async (deadline) => {
        const settings = await connect(unsaved ?? (await core.db.read(findPrinter)), deadline);
        const lines = await compose();
        if (lines) await printer.print({ lines, settings }, deadline);
      });
      report("printing");
      void watch(job);
      return job;
    },
  };
}

export type Spooler = ReturnType<typeof createSpooler>;
