import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { StatusTone } from "./tones";

interface StripProps {
  icon: LucideIcon;
  tone: StatusTone;
  children: ReactNode;
  /** Makes the whole strip a button. */
  action?: { label: string; onPress(): void };
}

/** One line of status, for a screen with no height to spare. */
export function Strip({ icon, tone, children, action }: StripProps) {
  const line = (
    <View
      className={classes(
        "min-h-12 flex-row items-center gap-2 rounded-control px-3",
        tone === "caution" ? "bg-caution-wash" : "bg-panel",
      )}
    >
      <Icon as={icon} tone={tone} />
      <Text variant="detail" className="flex-1">
        {children}
      </Text>
      {action && (
        <Text variant="label" tone={tone}>
          {action.label}
        </Text>
      )}
    </View>
  );
  if (!action) return line;
  return (
    <Pressable role="button" onPress={() => action.onPress()} className="active:opacity-70">
      {line}
    </Pressable>
  );
}
