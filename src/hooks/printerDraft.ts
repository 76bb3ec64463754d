import { useState } from "react";
import { PRINTER_DEFAULTS, type PrinterSettings } from "@/rules/printer";
import type { PairedDevice } from "@/services/printing/link";
import { testSlip } from "@/services/printing/slips";
import { usePrinter, useSpooler } from "./printer";
import { useStartJob } from "./printingJobs";
import { useWording } from "./wording";

/** Printer setup's unsaved choices. Each device keeps its own, so one's quirks never reach another. */
export function usePrinterDraft(devices: PairedDevice[]) {
  const saved = usePrinter();
  const [picked, pick] = useState<string>();
  const [edits, setEdits] = useState<Record<string, PrinterSettings>>({});

  const wanted = picked ?? saved?.address;
  const device =
    devices.length === 1 ? devices[0] : devices.find(({ address }) => address === wanted);
  const stored = saved && saved.address === device?.address ? saved : PRINTER_DEFAULTS;
  const draft: PrinterSettings | undefined =
    device && (edits[device.address] ?? { ...stored, ...device });
  return {
    draft,
    pick,
    edit: (settings: PrinterSettings) => setEdits({ ...edits, [settings.address]: settings }),
  };
}

export function useTestPrint() {
  const spooler = useSpooler();
  const start = useStartJob();
  const words = useWording();
  const [tested, setTested] = useState<PrinterSettings | null>(null);
  return {
    /** The settings of a test slip that is out and waits for the attendant's verdict. */
    tested,
    finish: () => setTested(null),
    print: (settings: PrinterSettings) =>
      start({
        key: "test",
        describe: ({ t }) => t("printing.testFailed"),
        fixIsOnScreen: true,
        async send() {
          await spooler.print(() => testSlip(settings.paperWidth, words), settings);
          setTested(settings);
        },
      }),
  };
}
