import { useWording } from "@/hooks/wording";
import type { Tariff } from "@/rules/tariff";
import { Choices } from "../ui/Choices";
import { VEHICLE_GLYPHS } from "./vehicleIcons";

const MOST_COLUMNS = 4;
const ONE_LINE_NAME = 11;

interface TypeChipsProps {
  tariffs: Tariff[];
  value: string;
  onChange(tariffId: string): void;
  captioned?: boolean;
  anyFinger?: boolean;
}

export function TypeChips({ tariffs, ...choice }: TypeChipsProps) {
  const { t } = useWording();
  const rows = Math.ceil(tariffs.length / MOST_COLUMNS);
  const dense = tariffs.length > 2;
  const roomForIcons = !dense || tariffs.every(({ name }) => name.length <= ONE_LINE_NAME);
  return (
    <Choices
      {...choice}
      label={t("checkIn.type")}
      columns={Math.ceil(tariffs.length / rows)}
      dense={dense}
      options={tariffs.map(({ id, name, icon }) => ({
        value: id,
        label: name,
        icon: roomForIcons ? VEHICLE_GLYPHS[icon] : undefined,
      }))}
    />
  );
}
