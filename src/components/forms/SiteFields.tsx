import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { Controller, useForm, type Control } from "react-hook-form";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { siteProfileSchema } from "@/rules/inputs";
import { LIMITS } from "@/rules/limits";
import { CURRENCY_CODES } from "@/rules/money";
import type { SiteProfile } from "@/rules/site";
import { Choices } from "../ui/Choices";
import { FormField } from "../ui/FormField";
import { Text } from "../ui/Text";

const resolver = standardSchemaResolver(siteProfileSchema);
const CURRENCY_CHOICES = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

export const useSiteForm = ({ name, footerText, currency, ticketPrefix }: SiteProfile) =>
  useForm<SiteProfile>({ resolver, defaultValues: { name, footerText, currency, ticketPrefix } });

export function SiteFields({
  control,
  currencyLocked,
}: {
  control: Control<SiteProfile>;
  currencyLocked?: boolean;
}) {
  const { t } = useWording();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("settings.siteName")}
        hint={t("settings.siteNameHint")}
        autoCapitalize="words"
        maxLength={LIMITS.siteName}
      />
      <FormField
        control={control}
        name="footerText"
        label={t("settings.footer")}
        multiline
        maxLength={LIMITS.footer}
      />
      <View className="gap-1.5">
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <Choices
              captioned
              label={t("settings.currency")}
              columns={4}
              options={CURRENCY_CHOICES}
              disabled={currencyLocked}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text variant="detail" tone="quiet">
          {t("refusal.currencyLocked")}
        </Text>
      </View>
    </>
  );
}
