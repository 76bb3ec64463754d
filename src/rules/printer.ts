export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

export const CHARS_PER_LINE: Record<PaperWidth, number> = { 58: 32, 80: 48 };

/** The printer's own QR command, or a picture for printers that ignore it. */
export const QR_MODES = ["command", "image"] as const;
export type QrMode = (typeof QR_MODES)[number];

export const MAX_FEED_LINES = 10;

/** What the attendant chooses in Printer setup. */
export interface PrinterSettings {
  name: string;
  address: string;
  paperWidth: PaperWidth;
  qrMode: QrMode;
  feedLines: number;
  cut: boolean;
}

export interface Printer extends PrinterSettings {
  id: string;
  charsPerLine: number;
}

// No cut: on some printers without a blade the command leaves a mark on the paper.
export const PRINTER_DEFAULTS = {
  paperWidth: 58,
  qrMode: "command",
  feedLines: 3,
  cut: false,
} as const;
