import { useState } from "react";
import { useClock } from "@/hooks/clock";
import { useUndoPayment } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { canUndoPayment, type PaidSession } from "@/rules/session";
import { Button } from "../ui/Button";
import { ReasonDialog } from "./ReasonDialog";

export function UndoPaymentButton({ session }: { session: PaidSession }) {
  const { t, price } = useWording();
  const allowed = useClock((now) => canUndoPayment(session, now));
  const [asking, setAsking] = useState(false);
  const { run, error } = useUndoPayment();
  return (
    <>
      {allowed && (
        <Button label={t("session.undo")} onPress={() => setAsking(true)} className="flex-1 px-1" />
      )}
      {asking && (
        <ReasonDialog
          title={t("session.undoTitle")}
          consequence={t("session.undoHint", { plate: session.plate, fee: price(session.fee) })}
          commonReasons={[t("session.wrongVehicle"), t("session.didNotLeave")]}
          confirmLabel={t("session.undo")}
          error={error}
          onConfirm={(reason) => run({ sessionId: session.id, reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
