import ReceiptText from "lucide-react-native/icons/receipt-text";
import { View } from "react-native";
import { useCash } from "@/hooks/cash";
import { useDevices } from "@/hooks/devices";
import { usePrinting } from "@/hooks/printing";
import { useHeldQuote } from "@/hooks/quote";
import { useCollectPayment } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { useTapGuard } from "@/store/tapGuard";
import { Banner, FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Hero } from "../ui/Hero";
import { ClockStrip } from "../vehicle/ClockStrip";
import { StatePill } from "../vehicle/StatePill";
import { CashPicker } from "./CashPicker";
import { ChangeLine } from "./ChangeLine";
import { FeeLines } from "./FeeLines";
import { MoreMenu } from "./MoreMenu";
import { SessionFrame } from "./SessionFrame";
import { Stay } from "./Stay";
import { VoidButton } from "./VoidButton";

interface ParkedSessionProps {
  session: Session;
  lostTicket: boolean;
  setLostTicket(lost: boolean): void;
}

export function ParkedSession({ session, lostTicket, setLostTicket }: ParkedSessionProps) {
  const { t, money, price } = useWording();
  const { phone } = useDevices();
  const { printSlip, reprintSlip } = usePrinting();
  const payment = useCollectPayment();
  const { quote, quotedAt, changedFrom, accept } = useHeldQuote(session, lostTicket);
  const cash = useCash(quote.total);
  const feeChanged = changedFrom !== null;
  const amountReceived = cash.received ?? NaN;
  const canCollect = !feeChanged && amountReceived >= quote.total;
  useTapGuard(`${feeChanged} ${lostTicket}`);

  function collect(withReceipt: boolean) {
    payment.run(
      { sessionId: session.id, quotedAt, fee: quote.total, lostTicket, amountReceived },
      (paid) => {
        if (withReceipt) printSlip(paid, "receipt");
        phone.hapticTick();
      },
    );
  }

  function acceptNewFee() {
    payment.clearError();
    accept();
  }

  const footer = (
    <>
      {feeChanged ? (
        <Banner
          tone="caution"
          title={t("session.feeChanged", { from: price(changedFrom), to: price(quote.total) })}
        />
      ) : (
        <>
          <FailureBanner error={payment.error} />
          <ChangeLine cash={cash} />
        </>
      )}
      <View className="flex-row gap-1.5">
        <Button
          label={t(lostTicket ? "session.ticketFound" : "session.lostTicket")}
          onPress={() => setLostTicket(!lostTicket)}
          className="flex-auto px-1"
        />
        <VoidButton session={session} />
        <Button
          label={t("session.reprint")}
          accessibleName={t("session.reprintTicket")}
          onPress={() => reprintSlip(session, "ticket")}
          className="flex-auto px-1"
        />
      </View>

      {feeChanged ? (
        <Button variant="main" label={t("session.acceptFee")} onPress={acceptNewFee} />
      ) : (
        <Button
          variant="main"
          icon={ReceiptText}
          label={t("session.collect")}
          disabled={!canCollect}
          onPress={() => collect(true)}
        />
      )}
    </>
  );

  return (
    <SessionFrame session={session} action={<MoreMenu session={session} />} footer={footer}>
      <ClockStrip />
      <Hero
        caption={t("session.feeDue")}
        figure={money(quote.total)}
        pill={<StatePill state="parked" />}
      >
        <FeeLines quote={quote} />
      </Hero>
      {lostTicket && (
        <Banner
          tone="caution"
          title={t("session.checkPapers")}
          detail={session.ticketPrinted ? undefined : t("session.neverPrinted")}
        />
      )}
      <Stay session={session} end={quotedAt} />
      {(quote.total > 0 || cash.typed !== "") && <CashPicker cash={cash} />}
      <Button
        variant="link"
        label={t("session.collectOnly")}
        disabled={!canCollect}
        onPress={() => collect(false)}
        className="self-center"
      />
    </SessionFrame>
  );
}
