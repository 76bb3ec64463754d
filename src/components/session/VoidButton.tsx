import { useState } from "react";
import { useVoidSession } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { Button } from "../ui/Button";
import { ReasonDialog } from "./ReasonDialog";

const REASONS = ["wrongPlate", "enteredTwice", "didNotPark", "leftUnpaid"] as const;

export function VoidButton({ session }: { session: Session }) {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  const { run, error } = useVoidSession();
  return (
    <>
      <Button
        label={t("session.void")}
        onPress={() => setAsking(true)}
        className="flex-auto px-1"
      />
      {asking && (
        <ReasonDialog
          title={t("session.voidTitle", { plate: session.plate })}
          consequence={t("session.voidHint")}
          commonReasons={REASONS.map((reason) => t(`session.${reason}`))}
          confirmLabel={t("session.voidConfirm")}
          error={error}
          onConfirm={(reason) => run({ sessionId: session.id, reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
