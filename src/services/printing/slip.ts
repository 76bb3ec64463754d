import type { QrMode } from "@/rules/printer";

/** What a slip says, whatever the paper. Any text is safe here: layout folds and wraps it. */
export type SlipLine =
  | { kind: "text" | "centred"; text: string; bold?: boolean; large?: boolean }
  /** The label at the left and the value at the right. */
  | { kind: "row"; label: string; value: string; bold?: boolean }
  /** Dashes across the paper. */
  | { kind: "rule" }
  /** Without a mode, it is drawn the way that the printer is set to. */
  | { kind: "qr"; payload: string; mode?: QrMode }
  | { kind: "feed"; lines: number };
