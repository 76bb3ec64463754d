import Bluetooth from "lucide-react-native/icons/bluetooth";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import Printer from "lucide-react-native/icons/printer";
import { useDevices } from "@/hooks/devices";
import type { Pairing } from "@/hooks/printerPairing";
import { useWording } from "@/hooks/wording";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

/** Explains the next step towards a list of printers: permission, then Bluetooth, then pairing. */
export function PairingHelp({ pairing }: { pairing: Pairing }) {
  const { t } = useWording();
  const { phone } = useDevices();
  switch (pairing.problem) {
    case "noPermission":
      return (
        <>
          {pairing.refusal && (
            <Banner
              tone="danger"
              title={t("printing.noPermissionCause")}
              detail={t("printing.refusedHint")}
            >
              <Button label={t("common.openSettings")} onPress={phone.openAppSettings} />
            </Banner>
          )}
          <Notice
            icon={Bluetooth}
            title={t("printing.permissionTitle")}
            hint={t("printing.permissionHint")}
          />
        </>
      );
    case "bluetoothOff":
      return (
        <Notice
          icon={BluetoothOff}
          tone="caution"
          title={t("printing.bluetoothOffCause")}
          hint={t("printing.bluetoothHint")}
        />
      );
    default:
      return (
        <Notice
          icon={Printer}
          title={t("printing.nonePairedTitle")}
          hint={t("printing.nonePairedHint")}
        />
      );
  }
}

export function PairingActions({ pairing }: { pairing: Pairing }) {
  const { t } = useWording();
  const { bluetooth } = useDevices();
  switch (pairing.problem) {
    case "noPermission":
      return pairing.refusal === "blocked" ? (
        <Button label={t("printing.checkAgain")} onPress={pairing.askPermission} />
      ) : (
        <Button variant="main" label={t("printing.allow")} onPress={pairing.askPermission} />
      );
    case "bluetoothOff":
      return <Button variant="main" label={t("printing.turnOn")} onPress={pairing.turnOn} />;
    default:
      return (
        <>
          <Button label={t("printing.checkAgain")} onPress={pairing.checkAgain} />
          <Button
            variant="main"
            label={t("printing.bluetoothSettings")}
            onPress={bluetooth.openBluetoothSettings}
          />
        </>
      );
  }
}
