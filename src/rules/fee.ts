import type { Rates } from "./tariff";
import { epochSeconds } from "./time";

export const MINUTES_PER_DAY = 1440;
const QUOTE_HOLD_SECONDS = 120;

export type FeeLine = { amount: number } & (
  | { kind: "grace" | "first"; minutes: number }
  | { kind: "next"; periods: number; minutes: number; periodFee: number }
  | { kind: "cap"; days: number; dailyCap: number }
  | { kind: "flat" | "lostTicket" }
);

export interface FeeQuote {
  minutes: number;
  total: number;
  /** Adds up to the total; a daily cap is a negative line. */
  breakdown: FeeLine[];
}

const sum = (lines: FeeLine[]): number => lines.reduce((total, line) => total + line.amount, 0);

export const stayMinutes = (entryAt: Date, exitAt: Date): number =>
  Math.max(0, Math.ceil((epochSeconds(exitAt) - epochSeconds(entryAt)) / 60));

function parkingLines(rates: Rates, minutes: number): FeeLine[] {
  if (minutes <= rates.graceMinutes)
    return [{ kind: "grace", minutes: rates.graceMinutes, amount: 0 }];
  if (rates.flatFee) return [{ kind: "flat", amount: rates.firstPeriodFee }];

  const lines: FeeLine[] = [
    { kind: "first", minutes: rates.firstPeriodMinutes, amount: rates.firstPeriodFee },
  ];
  const periods = Math.ceil((minutes - rates.firstPeriodMinutes) / rates.nextPeriodMinutes);
  if (periods > 0) {
    lines.push({
      kind: "next",
      periods,
      minutes: rates.nextPeriodMinutes,
      periodFee: rates.nextPeriodFee,
      amount: periods * rates.nextPeriodFee,
    });
  }
  if (rates.dailyCap !== null) {
    const days = Math.ceil(minutes / MINUTES_PER_DAY);
    const excess = sum(lines) - rates.dailyCap * days;
    if (excess > 0) lines.push({ kind: "cap", days, dailyCap: rates.dailyCap, amount: -excess });
  }
  return lines;
}

export function quoteMinutes(tariff: Rates, minutes: number, lostTicket = false): FeeQuote {
  const breakdown = parkingLines(tariff, minutes);
  if (lostTicket) breakdown.push({ kind: "lostTicket", amount: tariff.lostTicketFee });
  return { minutes, total: sum(breakdown), breakdown };
}

export function quoteFee(
  tariff: Rates,
  entryAt: Date,
  exitAt: Date,
  lostTicket: boolean,
): FeeQuote {
  return quoteMinutes(tariff, stayMinutes(entryAt, exitAt), lostTicket);
}

/** A quote holds while the parker finds the money, but not once the clock is set back past it. */
export function quoteHolds(quotedAt: Date, now: Date): boolean {
  const age = epochSeconds(now) - epochSeconds(quotedAt);
  return age >= 0 && age < QUOTE_HOLD_SECONDS;
}
