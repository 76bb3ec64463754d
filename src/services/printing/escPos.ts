import Encoder from "@point-of-sale/receipt-printer-encoder";
import { create as createQr } from "qrcode";
import { CHARS_PER_LINE, type PaperWidth, type PrinterSettings } from "@/rules/printer";
import { fitToPaper, type FittedLine } from "./layout";
import type { PrintJob } from "./ticketPrinter";

export const PAPER_QUERY = Uint8Array.of(0x10, 0x04, 0x04);
export const meansNoPaper = (reply: number): boolean => (reply & 0x72) === 0x72;

// Many printers start in the Chinese set, which prints $ as a yuan sign.
const AMERICAN_SIGNS = [0x1b, 0x52, 0x00];

const QR_MODULE_DOTS: Record<PaperWidth, number> = { 58: 6, 80: 8 };

function drawQr(payload: string, moduleDots: number) {
  const { modules } = createQr(payload, { errorCorrectionLevel: "Q" });
  const side = modules.size * moduleDots;
  // Black throughout, and opaque only on the dark modules.
  const data = new Uint8ClampedArray(side * side * 4);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      if (modules.get(Math.floor(y / moduleDots), Math.floor(x / moduleDots)))
        data[(y * side + x) * 4 + 3] = 255;
    }
  }
  return { data, width: side, height: side };
}

function addLine(encoder: Encoder, line: FittedLine, settings: PrinterSettings): Encoder {
  switch (line.kind) {
    case "text":
    case "centred":
      return encoder
        .align(line.kind === "centred" ? "center" : "left")
        .bold(line.bold ?? false)
        .size(line.large ? 2 : 1)
        .text(line.text)
        .bold(false)
        .size(1)
        .newline();
    case "qr": {
      const size = QR_MODULE_DOTS[settings.paperWidth];
      // A scanner needs blank paper around the code. The encoder adds the line below it.
      encoder.align("left").newline().align("center");
      if ((line.mode ?? settings.qrMode) === "image")
        return encoder.image(drawQr(line.payload, size));
      // Some printers print the command that names a model as a stray digit.
      return encoder.qrcode(line.payload, { model: undefined, size, errorlevel: "q" });
    }
    case "feed":
      // The encoder takes zero lines for one.
      return line.lines > 0 ? encoder.align("left").newline(line.lines) : encoder;
  }
}

export function encodeSlip({ lines, settings }: PrintJob): Uint8Array {
  const columns = CHARS_PER_LINE[settings.paperWidth];
  const encoder = new Encoder({ language: "esc-pos", columns, newline: "\n", imageMode: "raster" });
  encoder.initialize().raw(AMERICAN_SIGNS);
  for (const line of fitToPaper([...lines, { kind: "feed", lines: settings.feedLines }], columns))
    addLine(encoder, line, settings);
  if (settings.cut) encoder.cut();
  return encoder.encode();
}
