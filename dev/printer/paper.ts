export const DOTS_PER_MM = 8;
export const CHAR_DOTS = { width: 12, height: 24 };
const LINE_GAP_DOTS = 6;

export interface Bitmap {
  width: number;
  height: number;
  /** Row by row; 1 is black. */
  dots: Uint8Array;
}

export interface TextRow {
  kind: "text";
  text: string;
  bold: boolean;
  scale: number;
}

export interface PictureRow {
  kind: "picture";
  bitmap: Bitmap;
  centred: boolean;
}

export type PaperRow = TextRow | PictureRow;

/** What came out between one reset and the next. */
export interface PrintedSlip {
  id: number;
  columns: number;
  rows: PaperRow[];
  cut: boolean;
}

export function drawBitmap(
  width: number,
  height: number,
  isBlack: (x: number, y: number) => unknown,
): Bitmap {
  const dots = new Uint8Array(width * height).map((_, at) =>
    isBlack(at % width, (at / width) | 0) ? 1 : 0,
  );
  return { width, height, dots };
}

export const rowDots = (row: PaperRow): number =>
  row.kind === "text" ? CHAR_DOTS.height * row.scale + LINE_GAP_DOTS : row.bitmap.height;

export const slipMillimetres = (slip: PrintedSlip): number =>
  slip.rows.reduce((dots, row) => dots + rowDots(row), 0) / DOTS_PER_MM;

export const slipText = (slip: PrintedSlip): string[] =>
  slip.rows.flatMap((row) => (row.kind === "text" && row.text.trim()) || []);

/** The encoder centres with spaces of normal size, also before large text. */
export const indentOf = (text: string): number => text.length - text.trimStart().length;

export const lineColumns = ({ text, scale }: Pick<TextRow, "text" | "scale">): number =>
  indentOf(text) + text.trimStart().length * scale;
