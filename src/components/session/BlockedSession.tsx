import { useRouter } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { View } from "react-native";
import { useClock } from "@/hooks/clock";
import { useDevices } from "@/hooks/devices";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { MoreMenu } from "./MoreMenu";
import { SessionFrame } from "./SessionFrame";
import { VoidButton } from "./VoidButton";

/** The clock is before the entry time, so there is no fee to show until one of them is put right. */
export function BlockedSession({ session }: { session: Session }) {
  const { t, dateTime } = useWording();
  const { phone } = useDevices();
  const router = useRouter();
  const now = useClock(dateTime);
  const footer = (
    <>
      <View className="flex-row">
        <VoidButton session={session} />
      </View>
      <Button
        disabled
        variant="main"
        icon={ReceiptText}
        label={t("session.collect")}
        onPress={phone.openClockSettings}
      />
    </>
  );
  return (
    <SessionFrame session={session} action={<MoreMenu session={session} />} footer={footer}>
      <Banner
        tone="danger"
        title={t("refusal.clockBeforeEntry")}
        detail={t("session.clockHint", { now, entry: dateTime(session.entryAt) })}
      />
      <Button label={t("session.openClockSettings")} onPress={phone.openClockSettings} />
      <Button
        label={t("session.correctEntry")}
        onPress={() => router.navigate(`/correct/${session.id}`)}
      />
    </SessionFrame>
  );
}
