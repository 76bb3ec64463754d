export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

export const CHARS_PER_LINE: Record<PaperWidth, number> = { 58: 32, 80: 48 };

/** The printer's own QR command, or a picture for printers that ignore it. */
export const QR_MODES = ["command", "image"] as const;
export type QrMode = (typeof QR_MODES)[number];

export const MAX_FEED_LINES = 10;

export interface Printer {
  id: string;
  name: string;
  address: string;
  paperWidth: PaperWidth;
  charsPerLine: number;
  qrMode: QrMode;
  feedLines: number;
  cut: boolean;
}
