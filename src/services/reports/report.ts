import type { Orm } from "@/database/connection";
import { totalsByType, type Totals, type TypeTotals } from "@/database/queries/reportsTotals";
import type { Wording } from "@/i18n/wording";
import { firstDay, lastDay, type ReportFilter, type ReportRange } from "@/rules/reportRange";

/** The figures that count vehicles, in the order of the screen, the slip and the workbook. */
export const COUNTS = ["vehiclesIn", "vehiclesOut", "stillParked", "voided"] as const;

export interface Report {
  range: ReportRange;
  /** Null when the report covers every vehicle type. */
  typeName: string | null;
  totals: Totals;
  /** Only the types that have something to count. */
  byType: TypeTotals[];
}

/** Whose report it is, when it was made, and in which language. */
export interface Letterhead {
  siteName: string;
  now: Date;
  words: Wording;
}

export async function readReport(orm: Orm, filter: ReportFilter): Promise<Report> {
  const types = await totalsByType(orm, filter);
  const sum = (figure: keyof Totals) => types.reduce((total, type) => total + type[figure], 0);
  return {
    range: filter.range,
    typeName: types.find((type) => type.tariffId === filter.tariffId)?.name ?? null,
    totals: {
      vehiclesIn: sum("vehiclesIn"),
      vehiclesOut: sum("vehiclesOut"),
      stillParked: sum("stillParked"),
      voided: sum("voided"),
      revenue: sum("revenue"),
    },
    byType: types.filter((type) => COUNTS.some((figure) => type[figure] > 0)),
  };
}

/** A range's one day, or its first and last, each written by `write`. */
export const writeDays = (range: ReportRange, write: (day: Date) => string): string[] => [
  ...new Set([write(firstDay(range)), write(lastDay(range))]),
];

export const describeRange = (range: ReportRange, words: Wording): string =>
  writeDays(range, words.date).join(" – ");
