import { useState } from "react";
import { useClock } from "@/hooks/clock";
import { isPaid, isVoid, type Session } from "@/rules/session";
import { isBeforeStamp } from "@/rules/time";
import { BlockedSession } from "./BlockedSession";
import { ParkedSession } from "./ParkedSession";
import { SettledSession } from "./SettledSession";
import { VoidedSession } from "./VoidedSession";

export function SessionScreen({ session }: { session: Session }) {
  const [seenParked, setSeenParked] = useState(session.state === "parked");
  if (session.state === "parked" && !seenParked) setSeenParked(true);
  // Kept here, so that a correction does not drop the penalty.
  const [lostTicket, setLostTicket] = useState(false);
  if (session.state !== "parked" && lostTicket) setLostTicket(false);
  const clockBeforeEntry = useClock((now) => isBeforeStamp(now, session.entryAt));

  if (isPaid(session)) return <SettledSession session={session} justPaid={seenParked} />;
  if (isVoid(session)) return <VoidedSession session={session} />;
  if (clockBeforeEntry) return <BlockedSession session={session} />;
  // A corrected type or entry time starts a new quote.
  return (
    <ParkedSession
      key={`${session.tariffId} ${session.entryAt}`}
      session={session}
      lostTicket={lostTicket}
      setLostTicket={setLostTicket}
    />
  );
}
