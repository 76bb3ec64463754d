import { addDays } from "date-fns/addDays";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import type { Session } from "./session";
import { toStamp } from "./time";

/** From one local midnight up to, but not including, a later one, both as stored times. */
export interface ReportRange {
  start: string;
  end: string;
}

export interface ReportFilter {
  range: ReportRange;
  /** Null for every vehicle type. */
  tariffId: string | null;
}

export const RANGE_PRESETS = ["today", "yesterday", "thisMonth"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Both days and those between. Days are counted on the calendar, as some are not 24 hours long. */
export const rangeOfDays = (first: Date, last: Date = first): ReportRange => ({
  start: toStamp(startOfDay(first)),
  end: toStamp(startOfDay(addDays(startOfDay(last), 1))),
});

export function presetRange(preset: RangePreset, now: Date): ReportRange {
  if (preset === "thisMonth") return rangeOfDays(startOfMonth(now), lastDayOfMonth(now));
  return rangeOfDays(preset === "today" ? now : addDays(startOfDay(now), -1));
}

export const firstDay = (range: ReportRange): Date => new Date(range.start);
export const lastDay = (range: ReportRange): Date => startOfDay(Date.parse(range.end) - 1);

/** A day beyond the range's other end takes that end along, so a range is never backwards. */
export const withFirstDay = (range: ReportRange, day: Date): ReportRange =>
  rangeOfDays(day, day > lastDay(range) ? day : lastDay(range));

export const withLastDay = (range: ReportRange, day: Date): ReportRange =>
  rangeOfDays(day < firstDay(range) ? day : firstDay(range), day);

/** What a session adds to the range's revenue, or null when it was not paid in the range. */
export const revenueIn = (
  range: ReportRange,
  { exitAt, fee }: Pick<Session, "exitAt" | "fee">,
): number | null => (exitAt !== null && exitAt >= range.start && exitAt < range.end ? fee : null);
