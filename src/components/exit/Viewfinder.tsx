import { useIsFocused } from "expo-router";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { useState } from "react";
import { View } from "react-native";
import { useDevices } from "@/hooks/devices";
import { useTicketScanner } from "@/hooks/scanner";
import { useWording } from "@/hooks/wording";
import { Banner } from "../ui/Banner";
import { RoundButton } from "../ui/RoundButton";

export function Viewfinder({ onFailure }: { onFailure(): void }) {
  const { t } = useWording();
  const { Scanner } = useDevices().camera;
  const { onScan, refusal } = useTicketScanner();
  const inFront = useIsFocused();
  const [torch, setTorch] = useState(false);
  return (
    <View
      role="group"
      aria-label={t("exit.camera")}
      className="mx-4 flex-1 overflow-hidden rounded-hero border border-edge bg-night"
    >
      {inFront && <Scanner torch={torch} onScan={onScan} onFailure={onFailure} />}
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="aspect-square h-3/5 max-h-60 rounded-hero border-[3px] border-accent" />
      </View>
      {refusal && (
        <View className="absolute inset-x-2 top-2">
          <Banner tone="danger" title={t(`exit.${refusal}`)} detail={t(`exit.${refusal}Hint`)} />
        </View>
      )}
      <View className="absolute bottom-3 right-3">
        <RoundButton
          icon={torch ? FlashlightOff : Flashlight}
          label={t(torch ? "exit.torchOff" : "exit.torchOn")}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}
