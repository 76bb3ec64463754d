import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { useClock } from "@/hooks/clock";
import { useOpenSession } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { quoteMinutes, stayMinutes } from "@/rules/fee";
import type { Session } from "@/rules/session";
import { ticketNumber } from "@/rules/ticketCode";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { StatePill } from "./StatePill";
import { VEHICLE_GLYPHS } from "./vehicleIcons";

interface SessionRowProps {
  session: Session;
  /** Marks parked sessions too, for a list that mixes states. */
  markParked?: boolean;
}

function LiveRow({ session, markParked }: SessionRowProps) {
  const { t, money, duration, timeBeside } = useWording();
  const openSession = useOpenSession();
  const { state, entryAt, tariffSnapshot: tariff } = session;
  const closedAt = session.exitAt ?? session.voidedAt;
  const minutes = useClock((now) => stayMinutes(new Date(entryAt), new Date(closedAt ?? now)));
  const entered = useClock((now) => timeBeside(entryAt, now));

  const isParked = state === "parked";
  const fee = isParked ? quoteMinutes(tariff, minutes).total : session.fee;
  const pill =
    !isParked || markParked ? (
      <StatePill state={state} />
    ) : (
      !session.ticketPrinted && <Pill label={t("onSite.noTicket")} tone="caution" />
    );
  return (
    <Row
      icon={VEHICLE_GLYPHS[tariff.icon]}
      title={session.plate}
      isCode
      pill={pill}
      detail={[ticketNumber(session.ticketCode), tariff.name, entered, duration(minutes)].join(
        " · ",
      )}
      amount={fee === null ? undefined : money(fee)}
      onPress={() => openSession(session)}
      className="mb-2"
    />
  );
}

// By value: a new arrival shifts a refreshed list, and would otherwise redraw every row.
const unchanged = (before: SessionRowProps, after: SessionRowProps) =>
  replaceEqualDeep(before, after) === before;

/** Opens the session. While parked, its duration and fee advance by themselves. */
export const SessionRow = memo(LiveRow, unchanged);
