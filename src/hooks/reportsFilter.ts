import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { presetRange, type RangePreset, type ReportRange } from "@/rules/reportRange";
import { useClock } from "./clock";
import { useTariffs } from "./tariffs";

/** A preset follows the calendar past midnight; a custom range stays where it was put. */
export type Period = RangePreset | ReportRange;

export function useReportFilter() {
  const [period, setPeriod] = useState<Period>("today");
  const [chosenType, setType] = useState<string | null>(null);
  const today = useClock((now) => startOfDay(now).getTime());
  const range = typeof period === "string" ? presetRange(period, new Date(today)) : period;
  // The chosen type may have been deleted since, or replaced by a restore.
  const tariffId = useTariffs().find(({ id }) => id === chosenType)?.id ?? null;
  return { filter: { range, tariffId }, period, setPeriod, setType };
}
