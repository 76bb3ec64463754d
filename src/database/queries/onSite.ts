import { and, count, desc, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import { compact } from "@/rules/plate";
import type { Session } from "@/rules/session";
import { formatTicketCode, parseTicketCode } from "@/rules/ticketCode";
import type { Orm } from "../connection";
import { inState, isClosed, sessions } from "../schema";
import { selectSessions } from "./sessions";

export interface ParkedFilter {
  search: string;
  tariffId: string | null;
  limit: number;
}

const NEWEST_FIRST = [desc(sessions.entryAt), desc(sessions.ticketCode)];

/** 1 for a whole plate or number, 2 for part of a plate, 3 for a code, NULL for no match. */
function matchRank(key: string): SQL {
  // instr() has no wildcards, so % and _ are plain characters.
  const inCode = sql`instr(replace(${sessions.ticketCode}, '-', ''), ${key})`;
  const isNumber = /^\d{1,5}$/.test(key);
  const hasNumber = isNumber
    ? sql`${sessions.ticketCode} glob ${formatTicketCode("*", "??????", Number(key))}`
    : undefined;
  const whole = or(eq(sessions.plate, key), hasNumber);
  // Every code of a day shares its date, so a few digits or one letter would match them all.
  const code = isNumber || key.length < 2 ? sql`0` : inCode;
  return sql`case when ${whole} then 1 when instr(${sessions.plate}, ${key}) then 2 when ${code} then 3 end`;
}

/** Parked sessions, best match first and then newest first. */
export async function listParked(
  orm: Orm,
  { search, tariffId, limit }: ParkedFilter,
): Promise<Session[]> {
  const key = compact(search);
  const rank = key ? matchRank(key) : undefined;
  const order = [...(rank ? [rank] : []), ...NEWEST_FIRST];
  // The plus keeps SQLite off the index of the type's whole history.
  const ofType = tariffId ? sql`+${sessions.tariffId} = ${tariffId}` : undefined;
  // Ranked within one small index, so that only the rows to show are read.
  const shown = orm
    .select({ rowid: sql`rowid` })
    .from(sessions)
    .where(and(inState("parked"), ofType, rank))
    .orderBy(...order)
    .limit(limit);
  return selectSessions(orm)
    .where(inArray(sql`rowid`, shown))
    .orderBy(...order);
}

/** Paid and void sessions with exactly this plate or code. */
export async function listClosedMatches(
  orm: Orm,
  search: string,
  limit: number,
): Promise<Session[]> {
  const code = parseTicketCode(search);
  // Each side repeats the state: named once outside, it makes SQLite scan every closed session.
  const matches = or(
    and(eq(sessions.plate, compact(search)), isClosed),
    code ? and(eq(sessions.ticketCode, code), isClosed) : undefined,
  );
  return selectSessions(orm)
    .where(matches)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function countParked(orm: Orm): Promise<{ tariffId: string; parked: number }[]> {
  return orm
    .select({ tariffId: sessions.tariffId, parked: count() })
    .from(sessions)
    .where(inState("parked"))
    .groupBy(sessions.tariffId);
}
