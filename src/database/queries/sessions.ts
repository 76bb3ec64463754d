import { and, desc, eq, getTableColumns, max, sql, type SQL } from "drizzle-orm";
import type { SessionChanges } from "@/rules/audit";
import { Refusal } from "@/rules/refusal";
import type { Session } from "@/rules/session";
import type { Site } from "@/rules/site";
import type { Orm } from "../connection";
import { inState, sessions } from "../schema";

const { ticketDay, ticketSeq, ...storedColumns } = getTableColumns(sessions);

/** A session's own fields, without the two that SQLite derives. */
export const sessionColumns = storedColumns;

export const selectSessions = (orm: Orm) => orm.select(sessionColumns).from(sessions);

async function findOne(orm: Orm, condition: SQL): Promise<Session | null> {
  return (await selectSessions(orm).where(condition).get()) ?? null;
}

export const findSession = (orm: Orm, id: string) => findOne(orm, eq(sessions.id, id));

export const findSessionByCode = (orm: Orm, ticketCode: string) =>
  findOne(orm, eq(sessions.ticketCode, ticketCode));

/** The session checked in last, whatever the clock said. */
export const findLastSession = (orm: Orm) =>
  findOne(orm, sql`rowid = (select max(rowid) from ${sessions})`);

export async function requireSession(orm: Orm, id: string): Promise<Session> {
  const session = await findSession(orm, id);
  if (!session) throw new Refusal("sessionMissing");
  return session;
}

export async function findParkedByPlate(orm: Orm, plate: string): Promise<Session | null> {
  const [latest] = await selectSessions(orm)
    .where(and(eq(sessions.plate, plate), inState("parked")))
    .orderBy(desc(sessions.entryAt))
    .limit(1);
  return latest ?? null;
}

/** The day's next ticket number. The clock can return to a day that already has tickets. */
export async function nextSequence(orm: Orm, site: Site, day: string): Promise<number> {
  const row = await orm
    .select({ highest: max(ticketSeq) })
    .from(sessions)
    .where(eq(ticketDay, day))
    .get();
  return Math.max(site.seqDay === day ? site.nextSeq : 1, (row?.highest ?? 0) + 1);
}

export async function hasSessions(orm: Orm, tariffId?: string): Promise<boolean> {
  const rows = await orm
    .select({ tariffId: sessions.tariffId })
    .from(sessions)
    .where(tariffId ? eq(sessions.tariffId, tariffId) : undefined)
    .limit(1);
  return rows.length > 0;
}

export async function insertSession(orm: Orm, session: Session): Promise<void> {
  await orm.insert(sessions).values(session);
}

/** The WHERE clause holds the expected state, so no caller can pay or void a session twice. */
export async function changeSession(
  orm: Orm,
  id: string,
  expected: "parked" | "paid",
  changes: SessionChanges & { updatedAt: string },
): Promise<Session> {
  const [changed] = await orm
    .update(sessions)
    .set(changes)
    .where(and(eq(sessions.id, id), inState(expected)))
    .returning(sessionColumns);
  if (!changed) throw new Refusal(expected === "parked" ? "notParked" : "notPaid");
  return changed;
}
