import { useWindowDimensions, View } from "react-native";
import QrCode from "react-native-qrcode-svg";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { qrPayload } from "@/rules/ticketCode";
import { usePalette } from "@/theme/usePalette";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Text } from "../ui/Text";

const LARGEST_QR = 260;

export function TicketQrDialog({ session, onClose }: { session: Session; onClose(): void }) {
  const { t, dateTime } = useWording();
  const { paper, night } = usePalette();
  const { width, height } = useWindowDimensions();
  return (
    <Dialog
      title={t("printing.qrTitle")}
      onClose={onClose}
      actions={<Button variant="main" label={t("common.done")} onPress={onClose} />}
    >
      <View
        accessible
        role="img"
        aria-label={t("printing.qrImage")}
        className="self-center rounded-card bg-paper p-7"
      >
        <QrCode
          value={qrPayload(session)}
          ecl="Q"
          size={Math.min(LARGEST_QR, width * 0.6, height / 3)}
          color={night}
          backgroundColor={paper}
        />
      </View>
      <View className="items-center">
        <Text variant="headline" className="font-code">
          {session.plate}
        </Text>
        <Text variant="detail" className="text-center">
          {session.ticketCode} · {dateTime(session.entryAt)}
        </Text>
      </View>
      <Text variant="detail" tone="quiet" className="text-center">
        {t("printing.qrHint")}
      </Text>
    </Dialog>
  );
}
