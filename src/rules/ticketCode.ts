import { lightFormat } from "date-fns/lightFormat";
import { compact } from "./plate";
import { epochSeconds } from "./time";

export const ticketDay = (moment: Date): string => lightFormat(moment, "yyMMdd");

export const formatTicketCode = (prefix: string, day: string, sequence: number): string =>
  `${prefix}-${day}-${String(sequence).padStart(4, "0")}`;

/** The day's running number as printed, such as "0042". */
export const ticketNumber = (ticketCode: string): string =>
  ticketCode.slice(ticketCode.lastIndexOf("-") + 1);

/** A whole code typed in any case, with or without dashes. */
export function parseTicketCode(typed: string): string | null {
  return /^([A-Z]{2,4})(\d{6})(\d{4,9})$/.exec(compact(typed))?.slice(1).join("-") ?? null;
}

export const qrPayload = (session: { ticketCode: string; entryAt: string }): string =>
  `PKT1|${session.ticketCode}|${epochSeconds(new Date(session.entryAt))}`;

export function parseQrPayload(
  scanned: string,
): { ticketCode: string; entrySeconds: number } | null {
  const [, ticketCode, seconds] = /^PKT1\|([^|]{1,32})\|(-?\d{1,12})$/.exec(scanned.trim()) ?? [];
  return ticketCode ? { ticketCode, entrySeconds: Number(seconds) } : null;
}
