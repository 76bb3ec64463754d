import { useWording } from "@/hooks/wording";
import { describeRates } from "@/i18n/feeText";
import type { TariffTerms } from "@/rules/tariff";
import { MenuRow } from "../ui/Menu";
import { Pill } from "../ui/Pill";
import { VEHICLE_GLYPHS } from "./vehicleIcons";

interface TariffRowProps {
  terms: TariffTerms;
  inactive?: boolean;
  onPress(): void;
}

export function TariffRow({ terms, inactive, onPress }: TariffRowProps) {
  const words = useWording();
  return (
    <MenuRow
      icon={VEHICLE_GLYPHS[terms.icon]}
      title={terms.name}
      pill={inactive && <Pill label={words.t("settings.inactive")} tone="quiet" />}
      detail={describeRates(terms, words)}
      onPress={onPress}
    />
  );
}
