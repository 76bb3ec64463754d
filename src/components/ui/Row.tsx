import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";
import { classes } from "./classes";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { StatusTone } from "./tones";

export interface RowProps extends Pick<PressableProps, "role" | "aria-checked" | "className"> {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  /** Sets the title in the plate and code typeface. */
  isCode?: boolean;
  pill?: ReactNode;
  detail?: string;
  /** Beside the title, or under it when both are long. */
  amount?: string;
  trailing?: ReactNode;
  onPress(): void;
}

export function Row({
  icon,
  tone,
  title,
  isCode,
  pill,
  detail,
  amount,
  trailing,
  onPress,
  className,
  ...props
}: RowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={classes(
        "flex-row items-center gap-3 rounded-card border border-edge bg-panel p-3 active:bg-raised",
        className,
      )}
      {...props}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            variant={isCode ? "code" : "strong"}
            tone={tone === "danger" ? tone : "ink"}
            className="shrink"
          >
            {title}
          </Text>
          {pill}
          {amount !== undefined && (
            <Text variant="strong" className="ml-auto">
              {amount}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}
