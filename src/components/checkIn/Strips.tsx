import Check from "lucide-react-native/icons/check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import Ticket from "lucide-react-native/icons/ticket";
import { Pressable, View } from "react-native";
import { useClock } from "@/hooks/clock";
import { useDevices } from "@/hooks/devices";
import { useLastSession, useLastWrittenAt, useOpenSession } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { ticketNumber } from "@/rules/ticketCode";
import { isBeforeStamp } from "@/rules/time";
import { classes } from "../ui/classes";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const STRIP = "min-h-12 flex-row items-center gap-2 rounded-control bg-panel px-3";

export function LastTicketStrip() {
  const { t } = useWording();
  const session = useLastSession();
  const openSession = useOpenSession();
  if (!session) {
    return (
      <View className={STRIP}>
        <Icon as={Ticket} tone="quiet" />
        <Text variant="detail" tone="quiet" className="flex-1">
          {t("checkIn.firstHint")}
        </Text>
      </View>
    );
  }

  const { plate, ticketCode, ticketPrinted } = session;
  return (
    <Pressable
      role="button"
      onPress={() => openSession(session)}
      className={classes(STRIP, "active:bg-raised")}
    >
      <Icon as={Check} tone="good" />
      <Text variant="detail" className="flex-1">
        <Text variant="detail" className="font-code">
          {plate}
        </Text>{" "}
        {t(ticketPrinted ? "checkIn.lastPrinted" : "checkIn.lastSaved", {
          number: ticketNumber(ticketCode),
        })}
      </Text>
      <Text variant="label" tone="good">
        {t("checkIn.open")}
      </Text>
    </Pressable>
  );
}

/** Shows while the phone's clock is behind the last thing that was recorded. */
export function ClockStrip() {
  const { t } = useWording();
  const { phone } = useDevices();
  const lastAt = useLastWrittenAt();
  const isBehind = useClock((now) => isBeforeStamp(now, lastAt ?? ""));
  if (!isBehind) return null;
  return (
    <Pressable
      role="button"
      onPress={phone.openClockSettings}
      className={classes(STRIP, "bg-caution-wash active:opacity-70")}
    >
      <Icon as={ClockAlert} tone="caution" />
      <Text variant="label" className="flex-1">
        {t("checkIn.clockBehind")}
      </Text>
      <Text variant="label" tone="caution">
        {t("checkIn.fixClock")}
      </Text>
    </Pressable>
  );
}
