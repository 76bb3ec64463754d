import { parse } from "valibot";
import { changeSession, requireSession } from "@/database/queries/sessions";
import { quoteHolds } from "@/rules/fee";
import { reasonSchema } from "@/rules/inputs";
import { Refusal } from "@/rules/refusal";
import { quoteSession, type Session } from "@/rules/session";
import { isBeforeStamp, toStamp } from "@/rules/time";
import { recordAudit } from "./audit";
import type { Core } from "./core";

export interface Payment {
  sessionId: string;
  /** The moment and amount of the quote on screen. */
  quotedAt: Date;
  fee: number;
  lostTicket: boolean;
  amountReceived: number;
}

/** Charges the amount on screen or nothing: any other fee is refused as changed. */
export function collectPayment(core: Core, payment: Payment): Promise<Session> {
  const { sessionId, quotedAt, fee, lostTicket, amountReceived } = payment;
  return core.db.write(async (orm) => {
    const session = await requireSession(orm, sessionId);
    const now = core.now();
    const exitAt = quoteHolds(quotedAt, now) ? quotedAt : now;
    if (session.state !== "parked") throw new Refusal("notParked");
    if (isBeforeStamp(exitAt, session.entryAt)) throw new Refusal("clockBeforeEntry");
    if (quoteSession(session, exitAt, lostTicket).total !== fee) throw new Refusal("feeChanged");
    if (!Number.isSafeInteger(amountReceived) || amountReceived < fee)
      throw new Refusal("amountShort");

    const paid = await changeSession(orm, sessionId, "parked", {
      state: "paid",
      exitAt: toStamp(exitAt),
      fee,
      lostTicket,
      amountReceived,
      updatedAt: toStamp(now),
    });
    await recordAudit(core, orm, paid, "pay");
    return paid;
  });
}

export interface ReasonedRequest {
  sessionId: string;
  reason: string;
}

export function voidSession(core: Core, { sessionId, reason }: ReasonedRequest): Promise<Session> {
  return core.db.write(async (orm) => {
    const { entryAt } = await requireSession(orm, sessionId);
    const stamp = toStamp(core.now());
    const voided = await changeSession(orm, sessionId, "parked", {
      state: "void",
      voidReason: parse(reasonSchema, reason),
      voidedAt: stamp < entryAt ? entryAt : stamp,
      updatedAt: stamp,
    });
    await recordAudit(core, orm, voided, "void");
    return voided;
  });
}
