import QrCode from "lucide-react-native/icons/qr-code";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { usePrinting } from "@/hooks/printing";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { clearFailedTickets } from "@/store/printing";
import { useToast } from "@/store/toast";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { RoundButton } from "../ui/RoundButton";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TicketQrDialog } from "./TicketQrDialog";

/** A day without a printer can leave hundreds, whose riders are long gone from the gate. */
const MOST_LISTED = 50;

export function FailedTicketsSheet({
  sessions,
  onClose,
}: {
  sessions: Session[];
  onClose(): void;
}) {
  const { t, time } = useWording();
  const { reprintSlip } = usePrinting();
  const [shown, setShown] = useState<Session | null>(null);
  // The sheet would hide the toast that says why a reprint failed again.
  useEffect(() => {
    if (!shown) return useToast.subscribe(({ toast }) => toast && onClose());
  }, [shown, onClose]);
  if (shown) return <TicketQrDialog session={shown} onClose={onClose} />;

  return (
    <Sheet title={t("printing.failedTitle")} onClose={onClose}>
      {sessions.slice(0, MOST_LISTED).map((session) => (
        <Panel key={session.id} className="flex-row items-center gap-1 p-2 pl-3">
          <View className="flex-1">
            <Text variant="code">{session.plate}</Text>
            <Text variant="detail" tone="quiet">
              {session.tariffSnapshot.name} · {time(session.entryAt)}
            </Text>
          </View>
          <RoundButton
            bare
            icon={QrCode}
            label={t("printing.showQrFor", { plate: session.plate })}
            onPress={() => setShown(session)}
          />
          <Button
            variant="link"
            label={t("printing.reprint")}
            accessibleName={t("printing.reprintFor", { plate: session.plate })}
            onPress={() => reprintSlip(session, "ticket")}
          />
        </Panel>
      ))}
      {sessions.length > MOST_LISTED && (
        <Text variant="detail" tone="quiet" className="text-center">
          {t("printing.olderFailures", { total: sessions.length - MOST_LISTED })}
        </Text>
      )}
      <Button
        label={t(sessions.length > 1 ? "printing.dismissAll" : "printing.dismiss")}
        onPress={clearFailedTickets}
      />
    </Sheet>
  );
}
