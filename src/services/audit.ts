import type { Orm } from "@/database/connection";
import { insertAuditEntry } from "@/database/queries/audit";
import type { AuditAction, AuditDetail } from "@/rules/audit";
import type { Session } from "@/rules/session";
import type { Core } from "./core";

/** Call it with the handle of the transaction that makes the change. It takes the change's time. */
export function recordAudit(
  core: Core,
  orm: Orm,
  changed: Pick<Session, "id" | "updatedAt">,
  action: AuditAction,
  detail: AuditDetail | null = null,
): Promise<void> {
  return insertAuditEntry(orm, {
    id: core.newId(),
    sessionId: changed.id,
    action,
    at: changed.updatedAt,
    detail,
  });
}
