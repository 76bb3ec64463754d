import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFailedTickets, usePrinting } from "@/hooks/printing";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { ticketNumber } from "@/rules/ticketCode";
import { clearFailedTickets } from "@/store/printing";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { RoundButton } from "../ui/RoundButton";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { FailedTicketsSheet } from "./FailedTicketsSheet";

const ONE_LINE = {
  variant: "detail",
  numberOfLines: 1,
  maxFontSizeMultiplier: TIGHT_TEXT_SCALE,
} as const;
const MOST_NAMED = 6;

/** A plate that does not fit wraps out of sight, because a cut one would be misread. */
function WholePlates({ sessions }: { sessions: Session[] }) {
  return (
    <View className="h-5 flex-row flex-wrap gap-2 overflow-hidden">
      {sessions.slice(0, MOST_NAMED).map(({ id, plate, ticketCode }) => (
        <Text key={id} {...ONE_LINE} className="font-code">
          {sessions.length === 1 ? `${plate} ${ticketNumber(ticketCode)}` : plate}
        </Text>
      ))}
    </View>
  );
}

function Strip({ sessions }: { sessions: Session[] }) {
  const { t } = useWording();
  const { reprintSlip } = usePrinting();
  const [listing, setListing] = useState(false);
  const only = sessions.length === 1 ? sessions[0] : undefined;
  return (
    <View
      testID="reprint-prompt"
      className="h-12 flex-row items-center rounded-control bg-caution-wash"
    >
      <Pressable
        role="button"
        onPress={() => setListing(true)}
        className="h-12 flex-1 flex-row items-center gap-2 pl-3 active:opacity-50"
      >
        <Icon as={TriangleAlert} tone="caution" />
        <View className="flex-1">
          <WholePlates sessions={sessions} />
          <Text {...ONE_LINE}>
            {only
              ? t("printing.savedNotPrinted")
              : t("printing.severalNotPrinted", { total: sessions.length })}
          </Text>
        </View>
      </Pressable>
      <Button
        variant="link"
        tone="caution"
        label={t("printing.reprint")}
        onPress={() => (only ? reprintSlip(only, "ticket") : setListing(true))}
        className="px-1"
      />
      <RoundButton
        bare
        icon={X}
        tone="quiet"
        label={t("printing.dismiss")}
        onPress={clearFailedTickets}
      />
      {listing && <FailedTicketsSheet sessions={sessions} onClose={() => setListing(false)} />}
    </View>
  );
}

/** Stays until its tickets are reprinted or dismissed. With none, `fallback` has its place. */
export function ReprintPrompt({ fallback }: { fallback: ReactNode }) {
  const sessions = useFailedTickets();
  return sessions.length > 0 ? <Strip sessions={sessions} /> : fallback;
}
