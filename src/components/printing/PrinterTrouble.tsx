import { usePrinterStatus } from "@/hooks/printer";
import { useWording } from "@/hooks/wording";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

/** What to do about a fault of the printer itself. Nothing while it has none. */
export function PrinterTrouble({ onCheck }: { onCheck(): void }) {
  const { t } = useWording();
  const status = usePrinterStatus();
  if (status === "connecting")
    return <Banner tone="quiet" title={t("printing.connectingStatus")} />;
  if (status !== "unreachable" && status !== "outOfPaper" && status !== "timedOut") return null;
  return (
    <Banner tone="danger" title={t(`printing.${status}Cause`)} detail={t(`printing.${status}Fix`)}>
      <Button label={t("printing.checkAgain")} onPress={onCheck} />
    </Banner>
  );
}
