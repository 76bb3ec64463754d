import { usePrinterStatus, useSpooler } from "@/hooks/printer";
import { useWording } from "@/hooks/wording";
import type { PrinterSettings } from "@/rules/printer";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

/** What to do about a fault of the printer itself. Nothing while it has none. */
export function PrinterTrouble({ settings }: { settings?: PrinterSettings }) {
  const { t } = useWording();
  const spooler = useSpooler();
  const status = usePrinterStatus();
  if (status === "connecting")
    return <Banner tone="quiet" title={t("printing.connectingStatus")} />;
  if (status !== "unreachable" && status !== "outOfPaper" && status !== "timedOut") return null;
  return (
    <Banner tone="danger" title={t(`printing.${status}Cause`)} detail={t(`printing.${status}Fix`)}>
      <Button label={t("printing.checkAgain")} onPress={() => void spooler.check(settings)} />
    </Banner>
  );
}
