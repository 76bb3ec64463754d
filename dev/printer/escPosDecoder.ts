import { drawBitmap, type Bitmap } from "./paper";

const QR_LEVELS = ["L", "M", "Q", "H"] as const;
export type QrLevel = (typeof QR_LEVELS)[number];

export type Command =
  | { kind: "nothing" | "reset" | "leaveChinese" | "lineFeed" | "cut" | "paperQuery" | "qrPrint" }
  | { kind: "character" | "qrStore"; text: string }
  | { kind: "bold" | "centre"; on: boolean }
  | { kind: "scale" | "qrSize"; value: number }
  | { kind: "qrLevel"; level: QrLevel }
  | { kind: "raster"; bitmap: Bitmap };

/** Yields how many bytes it needs next, and is resumed with exactly those. */
type Reading<Result> = Generator<number, Result, number[]>;

const [NUL, LF, DLE, ESC, FS, GS] = [0x00, 0x0a, 0x10, 0x1b, 0x1c, 0x1d];

function reject(...bytes: (number | undefined)[]): never {
  const hex = bytes.map((byte) => byte?.toString(16).padStart(2, "0")).join(" ");
  throw new Error(`Unknown ESC/POS command: ${hex}`);
}

function* readByte(): Reading<number> {
  const [byte = 0] = yield 1;
  return byte;
}

function* readWord(): Reading<number> {
  return (yield* readByte()) + (yield* readByte()) * 256;
}

function* readEsc(): Reading<Command> {
  const code = yield* readByte();
  const name = String.fromCharCode(code);
  if (name === "@") return { kind: "reset" };
  if (!"MtREa".includes(name)) reject(ESC, code);

  const value = yield* readByte();
  if (name === "E" && value <= 1) return { kind: "bold", on: value === 1 };
  if (name === "a" && value <= 1) return { kind: "centre", on: value === 1 };
  // Font A, code page 0 and character set 0 are the only ones that all printers agree on.
  return value === 0 ? { kind: "nothing" } : reject(ESC, code, value);
}

// Choosing a QR model (function 0x41) is left out on purpose: some printers print it as a digit.
function* readQr(): Reading<Command> {
  const family = yield* readByte();
  const [symbol, action, value = 0, ...data] = yield yield* readWord();
  const level = QR_LEVELS[value - 0x30];
  if (family === 0x6b && symbol === 0x31) {
    if (action === 0x43 && value >= 1 && value <= 16) return { kind: "qrSize", value };
    if (action === 0x45 && level) return { kind: "qrLevel", level };
    if (action === 0x50 && value === 0x30)
      return { kind: "qrStore", text: String.fromCharCode(...data) };
    if (action === 0x51 && value === 0x30) return { kind: "qrPrint" };
  }
  return reject(GS, 0x28, family, symbol, action, value);
}

function* readRaster(): Reading<Command> {
  const [variant, density] = yield 2;
  if (variant !== 0x30 || density !== 0) reject(GS, 0x76, variant, density);
  const stride = yield* readWord();
  const height = yield* readWord();
  const data = yield stride * height;
  const isBlack = (x: number, y: number) => (data[y * stride + (x >> 3)] ?? 0) & (0x80 >> (x % 8));
  return { kind: "raster", bitmap: drawBitmap(stride * 8, height, isBlack) };
}

function* readGs(): Reading<Command> {
  const code = yield* readByte();
  const name = String.fromCharCode(code);
  if (name === "(") return yield* readQr();
  if (name === "v") return yield* readRaster();
  if (!"!V".includes(name)) reject(GS, code);

  const value = yield* readByte();
  if (name === "V" && value <= 1) return { kind: "cut" };
  if (name === "!" && (value === 0x00 || value === 0x11))
    return { kind: "scale", value: value ? 2 : 1 };
  return reject(GS, code, value);
}

function* readCommand(): Reading<Command> {
  const first = yield* readByte();
  if (first >= 0x20 && first <= 0x7e)
    return { kind: "character", text: String.fromCharCode(first) };
  if (first === NUL) return { kind: "nothing" };
  if (first === LF) return { kind: "lineFeed" };
  if (first === ESC) return yield* readEsc();
  if (first === GS) return yield* readGs();
  if (first === FS) {
    const code = yield* readByte();
    return code === 0x2e ? { kind: "leaveChinese" } : reject(FS, code);
  }
  if (first === DLE) {
    const [code, sensor] = yield 2;
    return code === 4 && sensor === 4 ? { kind: "paperQuery" } : reject(DLE, code, sensor);
  }
  return reject(first);
}

/** Reads a stream that may be split anywhere, and throws on any byte that it does not know. */
export function createDecoder(obey: (command: Command) => void) {
  let reading = readCommand();
  let step = reading.next();
  let held: number[] = [];

  function restart() {
    held = [];
    reading = readCommand();
    step = reading.next();
  }

  return {
    restart,
    /** How many more bytes the printer is waiting for. */
    awaited: () => (step.done ? 0 : step.value - held.length),
    take(bytes: Iterable<number>) {
      for (const byte of bytes) {
        held.push(byte);
        while (!step.done && step.value === held.length) step = reading.next(held.splice(0));
        if (step.done) {
          const command = step.value;
          restart();
          obey(command);
        }
      }
    },
  };
}
