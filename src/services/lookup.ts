import type { Orm } from "@/database/connection";
import { listAuditEntries } from "@/database/queries/audit";
import { listClosedMatches, listParked } from "@/database/queries/onSite";
import { findSessionByCode } from "@/database/queries/sessions";
import { compact } from "@/rules/plate";
import type { Session } from "@/rules/session";
import { parseQrPayload } from "@/rules/ticketCode";
import { epochSeconds } from "@/rules/time";
import type { Core } from "./core";

const CLOSED_MATCHES = 10;

export type ScanOutcome = { kind: "found"; session: Session } | { kind: "foreign" | "notTicket" };

/** A ticket printed before its entry time was corrected carries the earlier time. */
async function everEnteredAt(orm: Orm, session: Session, seconds: number): Promise<boolean> {
  const matches = (stamp?: string) =>
    stamp !== undefined && epochSeconds(new Date(stamp)) === seconds;
  if (matches(session.entryAt)) return true;
  return (await listAuditEntries(orm, session.id)).some((entry) =>
    matches(entry.detail?.before?.entryAt),
  );
}

export async function resolveScan(core: Core, scanned: string): Promise<ScanOutcome> {
  const ticket = parseQrPayload(scanned);
  if (!ticket) return { kind: "notTicket" };
  return core.db.read(async (orm) => {
    const session = await findSessionByCode(orm, ticket.ticketCode);
    const isOurs = session && (await everEnteredAt(orm, session, ticket.entrySeconds));
    return isOurs ? { kind: "found", session } : { kind: "foreign" };
  });
}

/** Up to `limit` parked matches; once those are all listed, the latest paid or void ones. */
export async function searchSessions(
  core: Core,
  search: string,
  limit: number,
): Promise<Session[]> {
  if (compact(search) === "") return [];
  return core.db.read(async (orm) => {
    const parked = await listParked(orm, { search, tariffId: null, limit });
    if (parked.length === limit) return parked;
    return [...parked, ...(await listClosedMatches(orm, search, CLOSED_MATCHES))];
  });
}
