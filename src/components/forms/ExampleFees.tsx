import { useWatch, type Control } from "react-hook-form";
import { omit, safeParse } from "valibot";
import { useWording } from "@/hooks/wording";
import { quoteMinutes } from "@/rules/fee";
import { typedTariffSchema, type TypedTariff } from "@/rules/inputs";
import type { TariffTerms } from "@/rules/tariff";
import { AmountLine } from "../ui/AmountLine";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

// The last is 25 hours, where a daily cap steps up.
const EXAMPLE_MINUTES = [30, 150, 480, 1500];
const ratesSchema = omit(typedTariffSchema, ["name"]);

export function ExampleFees({ control }: { control: Control<TypedTariff, unknown, TariffTerms> }) {
  const { t, money, duration } = useWording();
  const rates = safeParse(ratesSchema, useWatch({ control }));
  return (
    <Panel role="group" aria-label={t("settings.examples")} className="gap-1">
      <Text variant="caption" tone="quiet">
        {t("settings.examples")}
      </Text>
      {rates.success ? (
        EXAMPLE_MINUTES.map((minutes) => (
          <AmountLine
            key={minutes}
            label={duration(minutes)}
            amount={money(quoteMinutes(rates.output, minutes).total)}
          />
        ))
      ) : (
        <Text variant="detail" tone="quiet">
          {t("settings.examplesHint")}
        </Text>
      )}
    </Panel>
  );
}
