import { useFocusEffect } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import { memo, useCallback } from "react";
import { useFixPrinter, usePrinterStatus, useSpooler } from "@/hooks/printer";
import { useWording } from "@/hooks/wording";
import type { PrinterStatus } from "@/services/printing/spooler";
import { Button } from "../ui/Button";
import type { TextTone } from "../ui/Text";

const CALM_TONES: Partial<Record<PrinterStatus, TextTone>> = {
  connecting: "quiet",
  ready: "good",
  printing: "good",
};

export const PrinterPill = memo(function PrinterPill() {
  const { t } = useWording();
  const spooler = useSpooler();
  const status = usePrinterStatus();
  const fix = useFixPrinter();
  useFocusEffect(useCallback(() => void spooler.check(), [spooler]));

  const label = t(`printing.${status}Status`);
  return (
    <Button
      variant="pill"
      icon={Printer}
      tone={CALM_TONES[status] ?? "danger"}
      label={label}
      accessibleName={t("printing.status", { status: label })}
      onPress={() => fix(status)}
    />
  );
});
