import { memo } from "react";
import { ScrollView } from "react-native";
import { useTariffs } from "@/hooks/tariffs";
import { useWording } from "@/hooks/wording";
import { Choices } from "../ui/Choices";
import { VEHICLE_GLYPHS } from "./vehicleIcons";

interface TypeFilterProps {
  value: string | null;
  onChange(tariffId: string | null): void;
  /** Puts a count after each name. Null stands for all types. */
  countOf?(tariffId: string | null): number;
}

/** Deactivated types are offered too, as they can still have sessions. */
export const TypeFilter = memo(function TypeFilter({ value, onChange, countOf }: TypeFilterProps) {
  const { t, number } = useWording();
  const option = (id: string | null, name: string) => ({
    value: id,
    label: countOf ? `${name} ${number(countOf(id))}` : name,
  });
  const types = useTariffs().map(({ id, name, icon }) => ({
    ...option(id, name),
    icon: VEHICLE_GLYPHS[icon],
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="grow flex-col px-4"
    >
      <Choices
        oneRow
        label={t("checkIn.type")}
        options={[option(null, t("common.all")), ...types]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
});
