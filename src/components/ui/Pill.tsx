import { View } from "react-native";
import { classes } from "./classes";
import { Text, TIGHT_TEXT_SCALE } from "./Text";
import { STATUS_LOOK, type StatusTone } from "./tones";

export function Pill({ label, tone }: { label: string; tone: StatusTone }) {
  return (
    <View className={classes("rounded-pill px-2 py-0.5", STATUS_LOOK[tone].wash)}>
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
