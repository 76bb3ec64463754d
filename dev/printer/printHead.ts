import { create as createQr } from "qrcode";
import type { Command, QrLevel } from "./escPosDecoder";
import { drawBitmap, lineColumns, type Bitmap, type PaperRow } from "./paper";

interface Mechanism {
  columns(): number;
  knowsQrCommand(): boolean;
  startSlip(): void;
  print(row: PaperRow): void;
  cut(): void;
  reportPaper(): void;
}

const AFTER_RESET = {
  chinese: true,
  bold: false,
  centred: false,
  scale: 1,
  qrSize: 3,
  qrLevel: "L" as QrLevel,
  qrText: "",
};
const EMPTY_LINE = { text: "", bold: false, scale: 1 };

/** Turns commands into rows on paper. */
export function createPrintHead(mechanism: Mechanism): (command: Command) => void {
  let mode = { ...AFTER_RESET };
  let line = EMPTY_LINE;

  function feedLine() {
    mechanism.print({ kind: "text", ...line });
    line = EMPTY_LINE;
  }

  function addCharacter(character: string) {
    if (mode.chinese) throw new Error("Text was sent in Chinese mode: FS . must follow ESC @");
    if (lineColumns(line) + mode.scale > mechanism.columns()) feedLine();
    line = { text: line.text + character, bold: mode.bold, scale: mode.scale };
  }

  const printPicture = (bitmap: Bitmap) =>
    mechanism.print({ kind: "picture", bitmap, centred: mode.centred });

  function printQr() {
    const { qrText, qrLevel, qrSize } = mode;
    // Firmware stores the data as plain bytes, without looking for a denser mode.
    const { modules } = createQr([{ mode: "byte", data: new TextEncoder().encode(qrText) }], {
      errorCorrectionLevel: qrLevel,
    });
    const side = modules.size * qrSize;
    printPicture(drawBitmap(side, side, (x, y) => modules.get((y / qrSize) | 0, (x / qrSize) | 0)));
  }

  return (command) => {
    switch (command.kind) {
      case "reset":
        mode = { ...AFTER_RESET };
        line = EMPTY_LINE;
        return mechanism.startSlip();
      case "leaveChinese":
        return (mode.chinese = false);
      case "bold":
        return (mode.bold = command.on);
      case "centre":
        return (mode.centred = command.on);
      case "scale":
      case "qrSize":
        return (mode[command.kind] = command.value);
      case "qrLevel":
        return (mode.qrLevel = command.level);
      case "qrStore":
        return (mode.qrText = command.text);
      case "qrPrint":
        return mechanism.knowsQrCommand() && printQr();
      case "raster":
        return printPicture(command.bitmap);
      case "character":
        return addCharacter(command.text);
      case "lineFeed":
        return feedLine();
      case "cut":
        return mechanism.cut();
      case "paperQuery":
        return mechanism.reportPaper();
    }
  };
}
