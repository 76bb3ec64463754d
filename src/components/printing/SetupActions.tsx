import Printer from "lucide-react-native/icons/printer";
import { View } from "react-native";
import { usePrinterStatus } from "@/hooks/printer";
import { useWording } from "@/hooks/wording";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";

interface SetupActionsProps {
  error: unknown;
  onTest(): void;
  onSave(): void;
}

export function SetupActions({ error, onTest, onSave }: SetupActionsProps) {
  const { t } = useWording();
  const isPrinting = usePrinterStatus() === "printing";
  return (
    <>
      <FailureBanner error={error} />
      <View className="flex-row gap-2">
        <Button
          icon={Printer}
          label={t(isPrinting ? "printing.printingStatus" : "printing.testPrint")}
          disabled={isPrinting}
          onPress={onTest}
          className="flex-1 rounded-card"
        />
        <Button variant="main" label={t("common.save")} onPress={onSave} className="flex-1" />
      </View>
    </>
  );
}
