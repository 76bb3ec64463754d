import { useEffect, type ReactNode } from "react";
import { useOnReturnToApp } from "@/hooks/appState";
import { useCore } from "@/hooks/core";
import { useDevices } from "@/hooks/devices";
import { SpoolerContext, usePrinter } from "@/hooks/printer";
import type { Core } from "@/services/core";
import { createBluetoothPrinter } from "@/services/printing/bluetoothPrinter";
import type { BluetoothLink } from "@/services/printing/link";
import { createSpooler, type Spooler } from "@/services/printing/spooler";
import { setPrinterStatus } from "@/store/printing";

// Outside React, so that a remount of the app cannot put a second queue on the one socket.
const spoolers = new WeakMap<Core, Spooler>();

function spoolerOf(core: Core, link: BluetoothLink): Spooler {
  const spooler =
    spoolers.get(core) ??
    createSpooler(core, createBluetoothPrinter(link, core.now), setPrinterStatus);
  spoolers.set(core, spooler);
  return spooler;
}

/** Owns the print queue, and opens the link before the first ticket needs it. */
export function PrintingProvider({ children }: { children: ReactNode }) {
  const core = useCore();
  const { bluetooth } = useDevices();
  const spooler = spoolerOf(core, bluetooth);

  const printer = usePrinter();
  useEffect(() => {
    if (printer !== undefined) void spooler.check();
  }, [spooler, printer]);
  useOnReturnToApp(spooler.check);

  return <SpoolerContext value={spooler}>{children}</SpoolerContext>;
}
