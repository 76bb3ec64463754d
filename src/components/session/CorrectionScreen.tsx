import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { Controller, useForm } from "react-hook-form";
import { date, object } from "valibot";
import { usePrinting } from "@/hooks/printing";
import { useCorrectSession } from "@/hooks/sessions";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { vehicleSchema } from "@/rules/inputs";
import { LIMITS } from "@/rules/limits";
import type { Session } from "@/rules/session";
import { showToast } from "@/store/toast";
import { FormScreen } from "../forms/FormScreen";
import { FormField } from "../ui/FormField";
import { CODE_INPUT } from "../ui/TextField";
import { TypeChips } from "../vehicle/TypeChips";
import { EntryTimeField } from "./EntryTimeField";

const resolver = standardSchemaResolver(
  object({ ...vehicleSchema.entries, entryAt: date() }),
  undefined,
  {
    raw: true,
  },
);

export function CorrectionScreen({ session }: { session: Session }) {
  const { t } = useWording();
  const tariffs = useTariffs().filter(({ id, active }) => active || id === session.tariffId);
  const { reprintSlip } = usePrinting();
  const correction = useCorrectSession();
  const { plate, tariffId, note, entryAt } = session;
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { plate, tariffId, note: note ?? "", entryAt: new Date(entryAt) },
  });

  function offerReprint(corrected: Session) {
    if (corrected.plate === plate && corrected.tariffId === tariffId) return;
    const reprint = {
      label: t("printing.reprint"),
      onPress: () => reprintSlip(corrected, "ticket"),
    };
    showToast({ tone: "caution", title: t("session.paperOutdated"), actions: [reprint] });
  }

  return (
    <FormScreen
      title={t("session.correct")}
      subtitle={t("session.codeStays", { code: session.ticketCode })}
      isDirty={formState.isDirty}
      outcome={correction}
      onSave={handleSubmit((values) =>
        correction.run({ ...values, sessionId: session.id }, offerReprint),
      )}
    >
      <FormField {...CODE_INPUT} control={control} name="plate" label={t("checkIn.plate")} />
      <Controller
        control={control}
        name="tariffId"
        render={({ field }) => (
          <TypeChips captioned tariffs={tariffs} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField control={control} name="note" label={t("checkIn.note")} maxLength={LIMITS.note} />
      <Controller
        control={control}
        name="entryAt"
        render={({ field }) => <EntryTimeField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
