import { useState } from "react";
import { quoteHolds } from "@/rules/fee";
import { quoteSession, type Session } from "@/rules/session";
import { useClock } from "./clock";
import { useDevices } from "./devices";

/** The fee on screen. It holds for two minutes, and a refresh that changes it must be accepted. */
export function useHeldQuote(session: Session, lostTicket: boolean) {
  const { now } = useDevices();
  const [quotedAt, setQuotedAt] = useState(now);
  const [acceptedAt, setAcceptedAt] = useState(quotedAt);
  const expired = useClock((moment) => !quoteHolds(quotedAt, moment));
  if (expired) setQuotedAt(now());

  const quote = quoteSession(session, quotedAt, lostTicket);
  const acceptedFee = quoteSession(session, acceptedAt, lostTicket).total;
  return {
    quote,
    quotedAt,
    /** The fee that the attendant last saw, while it differs from the quote. */
    changedFrom: acceptedFee === quote.total ? null : acceptedFee,
    accept: () => setAcceptedAt(quotedAt),
  };
}
