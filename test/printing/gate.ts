import { PRINTER_DEFAULTS } from "@/rules/printer";
import { createBluetoothPrinter } from "@/services/printing/bluetoothPrinter";
import { savePrinter } from "@/services/printing/savePrinter";
import { printSessionSlip } from "@/services/printing/sessionSlips";
import { createSpooler } from "@/services/printing/spooler";
import { slipText } from "../../dev/printer/paper";
import { VIRTUAL_DEVICE } from "../../dev/printer/virtualLink";
import { createVirtualPrinter } from "../../dev/printer/virtualPrinter";
import { openTestSite } from "../support/testSite";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Lets all fake time pass that `work` waits for. */
export async function settle(work) {
  await jest.runAllTimersAsync();
  return work;
}

/** A site whose real queue and encoder print on the virtual printer, or on `ticketPrinter`. */
export async function openGate({
  settings = {},
  faults = {},
  ticketPrinter = null,
  ...siteOptions
} = {}) {
  const site = await openTestSite(siteOptions);
  const { core } = site;
  const virtual = createVirtualPrinter();
  const saved = { ...PRINTER_DEFAULTS, ...VIRTUAL_DEVICE, ...settings };
  if (settings) await savePrinter(core, saved);
  virtual.setPaperWidth(saved.paperWidth);
  virtual.setFaults(faults);

  const calls = Object.fromEntries(
    ["connect", "disconnect", "write"].map((name) => [name, jest.fn(virtual.link[name])]),
  );
  const statuses = [];
  const spooler = createSpooler(
    core,
    ticketPrinter ?? createBluetoothPrinter({ ...virtual.link, ...calls }, core.now),
    (status) => statuses.push(status),
  );

  /** Resolves to "done", or to the problem that stopped it. */
  const start = (session, { kind = "ticket", isReprint = false } = {}) =>
    printSessionSlip(core, spooler, { sessionId: session.id, kind, isReprint }).then(
      () => "done",
      (error) => error.problem ?? error,
    );

  function slips() {
    expect(virtual.store.getState().errors).toEqual([]);
    return virtual.slips();
  }

  return {
    ...site,
    virtual,
    spooler,
    saved,
    calls,
    statuses,
    start,
    slips,
    print: (session, request?) => settle(start(session, request)),
    parkAndPrint: async (plate?, options?) => settle(start(await site.park(plate, options))),
    texts: () => slips().map(slipText),
    writes: () => calls.write.mock.calls.map(([, bytes]) => Buffer.from(bytes)),
  };
}
