import { and, count, desc, eq, ne, or, sql, type SQL } from "drizzle-orm";
import { compact } from "@/rules/plate";
import type { Session } from "@/rules/session";
import { parseTicketCode } from "@/rules/ticketCode";
import type { Orm } from "../connection";
import { inState, sessions } from "../schema";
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
  const whole = or(
    eq(sessions.plate, key),
    isNumber ? eq(sessions.ticketSeq, Number(key)) : undefined,
  );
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
  return selectSessions(orm)
    .where(and(inState("parked"), tariffId ? eq(sessions.tariffId, tariffId) : undefined, rank))
    .orderBy(...(rank ? [rank] : []), ...NEWEST_FIRST)
    .limit(limit);
}

/** Paid and void sessions with exactly this plate or code. */
export async function listClosedMatches(
  orm: Orm,
  search: string,
  limit: number,
): Promise<Session[]> {
  const code = parseTicketCode(search);
  const matches = or(
    eq(sessions.plate, compact(search)),
    code ? eq(sessions.ticketCode, code) : undefined,
  );
  return selectSessions(orm)
    .where(and(matches, ne(sessions.state, "parked")))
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
