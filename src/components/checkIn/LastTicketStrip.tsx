import Check from "lucide-react-native/icons/check";
import Ticket from "lucide-react-native/icons/ticket";
import { useLastSession, useOpenSession } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { ticketNumber } from "@/rules/ticketCode";
import { Strip } from "../ui/Strip";
import { Text } from "../ui/Text";

const NEWS = {
  printed: "checkIn.lastPrinted",
  parked: "checkIn.lastSaved",
  paid: "checkIn.lastPaid",
  void: "checkIn.lastVoided",
} as const;

export function LastTicketStrip() {
  const { t } = useWording();
  const session = useLastSession();
  const openSession = useOpenSession();
  if (!session)
    return (
      <Strip icon={Ticket} tone="quiet">
        {t("checkIn.firstHint")}
      </Strip>
    );

  const { plate, ticketCode, ticketPrinted, state } = session;
  const isParked = state === "parked";
  return (
    <Strip
      icon={isParked ? Check : Ticket}
      tone={isParked ? "good" : "quiet"}
      action={{ label: t("checkIn.open"), onPress: () => openSession(session) }}
    >
      <Text variant="detail" className="font-code">
        {plate}
      </Text>{" "}
      {t(NEWS[isParked && ticketPrinted ? "printed" : state], { number: ticketNumber(ticketCode) })}
    </Strip>
  );
}
