import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useWording } from "@/hooks/wording";
import { typedTariffSchema, type TypedTariff } from "@/rules/inputs";
import { LIMITS } from "@/rules/limits";
import { VEHICLE_ICONS, type TariffTerms } from "@/rules/tariff";
import { Choices } from "../ui/Choices";
import { FormField } from "../ui/FormField";
import { VEHICLE_GLYPHS } from "../vehicle/vehicleIcons";
import { ExampleFees } from "./ExampleFees";
import { FormScreen, type FormOutcome } from "./FormScreen";
import { RateFields } from "./RateFields";

const resolver = standardSchemaResolver(typedTariffSchema);

const asTyped = (terms: TariffTerms): TypedTariff => ({
  name: terms.name,
  icon: terms.icon,
  flatFee: terms.flatFee,
  firstPeriodMinutes: String(terms.firstPeriodMinutes),
  firstPeriodFee: String(terms.firstPeriodFee),
  nextPeriodMinutes: String(terms.nextPeriodMinutes),
  nextPeriodFee: String(terms.nextPeriodFee),
  graceMinutes: String(terms.graceMinutes),
  dailyCap: String(terms.dailyCap ?? ""),
  lostTicketFee: String(terms.lostTicketFee),
});

interface TariffEditorProps {
  title: string;
  subtitle?: string;
  terms: TariffTerms;
  outcome: FormOutcome;
  onSave(terms: TariffTerms): void;
  children?: ReactNode;
}

export function TariffEditor({ terms, onSave, children, ...screen }: TariffEditorProps) {
  const { t } = useWording();
  const form = useForm({ resolver, defaultValues: asTyped(terms), mode: "onTouched" });
  const icons = VEHICLE_ICONS.map((icon) => ({
    value: icon,
    label: "",
    icon: VEHICLE_GLYPHS[icon],
    accessibleName: t(`settings.${icon}`),
  }));
  return (
    <FormScreen
      {...screen}
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit((edited) => onSave(edited))}
    >
      <FormField
        control={form.control}
        name="name"
        label={t("settings.tariffName")}
        autoCapitalize="words"
        maxLength={LIMITS.tariffName}
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => (
          <Choices
            captioned
            label={t("settings.icon")}
            columns={4}
            options={icons}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <RateFields form={form} />
      <ExampleFees control={form.control} />
      {children}
    </FormScreen>
  );
}
