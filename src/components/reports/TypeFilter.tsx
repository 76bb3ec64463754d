import { ScrollView } from "react-native";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { Choices } from "../ui/Choices";
import { VEHICLE_GLYPHS } from "../vehicle/vehicleIcons";

interface TypeFilterProps {
  value: string | null;
  onChange(tariffId: string | null): void;
}

/** Deactivated types are offered too, as past days still have their sessions. */
export function TypeFilter({ value, onChange }: TypeFilterProps) {
  const { t } = useWording();
  const types = useTariffs().map(({ id, name, icon }) => ({
    value: id,
    label: name,
    icon: VEHICLE_GLYPHS[icon],
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="grow flex-col px-4"
    >
      <Choices
        label={t("reports.type")}
        options={[{ value: null, label: t("common.all") }, ...types]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}
