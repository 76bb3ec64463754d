import { and, asc, desc, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import type { ReportFilter } from "@/rules/reportRange";
import type { Session } from "@/rules/session";
import type { Orm } from "../connection";
import { jsonObject } from "../jsonObject";
import { sessions, tariffs } from "../schema";
import { enteredBefore, paidIn, voidedIn, within } from "./reportsTotals";
import { selectSessions } from "./sessions";

// A report lists the sessions that entered in its range, and those carried over into it. They are
// read apart, because "entered or paid or voided" in one filter scans the whole table.

const STAY_FIELDS = [
  "ticketCode",
  "plate",
  "tariffId",
  "note",
  "entryAt",
  "exitAt",
  "state",
  "fee",
  "amountReceived",
  "voidReason",
  "voidedAt",
  "lostTicket",
] as const;

/** A session without the fields that no export shows, which are most of its bytes. */
export type Stay = Pick<Session, (typeof STAY_FIELDS)[number]>;

const asJson = jsonObject(STAY_FIELDS.map((field) => sessions[field]));

// One JSON text for a page costs much less to fetch and map than twelve values for each row.
const pageOfStays = sql`json_group_array(${asJson})`.mapWith((json: string): Stay[] =>
  JSON.parse(json),
);

export interface PageRequest {
  /** The last session of the page before. */
  after?: Pick<Session, "entryAt" | "ticketCode">;
  limit: number;
}

const ofType = (tariffId: string | null) =>
  tariffId ? eq(sessions.tariffId, tariffId) : undefined;

/** Entered before the range, and paid or voided in it. */
function carriedOver({ range, tariffId }: ReportFilter): SQL {
  // These indexes begin with the type, so every type must be named.
  const types = ofType(tariffId) ?? sql`${sessions.tariffId} in (select id from ${tariffs})`;
  const rowsThat = (ended: SQL | undefined) =>
    sql`select rowid from ${sessions} where ${and(types, ended, enteredBefore(range.start))}`;
  return sql`rowid in (${rowsThat(paidIn(range))} union all ${rowsThat(voidedIn(range))})`;
}

const beyond = (comparison: "<" | ">", after: PageRequest["after"]) =>
  after &&
  sql`(${sessions.entryAt}, ${sessions.ticketCode}) ${sql.raw(comparison)} (${after.entryAt}, ${after.ticketCode})`;

const byEntry = (order: typeof asc) => [order(sessions.entryAt), order(sessions.ticketCode)];

/** One page of a report's sessions, latest entry first. */
export async function listReportSessions(
  orm: Orm,
  filter: ReportFilter,
  { after, limit }: PageRequest,
): Promise<Session[]> {
  const read = (count: number, where: SQL | undefined) =>
    selectSessions(orm)
      .where(where)
      .orderBy(...byEntry(desc))
      .limit(count);

  const { start, end } = filter.range;
  const older = beyond("<", after);
  const inRange = and(gte(sessions.entryAt, start), older ?? lt(sessions.entryAt, end));
  const entered = await read(limit, and(ofType(filter.tariffId), inRange));
  const room = limit - entered.length;
  if (room === 0) return entered;
  return [...entered, ...(await read(room, and(carriedOver(filter), older)))];
}

/** Hands `take` all of a report's sessions, earliest entry first, `limit` at a time. */
export async function walkReportSessions(
  orm: Orm,
  filter: ReportFilter,
  limit: number,
  take: (page: Stay[]) => Promise<void>,
): Promise<void> {
  async function walk(where: (later: SQL | undefined) => SQL | undefined): Promise<void> {
    let page: Stay[] = [];
    do {
      const rows = orm
        .select({ fields: sql.raw(STAY_FIELDS.join()) })
        .from(sessions)
        .where(where(beyond(">", page.at(-1))))
        .orderBy(...byEntry(asc))
        .limit(limit);
      page =
        (
          await orm
            .select({ stays: pageOfStays })
            .from(sql`${rows}`)
            .get()
        )?.stays ?? [];
      await take(page);
    } while (page.length === limit);
  }

  const { start, end } = filter.range;
  await walk((later) => and(carriedOver(filter), later));
  await walk((later) =>
    and(ofType(filter.tariffId), later ?? gte(sessions.entryAt, start), lt(sessions.entryAt, end)),
  );
}

export async function countReportSessions(orm: Orm, filter: ReportFilter): Promise<number> {
  const entered = and(ofType(filter.tariffId), within(sessions.entryAt, filter.range));
  return (await orm.$count(sessions, entered)) + (await orm.$count(sessions, carriedOver(filter)));
}
