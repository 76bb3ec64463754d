import { isSameDay } from "date-fns/isSameDay";
import { quoteFee, type FeeQuote } from "./fee";
import type { TariffTerms } from "./tariff";

export const SESSION_STATES = ["parked", "paid", "void"] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export interface Session {
  id: string;
  ticketCode: string;
  plate: string;
  tariffId: string;
  tariffSnapshot: TariffTerms;
  note: string | null;
  entryAt: string;
  exitAt: string | null;
  state: SessionState;
  fee: number | null;
  lostTicket: boolean;
  amountReceived: number | null;
  voidReason: string | null;
  voidedAt: string | null;
  ticketPrinted: boolean;
  receiptPrinted: boolean;
  createdAt: string;
  updatedAt: string;
}

export type PaidSession = Session & {
  state: "paid";
  exitAt: string;
  fee: number;
  amountReceived: number;
};
export type VoidSession = Session & { state: "void"; voidedAt: string; voidReason: string };

// The database's CHECK constraints tie these fields to the state.
export const isPaid = (session: Session): session is PaidSession => session.state === "paid";
export const isVoid = (session: Session): session is VoidSession => session.state === "void";

export const quoteSession = (session: Session, exitAt: Date, lostTicket: boolean): FeeQuote =>
  quoteFee(session.tariffSnapshot, new Date(session.entryAt), exitAt, lostTicket);

/** The quote that a paid session was charged by. */
export const settledQuote = (session: PaidSession): FeeQuote =>
  quoteSession(session, new Date(session.exitAt), session.lostTicket);

export const changeDue = (session: PaidSession): number => session.amountReceived - session.fee;

/** Only on the day of payment, so that closed days keep their revenue. */
export const canUndoPayment = (session: PaidSession, now: Date): boolean =>
  isSameDay(new Date(session.exitAt), now);

export const UNPAID = {
  state: "parked",
  exitAt: null,
  fee: null,
  lostTicket: false,
  amountReceived: null,
  receiptPrinted: false,
} as const;
