import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { presetRange, type RangePreset, type ReportRange } from "@/rules/reportRange";
import { useClock } from "./clock";
import { useTypeFilter } from "./tariffs";

/** A preset follows the calendar past midnight; a custom range stays where it was put. */
export type Period = RangePreset | ReportRange;

export function useReportFilter() {
  const [period, setPeriod] = useState<Period>("today");
  const [tariffId, setType] = useTypeFilter();
  const today = useClock((now) => startOfDay(now).getTime());
  const range = typeof period === "string" ? presetRange(period, new Date(today)) : period;
  return { filter: { range, tariffId }, period, setPeriod, setType };
}
