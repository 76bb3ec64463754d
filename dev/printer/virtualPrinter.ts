import { createStore } from "zustand/vanilla";
import { CHARS_PER_LINE, type PaperWidth } from "@/rules/printer";
import { createDecoder } from "./escPosDecoder";
import type { Faults } from "./faults";
import type { PrintedSlip } from "./paper";
import { createPrintHead } from "./printHead";
import { createVirtualLink } from "./virtualLink";

const PAPER_REPLY = { loaded: 0x12, out: 0x72 };
const SMALL_BUFFER = { bytes: 1024, drainedPerMs: 16 };
/** Only a picture keeps the printer waiting for more bytes than this. */
const LONGEST_COMMAND = 64;

export interface VirtualPrinterState {
  paperWidth: PaperWidth;
  faults: Faults;
  /** Oldest first. */
  slips: PrintedSlip[];
  /** What a real printer would have printed as garbage. */
  errors: string[];
}

/** A paired thermal printer that decodes the app's real bytes, and can play a cheap one's faults. */
export function createVirtualPrinter() {
  const store = createStore<VirtualPrinterState>(() => ({
    paperWidth: 58,
    faults: {},
    slips: [],
    errors: [],
  }));
  const faults = () => store.getState().faults;
  const columns = () => CHARS_PER_LINE[store.getState().paperWidth];
  const replies: number[] = [];
  const buffer = { bytes: 0, at: 0 };
  let slipId = 0;

  function changeSlip(change: (slip: PrintedSlip) => Partial<PrintedSlip>) {
    if (faults().outOfPaper) return;
    const slips = [...store.getState().slips];
    const started = slips.at(-1)?.id === slipId ? slips.pop() : undefined;
    const slip = started ?? { id: slipId, columns: columns(), rows: [], cut: false };
    store.setState({ slips: [...slips, { ...slip, ...change(slip) }] });
  }

  const decoder = createDecoder(
    createPrintHead({
      columns,
      knowsQrCommand: () => !faults().noQrCommand,
      startSlip: () => slipId++,
      print: (row) => changeSlip(({ rows }) => ({ rows: [...rows, row] })),
      cut: () => changeSlip(() => ({ cut: true })),
      reportPaper() {
        if (!faults().silent) replies.push(PAPER_REPLY[faults().outOfPaper ? "out" : "loaded"]);
      },
    }),
  );

  function fillBuffer(count: number) {
    const now = performance.now();
    const drained = (now - buffer.at) * SMALL_BUFFER.drainedPerMs;
    Object.assign(buffer, { bytes: Math.max(0, buffer.bytes - drained) + count, at: now });
    if (buffer.bytes > SMALL_BUFFER.bytes) throw new Error("The printer's buffer overran");
  }

  const { link, closeSocket } = createVirtualLink({
    faults,
    setFaults,
    takeReplies: () => replies.splice(0),
    receive(bytes) {
      try {
        if (faults().smallBuffer) fillBuffer(bytes.length);
        decoder.take(bytes);
      } catch (error) {
        decoder.restart();
        store.setState(({ errors }) => ({ errors: [...errors, String(error)] }));
      }
    },
    loseLink() {
      replies.length = 0;
      // Left in the middle of a picture, it takes whatever comes next as the rest of it.
      if (faults().off || decoder.awaited() <= LONGEST_COMMAND) decoder.restart();
    },
  });

  function setFaults(changes: Faults): void {
    // A dead socket never comes back to life; at best the phone notices.
    const noticed = faults().staleLink && changes.staleLink === false;
    store.setState({ faults: { ...faults(), ...changes } });
    const vanishes = (changes.off || changes.unpaired) && !faults().staleLink;
    if (vanishes || noticed || changes.bluetoothOff) closeSocket();
  }

  return {
    link,
    store,
    setFaults,
    slips: () => store.getState().slips,
    setPaperWidth: (paperWidth: PaperWidth) => store.setState({ paperWidth }),
    /** Back to a working 58 mm printer with nothing on its roll. */
    reset: () => store.setState(store.getInitialState()),
  };
}

export type VirtualPrinter = ReturnType<typeof createVirtualPrinter>;
