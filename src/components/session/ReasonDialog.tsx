import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, useWatch } from "react-hook-form";
import { object } from "valibot";
import { useWording } from "@/hooks/wording";
import { reasonSchema } from "@/rules/inputs";
import { LIMITS } from "@/rules/limits";
import { Choices } from "../ui/Choices";
import { ConfirmDialog, type ConfirmDialogProps } from "../ui/ConfirmDialog";
import { FormField } from "../ui/FormField";

const resolver = standardSchemaResolver(object({ reason: reasonSchema }));

interface ReasonDialogProps extends Omit<ConfirmDialogProps, "onConfirm"> {
  commonReasons: string[];
  onConfirm(reason: string): void;
}

export function ReasonDialog({ commonReasons, onConfirm, ...dialog }: ReasonDialogProps) {
  const { t } = useWording();
  const { control, handleSubmit, setValue } = useForm({ resolver, defaultValues: { reason: "" } });
  const reason = useWatch({ control, name: "reason" });
  return (
    // Not "Cancel": in Indonesian that is also the word for voiding.
    <ConfirmDialog
      {...dialog}
      cancelLabel={t("session.keepAsIs")}
      onConfirm={handleSubmit((values) => onConfirm(values.reason))}
    >
      <Choices
        label={t("session.commonReasons")}
        columns={2}
        options={commonReasons.map((label) => ({ label, value: label }))}
        value={reason}
        onChange={(chosen) => setValue("reason", chosen, { shouldValidate: true })}
      />
      <FormField
        control={control}
        name="reason"
        label={t("session.reason")}
        maxLength={LIMITS.reason}
      />
    </ConfirmDialog>
  );
}
