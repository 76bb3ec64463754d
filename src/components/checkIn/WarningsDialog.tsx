import { useClock } from "@/hooks/clock";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { ticketNumber } from "@/rules/ticketCode";
import type { CheckInWarnings } from "@/services/checkIn";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { ClockBehindBanner } from "./ClockBehindBanner";

function DuplicateBanner({ other }: { other: Session }) {
  const { t, timeBeside } = useWording();
  const time = useClock((now) => timeBeside(other.entryAt, now));
  return (
    <Banner
      tone="caution"
      title={t("checkIn.duplicate", { plate: other.plate })}
      detail={t("checkIn.duplicateHint", {
        type: other.tariffSnapshot.name,
        time,
        number: ticketNumber(other.ticketCode),
      })}
    />
  );
}

interface WarningsDialogProps {
  warnings: CheckInWarnings;
  onContinue(): void;
  onCancel(): void;
}

export function WarningsDialog({ warnings, onContinue, onCancel }: WarningsDialogProps) {
  const { t } = useWording();
  const actions = (
    <>
      <Button variant="main" label={t("common.continue")} onPress={onContinue} />
      <Button label={t("common.cancel")} onPress={onCancel} />
    </>
  );
  return (
    <Dialog title={t("checkIn.warningTitle")} onClose={onCancel} actions={actions}>
      {warnings.duplicate && <DuplicateBanner other={warnings.duplicate} />}
      {warnings.clockBehind !== null && <ClockBehindBanner lastAt={warnings.clockBehind} />}
    </Dialog>
  );
}
