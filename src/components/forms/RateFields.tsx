import { useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { is } from "valibot";
import { useWording } from "@/hooks/wording";
import { typedTariffSchema, type TypedTariff } from "@/rules/inputs";
import { currencySymbol } from "@/rules/money";
import type { Rates, TariffTerms } from "@/rules/tariff";
import { Choices } from "../ui/Choices";
import { FormField } from "../ui/FormField";

const BY_TIME_ONLY = [
  "firstPeriodMinutes",
  "nextPeriodMinutes",
  "nextPeriodFee",
  "dailyCap",
] as const;

export function RateFields({ form }: { form: UseFormReturn<TypedTariff, unknown, TariffTerms> }) {
  const { t, currency } = useWording();
  const flatFee = useWatch({ control: form.control, name: "flatFee" });

  function chooseFlat(flat: boolean) {
    form.setValue("flatFee", flat, { shouldDirty: true });
    // A mistake left in a hidden field would block Save with no message in sight.
    for (const name of BY_TIME_ONLY) {
      if (!is(typedTariffSchema.entries[name], form.getValues(name))) form.resetField(name);
    }
  }

  const field = (
    name: Exclude<keyof Rates, "flatFee">,
    props: { label?: string; hint?: string; className?: string },
  ) => (
    <FormField
      key={name}
      control={form.control}
      name={name}
      label={t(`settings.${name}`)}
      unit={name.endsWith("Minutes") ? t("settings.minutesUnit") : currencySymbol(currency)}
      inputMode="numeric"
      {...props}
    />
  );

  return (
    <>
      <Choices
        captioned
        label={t("settings.charging")}
        columns={2}
        options={[
          { value: false, label: t("settings.byTime") },
          { value: true, label: t("fee.flat") },
        ]}
        value={flatFee}
        onChange={chooseFlat}
      />
      {flatFee ? (
        field("firstPeriodFee", { label: t("settings.flatAmount") })
      ) : (
        <>
          {(["first", "next"] as const).map((period) => (
            <View key={period} className="flex-row gap-2">
              {field(`${period}PeriodMinutes`, { className: "flex-1" })}
              {field(`${period}PeriodFee`, { className: "flex-1" })}
            </View>
          ))}
          {field("dailyCap", { hint: t("settings.dailyCapHint") })}
        </>
      )}
      {field("graceMinutes", { hint: t("settings.graceHint") })}
      {field("lostTicketFee", { hint: t("settings.lostTicketHint") })}
    </>
  );
}
