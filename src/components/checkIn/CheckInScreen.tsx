import { useParkedCounts } from "@/hooks/sessions";
import { useSite } from "@/hooks/site";
import { useWording } from "@/hooks/wording";
import { PrinterPill } from "../printing/PrinterPill";
import { ReprintPrompt } from "../printing/ReprintPrompt";
import { Screen } from "../ui/Screen";
import { ClockStrip } from "../vehicle/ClockStrip";
import { CheckInForm } from "./CheckInForm";
import { LastTicketStrip } from "./LastTicketStrip";

function SiteLine() {
  const { t, number } = useWording();
  const countOf = useParkedCounts();
  return t("checkIn.subtitle", {
    total: number(countOf(null)),
    site: useSite()?.name ?? "",
  });
}

export function CheckInScreen() {
  const { t } = useWording();
  // Made here, so that a key press renders the form and not these.
  const strips = (
    <>
      <ClockStrip />
      <ReprintPrompt fallback={<LastTicketStrip />} />
    </>
  );
  return (
    <Screen
      inTabs
      fill
      title={t("common.tabCheckIn")}
      subtitle={<SiteLine />}
      subtitleLines={1}
      action={<PrinterPill />}
    >
      <CheckInForm strips={strips} />
    </Screen>
  );
}
