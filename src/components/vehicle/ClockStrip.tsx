import ClockAlert from "lucide-react-native/icons/clock-alert";
import { useClock } from "@/hooks/clock";
import { useDevices } from "@/hooks/devices";
import { useLastWrittenAt } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { isBeforeStamp } from "@/rules/time";
import { Strip } from "../ui/Strip";

/** Shows while the phone's clock is behind the last thing that was recorded. */
export function ClockStrip() {
  const { t } = useWording();
  const { phone } = useDevices();
  const lastAt = useLastWrittenAt();
  const isBehind = useClock((now) => isBeforeStamp(now, lastAt ?? ""));
  if (!isBehind) return null;
  return (
    <Strip
      icon={ClockAlert}
      tone="caution"
      action={{ label: t("checkIn.fixClock"), onPress: phone.openClockSettings }}
    >
      {t("checkIn.clockBehind")}
    </Strip>
  );
}
