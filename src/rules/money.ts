import { LIMITS } from "./limits";

export const CURRENCY_CODES = ["IDR", "MYR", "PHP", "THB", "VND", "INR", "SGD", "USD"] as const;
export type Currency = (typeof CURRENCY_CODES)[number];

export const DEFAULT_CURRENCY: Currency = "IDR";

// Symbols are letters, because printers disagree on every currency sign.
const CURRENCIES: Record<Currency, { symbol: string; thousands: string; banknotes: number[] }> = {
  IDR: { symbol: "Rp", thousands: ".", banknotes: [2000, 5000, 10_000, 20_000, 50_000, 100_000] },
  MYR: { symbol: "RM", thousands: ",", banknotes: [5, 10, 20, 50, 100] },
  PHP: { symbol: "PHP", thousands: ",", banknotes: [20, 50, 100, 200, 500, 1000] },
  THB: { symbol: "THB", thousands: ",", banknotes: [20, 50, 100, 500, 1000] },
  VND: {
    symbol: "VND",
    thousands: ".",
    banknotes: [5000, 10_000, 20_000, 50_000, 100_000, 200_000, 500_000],
  },
  INR: { symbol: "Rs", thousands: ",", banknotes: [10, 20, 50, 100, 200, 500] },
  SGD: { symbol: "SGD", thousands: ",", banknotes: [2, 5, 10, 50, 100] },
  USD: { symbol: "USD", thousands: ",", banknotes: [5, 10, 20, 50, 100] },
};

export const currencySymbol = (currency: Currency): string => CURRENCIES[currency].symbol;

export const formatNumber = (value: number, currency: Currency): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, CURRENCIES[currency].thousands);

export const formatMoney = (amount: number, currency: Currency): string =>
  `${amount < 0 ? "-" : ""}${currencySymbol(currency)} ${formatNumber(Math.abs(amount), currency)}`;

const SYMBOLS = CURRENCY_CODES.flatMap((code) => [code, currencySymbol(code)]).join("|");
const LEADING_SYMBOL = new RegExp(`^(?:${SYMBOLS})\\.? ?`, "i");
// Bare digits, or groups of three with one separator; then at most a zero fraction such as ",-".
const WHOLE_AMOUNT = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(-{1,2}|00?))?$/;

/** Reads a whole amount as people write it. Fractions and negatives give null, never a guess. */
export function parseAmount(typed: string): number | null {
  const match = WHOLE_AMOUNT.exec(typed.replace(/\s+/g, " ").trim().replace(LEADING_SYMBOL, ""));
  if (!match) return null;
  const [, whole = "", thousandsMark, fractionMark, fraction] = match;
  // "5.00" and "5.000.00" may each be a thousands group with a zero missing.
  const mayLackZero = thousandsMark ? fractionMark === thousandsMark : /^[1-9]\d{0,2}$/.test(whole);
  if (fraction?.startsWith("0") && mayLackZero) return null;
  return Number(whole.replace(/\D/g, ""));
}

/** What a parker is likely to hand over for this fee, other than the exact amount. */
export function likelyPayments(fee: number, currency: Currency): number[] {
  const roundedUp = CURRENCIES[currency].banknotes.map((note) => Math.ceil(fee / note) * note);
  return [...new Set(roundedUp)]
    .filter((amount) => amount > fee && amount <= LIMITS.amount)
    .sort((a, b) => a - b);
}
