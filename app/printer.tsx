import { useLocalSearchParams, useRouter } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import { View } from "react-native";
import { DeviceList } from "@/components/printing/DeviceList";
import { PairingHelp } from "@/components/printing/PairingHelp";
import { PaperOptions } from "@/components/printing/PaperOptions";
import { PrinterTrouble } from "@/components/printing/PrinterTrouble";
import { TestVerdictDialog } from "@/components/printing/TestVerdictDialog";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useGoBack } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { usePrinterStatus, useSavePrinter } from "@/hooks/printer";
import { usePrinterDraft, useTestPrint } from "@/hooks/printerDraft";
import { usePairing } from "@/hooks/printerPairing";
import { useWording } from "@/hooks/wording";
import type { PrinterSettings } from "@/rules/printer";

export default function PrinterSetupScreen() {
  const { t } = useWording();
  const router = useRouter();
  const goBack = useGoBack();
  const isFirstRun = useLocalSearchParams().firstRun === "1";
  const leave = isFirstRun ? () => router.replace("/") : goBack;

  const pairing = usePairing();
  const devices = pairing.devices ?? [];
  const { draft, pick, edit } = usePrinterDraft(devices);
  const isPrinting = usePrinterStatus() === "printing";
  const test = useTestPrint();
  const save = useSavePrinter();

  function storeVerdict(settings: PrinterSettings) {
    test.finish();
    edit(settings);
    save.run(settings);
  }

  return (
    <Screen
      title={t("printing.setupTitle")}
      subtitle={t("printing.setupSubtitle")}
      onBack={isFirstRun ? undefined : goBack}
      action={isFirstRun && <Button variant="pill" label={t("common.skip")} onPress={leave} />}
      footer={
        draft && (
          <>
            <FailureBanner error={save.error} />
            <View className="flex-row gap-2">
              <Button
                icon={Printer}
                label={t(isPrinting ? "printing.printingStatus" : "printing.testPrint")}
                disabled={isPrinting}
                onPress={() => test.print(draft)}
                className="flex-1 rounded-card"
              />
              <Button
                variant="main"
                label={t("common.save")}
                onPress={() => save.run(draft, leave)}
                className="flex-1"
              />
            </View>
          </>
        )
      }
    >
      {pairing.devices?.length === 0 && <PairingHelp pairing={pairing} />}
      {devices.length > 0 && (
        <>
          <PrinterTrouble settings={draft} />
          <DeviceList devices={devices} chosen={draft?.address} onPick={pick} />
        </>
      )}
      {draft && <PaperOptions settings={draft} onChange={edit} />}
      {test.tested && (
        <TestVerdictDialog tested={test.tested} onAnswer={storeVerdict} onClose={test.finish} />
      )}
    </Screen>
  );
}
