import { useState } from "react";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { LIMITS } from "@/rules/limits";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { TextField } from "../ui/TextField";

const COMMON_NOTES = ["oneHelmet", "twoHelmets", "black", "white", "red", "blue"] as const;

export function NoteDialog({ note, onDone }: { note: string; onDone(note: string): void }) {
  const { t } = useWording();
  const [draft, setDraft] = useState(note);
  const finish = () => onDone(draft.trim());
  const withAdded = (phrase: string) => (draft.trim() ? `${draft.trim()}, ${phrase}` : phrase);
  return (
    <Dialog
      title={t("checkIn.noteTitle")}
      onClose={finish}
      actions={<Button variant="main" label={t("common.done")} onPress={finish} />}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {COMMON_NOTES.map((key) => t(`checkIn.${key}`)).map((phrase) => (
          <Button
            key={phrase}
            label={phrase}
            disabled={withAdded(phrase).length > LIMITS.note}
            onPress={() => setDraft(withAdded(phrase))}
            className="grow basis-1/4 px-1"
          />
        ))}
      </View>
      <TextField
        label={t("checkIn.note")}
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={finish}
        maxLength={LIMITS.note}
      />
    </Dialog>
  );
}
