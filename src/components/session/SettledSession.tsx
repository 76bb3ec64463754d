import { View } from "react-native";
import { useClock } from "@/hooks/clock";
import { usePrinterStatus } from "@/hooks/printer";
import { usePrinting } from "@/hooks/printing";
import { useWording } from "@/hooks/wording";
import { changeDue, settledQuote, type PaidSession } from "@/rules/session";
import { AmountLine } from "../ui/AmountLine";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Hero } from "../ui/Hero";
import { Panel } from "../ui/Panel";
import { StatePill } from "../vehicle/StatePill";
import { FeeLines } from "./FeeLines";
import { NextVehicleButton } from "./NextVehicleButton";
import { SessionFrame } from "./SessionFrame";
import { Stay } from "./Stay";
import { UndoPaymentButton } from "./UndoPaymentButton";

/** Just paid, the change is the figure. Opened later, no amount is large enough to charge again. */
export function SettledSession({ session, justPaid }: { session: PaidSession; justPaid: boolean }) {
  const { t, money, timeBeside } = useWording();
  const { reprintSlip } = usePrinting();
  const time = useClock((now) => timeBeside(session.exitAt, now));
  const isPrinting = usePrinterStatus() === "printing";
  const change = money(changeDue(session));
  const footer = (
    <>
      <View className="flex-row gap-1.5">
        <UndoPaymentButton session={session} />
        <Button
          label={t("session.reprintReceipt")}
          onPress={() => reprintSlip(session, "receipt")}
          className="flex-1 px-1"
        />
      </View>
      <NextVehicleButton />
    </>
  );
  return (
    <SessionFrame session={session} action={<StatePill state="paid" />} footer={footer}>
      {justPaid ? (
        <Hero caption={t("session.change")} figure={change} tone="good" />
      ) : (
        <Banner
          large
          tone="caution"
          title={t("session.alreadyExited", { time })}
          detail={t("session.nothingDue")}
        />
      )}
      <Panel role="group" aria-label={t("session.payment")} className="py-3">
        <FeeLines quote={settledQuote(session)} />
        <View className="my-2 h-px bg-edge" />
        <AmountLine label={t("session.total")} amount={money(session.fee)} />
        <AmountLine label={t("session.cash")} amount={money(session.amountReceived)} />
        {!justPaid && <AmountLine label={t("session.change")} amount={change} />}
      </Panel>
      <Stay session={session} end={new Date(session.exitAt)} />
      {!session.receiptPrinted && !isPrinting && (
        <Banner tone="quiet" title={t("session.noReceipt")} />
      )}
    </SessionFrame>
  );
}
