import { useState } from "react";
import { useEraseAllData } from "@/hooks/backup";
import { useWording } from "@/hooks/wording";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Text } from "../ui/Text";
import { CODE_INPUT, TextField } from "../ui/TextField";

export function EraseDialog({ onClose }: { onClose(): void }) {
  const { t } = useWording();
  const { mutate: erase, isPending, error } = useEraseAllData();
  const [typed, setTyped] = useState("");
  const word = t("backup.eraseWord");
  return (
    <Dialog
      title={t("backup.eraseTitle")}
      onClose={() => !isPending && onClose()}
      actions={
        <>
          <Button
            variant="danger"
            label={t(isPending ? "backup.erasing" : "backup.erase")}
            disabled={isPending || typed.trim().toUpperCase() !== word}
            onPress={erase}
          />
          <Button label={t("common.cancel")} disabled={isPending} onPress={onClose} />
        </>
      }
    >
      <Text>{t("backup.eraseWarning")}</Text>
      <TextField
        {...CODE_INPUT}
        label={t("backup.eraseLabel", { word })}
        value={typed}
        onChangeText={setTyped}
      />
      <FailureBanner error={error} />
    </Dialog>
  );
}
