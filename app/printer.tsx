import { useLocalSearchParams, useRouter } from "expo-router";
import { DeviceList } from "@/components/printing/DeviceList";
import { PairingActions, PairingHelp } from "@/components/printing/PairingHelp";
import { PaperOptions } from "@/components/printing/PaperOptions";
import { PrinterTrouble } from "@/components/printing/PrinterTrouble";
import { SetupActions } from "@/components/printing/SetupActions";
import { TestVerdictDialog } from "@/components/printing/TestVerdictDialog";
import { Button } from "@/components/ui/Button";
import { useGoBack } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useSavePrinter } from "@/hooks/printer";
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
  const needsPairing = pairing.devices?.length === 0;
  const { draft, pick, edit } = usePrinterDraft(devices);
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
      subtitle={t(isFirstRun ? "printing.setupStep" : "printing.setupSubtitle")}
      onBack={isFirstRun ? undefined : goBack}
      action={isFirstRun && <Button variant="pill" label={t("common.skip")} onPress={leave} />}
      footer={
        needsPairing ? (
          <PairingActions pairing={pairing} />
        ) : (
          draft && (
            <SetupActions
              error={save.error}
              onTest={() => test.print(draft)}
              onSave={() => save.run(draft, leave)}
            />
          )
        )
      }
    >
      {needsPairing && <PairingHelp pairing={pairing} />}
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
