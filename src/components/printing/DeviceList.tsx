import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import { View } from "react-native";
import { useDevices } from "@/hooks/devices";
import { useWording } from "@/hooks/wording";
import type { PairedDevice } from "@/services/printing/link";
import { Icon } from "../ui/Icon";
import { MenuGroup, MenuRow } from "../ui/Menu";

interface DeviceListProps {
  devices: PairedDevice[];
  chosen?: string;
  onPick(address: string): void;
}

export function DeviceList({ devices, chosen, onPick }: DeviceListProps) {
  const { t } = useWording();
  const { bluetooth } = useDevices();
  return (
    <MenuGroup caption={t("printing.paired")}>
      <View role="radiogroup" aria-label={t("printing.paired")} className="gap-px">
        {devices.map(({ name, address }) => {
          const isChosen = address === chosen;
          const tone = isChosen ? "good" : "quiet";
          return (
            <MenuRow
              key={address}
              role="radio"
              aria-checked={isChosen}
              icon={Printer}
              tone={tone}
              title={name}
              detail={address}
              trailing={<Icon as={isChosen ? CircleCheck : Circle} tone={tone} size={24} />}
              onPress={() => onPick(address)}
            />
          );
        })}
      </View>
      <MenuRow
        icon={Plus}
        title={t("printing.pairAnother")}
        onPress={bluetooth.openBluetoothSettings}
      />
    </MenuGroup>
  );
}
