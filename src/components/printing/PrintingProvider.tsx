import { useEffect, useState, type ReactNode } from "react";
import { useOnReturnToApp } from "@/hooks/appState";
import { useCore } from "@/hooks/core";
import { useDevices } from "@/hooks/devices";
import { SpoolerContext, usePrinter } from "@/hooks/printer";
import { useSite } from "@/hooks/site";
import { createBluetoothPrinter } from "@/services/printing/bluetoothPrinter";
import { createSpooler } from "@/services/printing/spooler";
import { clearFailedTickets, setPrinterStatus } from "@/store/printing";

/** Owns the print queue, and opens the link before the first ticket needs it. */
export function PrintingProvider({ children }: { children: ReactNode }) {
  const core = useCore();
  const { bluetooth } = useDevices();
  const [spooler] = useState(() =>
    createSpooler(core, createBluetoothPrinter(bluetooth, core.now), setPrinterStatus),
  );

  const printer = usePrinter();
  useEffect(() => {
    if (printer !== undefined) void spooler.check();
  }, [spooler, printer]);
  useOnReturnToApp(spooler.check);

  const siteId = useSite()?.id;
  useEffect(() => clearFailedTickets, [siteId]);

  return <SpoolerContext value={spooler}>{children}</SpoolerContext>;
}
