// What Unicode's own decomposition leaves unspelled: each spelling, then the signs that it stands for.
const SPELLINGS = {
  "'": "‘’‚‛′ʼ´",
  '"': "“”„‟″«»",
  "-": "‐‑‒–—―−•·",
  "/": "⁄÷",
  x: "×",
  ss: "ß",
  ae: "æ",
  AE: "Æ",
  oe: "œ",
  OE: "Œ",
  o: "ø",
  O: "Ø",
  d: "đð",
  D: "ĐÐ",
  l: "ł",
  L: "Ł",
  i: "ı",
  " 1/4": "¼",
  " 1/2": "½",
  " 3/4": "¾",
  EUR: "€",
  GBP: "£",
  PHP: "₱",
  Rs: "₹",
  THB: "฿",
  VND: "₫",
};

const SPELLING_OF = new Map(
  Object.entries(SPELLINGS).flatMap(([spelling, signs]) =>
    [...signs].map((sign) => [sign, spelling] as const),
  ),
);

const NOT_PRINTABLE = /[^ -~]/g;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;

/**
 * Printable ASCII, the only text that every printer's code page agrees on. Whatever has no
 * spelling in it becomes a space, so typed text can never reach the printer as a command.
 */
export const toPlainText = (text: string): string =>
  text
    .replace(NOT_PRINTABLE, (sign) => SPELLING_OF.get(sign) ?? sign)
    .normalize("NFKD")
    .replace(ACCENTS_AND_INVISIBLES, "")
    .replace(NOT_PRINTABLE, " ");
