import QrCode from "lucide-react-native/icons/qr-code";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { usePrinting } from "@/hooks/printing";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { ticketNumber } from "@/rules/ticketCode";
import { clearFailedTickets } from "@/store/printing";
import { useToast } from "@/store/toast";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { Pill } from "../ui/Pill";
import { RoundButton } from "../ui/RoundButton";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TicketQrDialog } from "./TicketQrDialog";

/** A day without a printer can leave hundreds, whose riders are long gone from the gate. */
const MOST_LISTED = 50;

interface FailedTicketProps {
  session: Session;
  isSent: boolean;
  onShowQr(): void;
}

function FailedTicket({ session, isSent, onShowQr }: FailedTicketProps) {
  const { t, time } = useWording();
  const { reprintSlip } = usePrinting();
  const { plate } = session;
  return (
    <Panel className="flex-row items-center px-3 py-2">
      <View className="min-h-12 flex-1 justify-center">
        <Text variant="code">{plate}</Text>
        <Text variant="detail" tone="quiet">
          {ticketNumber(session.ticketCode)} · {session.tariffSnapshot.name} ·{" "}
          {time(session.entryAt)}
        </Text>
      </View>
      {isSent ? (
        <Pill tone="good" label={t("printing.sent")} />
      ) : (
        <>
          <RoundButton
            bare
            icon={QrCode}
            label={t("printing.showQrFor", { plate })}
            onPress={onShowQr}
          />
          <Button
            variant="link"
            label={t("printing.reprint")}
            accessibleName={t("printing.reprintFor", { plate })}
            onPress={() => reprintSlip(session, "ticket")}
            className="pr-1"
          />
        </>
      )}
    </Panel>
  );
}

interface FailedTicketsSheetProps {
  sessions: Session[];
  onClose(): void;
}

export function FailedTicketsSheet({ sessions, onClose }: FailedTicketsSheetProps) {
  const { t } = useWording();
  // Rows keep their places, or a second tap would land on another rider's Reprint.
  const [listed] = useState(sessions);
  const [shown, setShown] = useState<Session | null>(null);
  // The sheet would hide the toast that says why a reprint failed again.
  useEffect(() => {
    if (!shown) return useToast.subscribe(({ toast }) => toast && onClose());
  }, [shown, onClose]);
  if (shown) return <TicketQrDialog session={shown} onClose={onClose} />;

  return (
    <Sheet title={t("printing.failedTitle")} onClose={onClose}>
      {listed.slice(0, MOST_LISTED).map((session) => (
        <FailedTicket
          key={session.id}
          session={session}
          isSent={!sessions.some(({ id }) => id === session.id)}
          onShowQr={() => setShown(session)}
        />
      ))}
      {listed.length > MOST_LISTED && (
        <Text variant="detail" tone="quiet" className="text-center">
          {t("printing.olderFailures", { total: listed.length - MOST_LISTED })}
        </Text>
      )}
      <Button
        label={t(listed.length > 1 ? "printing.dismissAll" : "printing.dismiss")}
        onPress={clearFailedTickets}
      />
    </Sheet>
  );
}
