import { parseISO } from "date-fns/parseISO";
import { toStamp } from "@/rules/time";

// Dates are slow to build, and a stored time on a day that every month has needs none.
const SURELY_REAL =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}Z$/;
const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:?\d\d)$/;

/** An ISO time in its stored form. One that names no zone could mean any hour, and gives null. */
export function readStamp(text: string): string | null {
  if (SURELY_REAL.test(text)) return text;
  if (!WITH_ZONE.test(text)) return null;
  const moment = parseISO(text);
  // Stamps sort as text only while the year has four digits. An impossible date has no year.
  const year = moment.getUTCFullYear();
  return year >= 0 && year <= 9999 ? toStamp(moment) : null;
}
