import { CURRENCY_CODES, currencySymbol } from "@/rules/money";
import { toPlainText } from "./plainText";
import type { SlipLine } from "./slip";

/** A line whose text is printable and fits the paper. */
export type FittedLine = Exclude<SlipLine, { kind: "row" | "rule" }>;

const CURRENCY = `[-+(]?(?:${CURRENCY_CODES.map(currencySymbol).join("|")})\\.?`;
const DATE = "\\d\\d/\\d\\d/\\d{4}";
// A currency with its amount, or a date with its time, counts as one word.
const WORD = new RegExp(`(?:(?:${CURRENCY}|${DATE}) (?=\\d))?\\S+`, "g");

function wrapParagraph(paragraph: string, columns: number): string[] {
  const lines: string[] = [];
  for (const word of toPlainText(paragraph).match(WORD) ?? []) {
    const last = lines.at(-1);
    if (last && last.length + word.length < columns) lines[lines.length - 1] = `${last} ${word}`;
    else for (let at = 0; at < word.length; at += columns) lines.push(word.slice(at, at + columns));
  }
  return lines;
}

const wrap = (text: string, columns: number): string[] =>
  text.split("\n").flatMap((paragraph) => wrapParagraph(paragraph, columns));

/** The value shares the label's last line where there is room, and goes below it otherwise. */
function spread(label: string, value: string, columns: number): string[] {
  const left = wrap(label, columns);
  const right = wrap(value, columns);
  const [labelEnd = "", valueStart = ""] = [left.at(-1), right[0]];
  if (labelEnd.length + valueStart.length < columns) {
    left.splice(-1, 1, labelEnd.padEnd(columns - valueStart.length) + valueStart);
    right.shift();
  }
  return [...left, ...right.map((text) => text.padStart(columns))];
}

export function fitToPaper(lines: SlipLine[], columns: number): FittedLine[] {
  return lines.flatMap((line): FittedLine[] => {
    switch (line.kind) {
      case "text":
      case "centred":
        return wrap(line.text, line.large ? columns / 2 : columns).map((text) => ({
          ...line,
          text,
        }));
      case "row":
        return spread(line.label, line.value, columns).map((text) => ({
          kind: "text",
          text,
          bold: line.bold,
        }));
      case "rule":
        return [{ kind: "text", text: "-".repeat(columns) }];
      case "qr":
      case "feed":
        return [line];
    }
  });
}
