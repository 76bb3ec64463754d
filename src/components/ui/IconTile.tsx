import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { STATUS_LOOK, type StatusTone } from "./tones";

export function IconTile({ icon, tone = "quiet" }: { icon: LucideIcon; tone?: StatusTone }) {
  return (
    <View
      className={classes(
        "h-11 w-11 items-center justify-center rounded-control",
        STATUS_LOOK[tone].wash,
      )}
    >
      <Icon as={icon} tone={tone === "quiet" ? "ink" : tone} size={22} />
    </View>
  );
}
