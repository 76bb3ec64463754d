import { useState } from "react";
import { useWording } from "@/hooks/wording";
import type { PaperWidth, PrinterSettings } from "@/rules/printer";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Choices, type Choice } from "../ui/Choices";
import { Dialog } from "../ui/Dialog";

const QR_ANSWERS = ["qrBoth", "qrOnlyA", "qrOnlyB", "qrNeither"] as const;

interface TestVerdictDialogProps {
  tested: PrinterSettings;
  /** Gets the settings that the answers call for. */
  onAnswer(settings: PrinterSettings): void;
  onClose(): void;
}

export function TestVerdictDialog({ tested, onAnswer, onClose }: TestVerdictDialogProps) {
  const { t } = useWording();
  const [paperWidth, setPaperWidth] = useState(tested.paperWidth);
  const [qrAnswer, setQrAnswer] = useState<(typeof QR_ANSWERS)[number]>("qrBoth");
  const qrMode = qrAnswer === "qrOnlyB" ? "image" : "command";
  const otherWidth: Choice<PaperWidth> =
    tested.paperWidth === 58
      ? { value: 80, label: t("printing.rulerShort") }
      : { value: 58, label: t("printing.rulerWraps") };

  return (
    <Dialog
      title={t("printing.testTitle")}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="main"
            label={t("common.done")}
            onPress={() => onAnswer({ ...tested, paperWidth, qrMode })}
          />
          <Button label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Choices
        captioned
        columns={2}
        label={t("printing.rulerQuestion")}
        options={[{ value: tested.paperWidth, label: t("printing.rulerFits") }, otherWidth]}
        value={paperWidth}
        onChange={setPaperWidth}
      />
      <Choices
        captioned
        columns={2}
        label={t("printing.qrQuestion")}
        options={QR_ANSWERS.map((value) => ({ value, label: t(`printing.${value}`) }))}
        value={qrAnswer}
        onChange={setQrAnswer}
      />
      {qrAnswer === "qrNeither" && (
        <Banner
          tone="caution"
          title={t("printing.neitherTitle")}
          detail={t("printing.neitherHint")}
        />
      )}
    </Dialog>
  );
}
