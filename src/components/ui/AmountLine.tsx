import { View } from "react-native";
import { Text } from "./Text";

export function AmountLine({ label, amount }: { label: string; amount: string }) {
  return (
    <View className="flex-row items-start gap-3 py-px">
      <Text variant="detail" tone="quiet" className="flex-1">
        {label}
      </Text>
      <Text variant="label">{amount}</Text>
    </View>
  );
}
