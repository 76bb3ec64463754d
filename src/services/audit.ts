import type { Orm } from "@/database/connection";
import { insertAuditEntry } from "@/database/queries/audit";
import type { AuditAction, AuditDetail } from "@/rules/audit";
import { toStamp } from "@/rules/time";
import type { Core } from "./core";

/** Call it with the handle of the transaction that makes the change. */
export function recordAudit(
  core: Core,
  orm: Orm,
  sessionId: string,
  action: AuditAction,
  detail: AuditDetail | null = null,
): Promise<void> {
  return insertAuditEntry(orm, {
    id: core.newId(),
    sessionId,
    action,
    at: toStamp(core.now()),
    detail,
  });
}
