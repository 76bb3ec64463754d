import { isSameMinute } from "date-fns/isSameMinute";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { useDevices, type DateRequest } from "@/hooks/devices";
import { useWording } from "@/hooks/wording";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function EntryTimeField({ value, onChange }: { value: Date; onChange(value: Date): void }) {
  const { t, date, time } = useWording();
  const { pickDate } = useDevices();

  async function pick(mode: DateRequest["mode"]) {
    const picked = await pickDate({ mode, value });
    // The picker drops the seconds, so OK alone would move the entry back.
    if (picked && !isSameMinute(picked, value)) onChange(picked);
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{t("session.entryTime")}</Text>
      <View className="flex-row gap-1.5">
        <Button
          icon={Calendar}
          label={date(value)}
          accessibleName={`${t("session.entryDate")} ${date(value)}`}
          onPress={() => pick("date")}
          className="flex-1"
        />
        <Button
          icon={Clock}
          label={time(value)}
          accessibleName={`${t("session.entryTime")} ${time(value)}`}
          onPress={() => pick("time")}
          className="flex-1"
        />
      </View>
      <Text variant="detail" tone="quiet">
        {t("session.entryTimeHint")}
      </Text>
    </View>
  );
}
