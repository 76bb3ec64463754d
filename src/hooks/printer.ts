import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback } from "react";
import { findPrinter } from "@/database/queries/printer";
import { savePrinter } from "@/services/printing/savePrinter";
import type { PrinterStatus, Spooler } from "@/services/printing/spooler";
import { usePrintingState } from "@/store/printing";
import { useCore, useWrite } from "./core";
import { useDevices } from "./devices";
import { createProvided } from "./provided";

const PRINTER_KEY = ["printer"];

export const [SpoolerContext, useSpooler] = createProvided<Spooler>("Spooler");

/** Null when none is set, and undefined until that is known. */
export function usePrinter() {
  const { db } = useCore();
  return useQuery({ queryKey: PRINTER_KEY, queryFn: () => db.read(findPrinter) }).data;
}

export const useSavePrinter = () => useWrite(savePrinter, [PRINTER_KEY]);

export const usePrinterStatus = () => usePrintingState((state) => state.status);

/** Bluetooth is turned on in place. Printer setup explains and fixes everything else. */
export function useFixPrinter() {
  const { bluetooth } = useDevices();
  const spooler = useSpooler();
  return useCallback(
    (status: PrinterStatus) => {
      if (status === "bluetoothOff") void bluetooth.requestEnable().then(() => spooler.check());
      else router.navigate("/printer");
    },
    [bluetooth, spooler],
  );
}
