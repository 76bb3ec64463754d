import { currencySymbol, type Currency } from "@/rules/money";

/** Text, a number or an empty cell. A time is a number with a date format. */
export type CellValue = string | number | null;

export const numberFormats = (currency: Currency) => ({
  text: "@",
  count: "#,##0",
  money: `"${currencySymbol(currency)} "#,##0`,
  day: "dd/mm/yyyy",
  time: "dd/mm/yyyy hh:mm",
});

export type CellKind = keyof ReturnType<typeof numberFormats>;

const DAY_MS = 86_400_000;
const DAYS_FROM_1900_TO_1970 = 25_569;
const STEPS_PER_DAY = 1e7;

/** Excel has no time zones: it counts the days since 1900 on the local clock. */
export function timeCell(moment: Date | string): number {
  const date = new Date(moment);
  const days = (date.getTime() - date.getTimezoneOffset() * 60_000) / DAY_MS;
  // Rounded up by under 9 ms, so that a reader that cuts off fractions never shows 14:19 for 14:20.
  return Math.ceil((days + DAYS_FROM_1900_TO_1970) * STEPS_PER_DAY) / STEPS_PER_DAY;
}

// What XML forbids or would alter, and an underscore that Excel would take for one of its escapes.
const NEEDS_ESCAPE = /[\u0000-\u0008\u000b-\u001f\u007f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4})/g;

/** Users' text in the `_xHHHH_` form that Excel turns back into the same characters. */
export const textCell = (text: string): string =>
  text.replace(
    NEEDS_ESCAPE,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );
