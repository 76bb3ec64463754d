import { desc, eq, getTableColumns } from "drizzle-orm";
import type { AuditEntry } from "@/rules/audit";
import type { Orm } from "../connection";
import { auditEntries } from "../schema";

const { position, ...entryColumns } = getTableColumns(auditEntries);

export async function insertAuditEntry(orm: Orm, entry: AuditEntry): Promise<void> {
  await orm.insert(auditEntries).values(entry);
}

export async function listAuditEntries(orm: Orm, sessionId: string): Promise<AuditEntry[]> {
  return orm
    .select(entryColumns)
    .from(auditEntries)
    .where(eq(auditEntries.sessionId, sessionId))
    .orderBy(position);
}

/** The time on the entry written last, which after a clock change is not the latest time. */
export async function lastWrittenAt(orm: Orm): Promise<string | null> {
  const [last] = await orm
    .select({ at: auditEntries.at })
    .from(auditEntries)
    .orderBy(desc(position))
    .limit(1);
  return last?.at ?? null;
}
