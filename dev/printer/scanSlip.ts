import jsQR from "jsqr";
import type { Bitmap, PrintedSlip } from "./paper";

const MARGIN_DOTS = 24;

function scanBitmap({ width, height, dots }: Bitmap): string | undefined {
  const [frameWidth, frameHeight] = [width + 2 * MARGIN_DOTS, height + 2 * MARGIN_DOTS];
  const pixels = new Uint8ClampedArray(frameWidth * frameHeight * 4).fill(255);
  dots.forEach((dot, at) => {
    const pixel = (((at / width) | 0) + MARGIN_DOTS) * frameWidth + (at % width) + MARGIN_DOTS;
    if (dot) pixels.fill(0, pixel * 4, pixel * 4 + 3);
  });
  return jsQR(pixels, frameWidth, frameHeight, { inversionAttempts: "dontInvert" })?.data;
}

/** The text of each QR on a slip, read from its dots. */
export const scanSlip = (slip: PrintedSlip): string[] =>
  slip.rows.flatMap((row) => (row.kind === "picture" && scanBitmap(row.bitmap)) || []);
