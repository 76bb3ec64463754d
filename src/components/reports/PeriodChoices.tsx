import CalendarDays from "lucide-react-native/icons/calendar-days";
import { View } from "react-native";
import { useDevices } from "@/hooks/devices";
import type { Period } from "@/hooks/reportsFilter";
import { useWording } from "@/hooks/wording";
import {
  firstDay,
  lastDay,
  RANGE_PRESETS,
  withFirstDay,
  withLastDay,
  type RangePreset,
  type ReportRange,
} from "@/rules/reportRange";
import { Button } from "../ui/Button";
import { Choices, type Choice } from "../ui/Choices";
import { Text } from "../ui/Text";

function DayField({
  label,
  day,
  onChange,
}: {
  label: string;
  day: Date;
  onChange(day: Date): void;
}) {
  const { date } = useWording();
  const { pickDate } = useDevices();
  async function pick() {
    const picked = await pickDate({ mode: "date", value: day });
    if (picked) onChange(picked);
  }
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label">{label}</Text>
      <Button
        icon={CalendarDays}
        label={date(day)}
        accessibleName={`${label} ${date(day)}`}
        onPress={pick}
      />
    </View>
  );
}

interface PeriodChoicesProps {
  period: Period;
  /** The days that the period covers now. */
  range: ReportRange;
  onChange(period: Period): void;
}

export function PeriodChoices({ period, range, onChange }: PeriodChoicesProps) {
  const { t } = useWording();
  const chosen: RangePreset | "custom" = typeof period === "string" ? period : "custom";
  const options: Choice<typeof chosen>[] = [
    ...RANGE_PRESETS.map((value) => ({ value, label: t(`reports.${value}`) })),
    // A fourth word would not fit the row on a small phone.
    { value: "custom", label: "", icon: CalendarDays, accessibleName: t("reports.custom") },
  ];
  return (
    <View className="gap-2">
      <Choices
        label={t("reports.period")}
        options={options}
        value={chosen}
        onChange={(choice) => onChange(choice === "custom" ? range : choice)}
      />
      {chosen === "custom" && (
        <View className="flex-row gap-1.5">
          <DayField
            label={t("reports.from")}
            day={firstDay(range)}
            onChange={(day) => onChange(withFirstDay(range, day))}
          />
          <DayField
            label={t("reports.to")}
            day={lastDay(range)}
            onChange={(day) => onChange(withLastDay(range, day))}
          />
        </View>
      )}
    </View>
  );
}
