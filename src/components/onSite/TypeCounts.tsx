import { ScrollView } from "react-native";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { Choices } from "../ui/Choices";
import { VEHICLE_GLYPHS } from "../vehicle/vehicleIcons";

interface TypeCountsProps {
  total: number;
  byTariff: { tariffId: string; parked: number }[];
  value: string | null;
  onChange(tariffId: string | null): void;
}

/** How many of each type are parked. Each count also filters the list. */
export function TypeCounts({ total, byTariff, value, onChange }: TypeCountsProps) {
  const { t, number } = useWording();
  const types = useTariffs().flatMap(({ id, name, icon, active }) => {
    const parked = byTariff.find(({ tariffId }) => tariffId === id)?.parked ?? 0;
    const shown = active || parked > 0 || id === value;
    return shown
      ? [{ value: id, label: `${name} ${number(parked)}`, icon: VEHICLE_GLYPHS[icon] }]
      : [];
  });
  const all = { value: null, label: `${t("common.all")} ${number(total)}` };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow flex-col px-4 py-2"
    >
      <Choices
        label={t("checkIn.type")}
        options={[all, ...types]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}
