import type { Orm } from "@/database/connection";
import { markReceiptPrinted, markTicketPrinted } from "@/database/queries/printer";
import { findSession } from "@/database/queries/sessions";
import { requireSite } from "@/database/queries/site";
import type { SlipKind } from "@/rules/audit";
import { isPaid } from "@/rules/session";
import { toStamp } from "@/rules/time";
import { recordAudit } from "../audit";
import type { Core } from "../core";
import type { SlipLine } from "./slip";
import { receiptSlip, ticketSlip } from "./slips";
import type { Spooler } from "./spooler";

export interface SlipRequest {
  sessionId: string;
  kind: SlipKind;
  isReprint: boolean;
}

interface Draft {
  lines: SlipLine[];
  markPrinted(orm: Orm, at: string): Promise<void>;
}

/** Null when the session has moved on since the request, so that the slip would be untrue. */
async function draftSlip(orm: Orm, { sessionId, kind }: SlipRequest): Promise<Draft | null> {
  const session = await findSession(orm, sessionId);
  if (kind === "ticket" && session?.state === "parked") {
    return {
      lines: ticketSlip(await requireSite(orm), session),
      markPrinted: (later, at) => markTicketPrinted(later, session, at),
    };
  }
  if (kind === "receipt" && session && isPaid(session)) {
    return {
      lines: receiptSlip(await requireSite(orm), session),
      markPrinted: (later, at) => markReceiptPrinted(later, session, at),
    };
  }
  return null;
}

/** Audited before it is sent, because even half a copy can carry a QR that scans. */
function draftReprint(core: Core, request: SlipRequest): Promise<Draft | null> {
  return core.db.write(async (orm) => {
    const draft = await draftSlip(orm, request);
    const reprinted = { id: request.sessionId, updatedAt: toStamp(core.now()) };
    if (draft) await recordAudit(core, orm, reprinted, "reprint", { slip: request.kind });
    return draft;
  });
}

export async function printSessionSlip(
  core: Core,
  spooler: Spooler,
  request: SlipRequest,
): Promise<void> {
  let sent: Draft | null;
  await spooler.print(async () => {
    sent = await (request.isReprint
      ? draftReprint(core, request)
      : core.db.read((orm) => draftSlip(orm, request)));
    return sent?.lines ?? null;
  });
  // The paper is out. Calling it failed for want of its flag would only get it printed twice.
  await core.db
    .write(async (orm) => sent?.markPrinted(orm, toStamp(core.now())))
    .catch(() => undefined);
}
