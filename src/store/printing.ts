import { create } from "zustand";
import type { PrinterStatus } from "@/services/printing/spooler";

interface PrintingState {
  status: PrinterStatus;
  /** Sessions whose ticket failed, until the attendant reprints or dismisses it. */
  failedIds: string[];
}

export const usePrintingState = create<PrintingState>(() => ({
  status: "connecting",
  failedIds: [],
}));

export const setPrinterStatus = (status: PrinterStatus): void =>
  usePrintingState.setState({ status });

export const addFailedTicket = (id: string): void =>
  usePrintingState.setState(({ failedIds }) => ({ failedIds: [...failedIds, id] }));

export const dropFailedTickets = (ids: string[]): void =>
  usePrintingState.setState((state) => {
    const failedIds = state.failedIds.filter((id) => !ids.includes(id));
    return failedIds.length === state.failedIds.length ? state : { failedIds };
  });

export const clearFailedTickets = (): void => usePrintingState.setState({ failedIds: [] });
