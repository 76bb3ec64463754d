import { useDevices } from "@/hooks/devices";
import { useWording } from "@/hooks/wording";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function ClockBehindBanner({ lastAt }: { lastAt: string }) {
  const { t, dateTime } = useWording();
  const { phone } = useDevices();
  return (
    <Banner
      tone="caution"
      title={t("checkIn.clockBehind")}
      detail={t("checkIn.clockBehindHint", { time: dateTime(lastAt) })}
    >
      <Button label={t("session.openClockSettings")} onPress={phone.openClockSettings} />
    </Banner>
  );
}
