import { useFocusEffect } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useCheckInForm } from "@/hooks/checkInForm";
import { useWording } from "@/hooks/wording";
import { Keypad } from "../keypad/Keypad";
import { AnyFinger } from "../ui/AnyFinger";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { TypeChips } from "../vehicle/TypeChips";
import { NoteDialog } from "./NoteDialog";
import { PlateField } from "./PlateField";
import { WarningsDialog } from "./WarningsDialog";

export function CheckInForm({ strips }: { strips: ReactNode }) {
  const { t } = useWording();
  const form = useCheckInForm();
  const [editingNote, setEditingNote] = useState(false);
  useFocusEffect(form.plate.focus);

  function keepNote(note: string) {
    form.setNote(note);
    setEditingNote(false);
  }

  return (
    <>
      {/* Only this part gives way when room is short. */}
      <ScrollView
        keyboardShouldPersistTaps="always"
        className="grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {form.error ? <FailureBanner error={form.error} /> : strips}
        <TypeChips
          anyFinger
          tariffs={form.tariffs}
          value={form.tariffId}
          onChange={form.chooseTariff}
        />
      </ScrollView>
      <PlateField
        plate={form.plate}
        problem={form.problem}
        note={form.note}
        onSubmit={form.save}
        onEditNote={() => setEditingNote(true)}
      />
      <Keypad text={form.plate} className="h-40 max-h-80 grow-[2]" />
      <AnyFinger onTap={form.save}>
        <View collapsable={false} className="mx-4 mb-2 mt-1">
          <Button variant="main" icon={Printer} label={t("checkIn.save")} onPress={form.save} />
        </View>
      </AnyFinger>
      {editingNote && <NoteDialog note={form.note} onDone={keepNote} />}
      {form.warnings && (
        <WarningsDialog warnings={form.warnings} onContinue={form.confirm} onCancel={form.cancel} />
      )}
    </>
  );
}
