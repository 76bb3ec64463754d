import { and, desc, eq, inArray } from "drizzle-orm";
import type { Printer } from "@/rules/printer";
import type { PaidSession, Session } from "@/rules/session";
import type { Orm } from "../connection";
import { inState, printers, sessions } from "../schema";
import { selectSessions } from "./sessions";

export async function findPrinter(orm: Orm): Promise<Printer | null> {
  return (await orm.select().from(printers).get()) ?? null;
}

export async function replacePrinter(orm: Orm, printer: Printer): Promise<void> {
  await orm.delete(printers);
  await orm.insert(printers).values(printer);
}

export async function markTicketPrinted(
  orm: Orm,
  { id }: Session,
  updatedAt: string,
): Promise<void> {
  await orm.update(sessions).set({ ticketPrinted: true, updatedAt }).where(eq(sessions.id, id));
}

/** Changes nothing when the payment on the paper has been undone since. */
export async function markReceiptPrinted(
  orm: Orm,
  paid: PaidSession,
  updatedAt: string,
): Promise<void> {
  await orm
    .update(sessions)
    .set({ receiptPrinted: true, updatedAt })
    .where(
      and(
        eq(sessions.id, paid.id),
        eq(sessions.exitAt, paid.exitAt),
        eq(sessions.fee, paid.fee),
        eq(sessions.amountReceived, paid.amountReceived),
      ),
    );
}

/** Those of these sessions that are still parked without a ticket, newest first. */
export async function listAwaitingTicket(orm: Orm, ids: string[]): Promise<Session[]> {
  return selectSessions(orm)
    .where(and(inArray(sessions.id, ids), inState("parked"), eq(sessions.ticketPrinted, false)))
    .orderBy(desc(sessions.entryAt), desc(sessions.ticketSeq));
}
