import { and, eq, gte, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { ReportFilter, ReportRange } from "@/rules/reportRange";
import type { Orm } from "../connection";
import { inState, sessions, tariffs } from "../schema";

export interface Totals {
  vehiclesIn: number;
  vehiclesOut: number;
  stillParked: number;
  voided: number;
  revenue: number;
}

export interface TypeTotals extends Totals {
  tariffId: string;
  name: string;
}

export const within = (column: SQLiteColumn, { start, end }: ReportRange): SQL =>
  sql`${column} >= ${start} and ${column} < ${end}`;

export const paidIn = (range: ReportRange) => and(inState("paid"), within(sessions.exitAt, range));

export const voidedIn = (range: ReportRange) =>
  and(inState("void"), within(sessions.voidedAt, range));

/** The plus keeps SQLite from searching by entry time, which would walk all earlier history. */
export const enteredBefore = (moment: string): SQL => sql`+${sessions.entryAt} < ${moment}`;

const ofThisType = <Value>(aggregate: SQL, conditions: (SQL | undefined)[]) =>
  sql<Value>`(select ${aggregate} from ${sessions} where ${and(eq(sessions.tariffId, tariffs.id), ...conditions)})`;

const countOf = (...conditions: (SQL | undefined)[]) =>
  ofThisType<number>(sql`count(*)`, conditions);

function parkedAt(moment: string): SQL<number> {
  const hadEntered = enteredBefore(moment);
  return sql`${countOf(inState("parked"), hadEntered)}
    + ${countOf(inState("paid"), gte(sessions.exitAt, moment), hadEntered)}
    + ${countOf(inState("void"), gte(sessions.voidedAt, moment), hadEntered)}`;
}

/** The number of payments and their sum as a pair, so that SQLite passes over them once. */
const takings = (range: ReportRange) =>
  ofThisType(sql`json_array(count(*), coalesce(sum(${sessions.fee}), 0))`, [paidIn(range)]).mapWith(
    (pair: string): [number, number] => JSON.parse(pair),
  );

export async function totalsByType(
  orm: Orm,
  { range, tariffId }: ReportFilter,
): Promise<TypeTotals[]> {
  const rows = await orm
    .select({
      tariffId: tariffs.id,
      name: tariffs.name,
      vehiclesIn: countOf(within(sessions.entryAt, range)),
      stillParked: parkedAt(range.end),
      voided: countOf(voidedIn(range)),
      paid: takings(range),
    })
    .from(tariffs)
    .where(tariffId ? eq(tariffs.id, tariffId) : undefined)
    .orderBy(tariffs.sortOrder);
  return rows.map(({ paid: [vehiclesOut, revenue], ...row }) => ({ ...row, vehiclesOut, revenue }));
}
