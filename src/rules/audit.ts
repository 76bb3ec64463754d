import type { Session } from "./session";

export const AUDIT_ACTIONS = ["create", "pay", "void", "reprint", "edit"] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const SLIP_KINDS = ["ticket", "receipt"] as const;
export type SlipKind = (typeof SLIP_KINDS)[number];

export type SessionChanges = Partial<
  Omit<Session, "id" | "ticketCode" | "createdAt" | "updatedAt">
>;

export interface AuditDetail {
  /** An edit's old and new values. */
  before?: SessionChanges;
  after?: SessionChanges;
  /** Why a payment was undone. */
  reason?: string;
  /** What a reprint printed. */
  slip?: SlipKind;
}

export interface AuditEntry {
  id: string;
  sessionId: string;
  action: AuditAction;
  at: string;
  detail: AuditDetail | null;
}
