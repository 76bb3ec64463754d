import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { Text } from "./Text";

/** Rows joined into one card, under a caption. */
export function MenuGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {caption !== undefined && (
        <Text role="heading" aria-level={2} variant="caption" tone="quiet" className="px-1 pt-1">
          {caption}
        </Text>
      )}
      <View className="gap-px overflow-hidden rounded-card border border-edge bg-edge">
        {children}
      </View>
    </View>
  );
}

export function MenuRow(props: RowProps) {
  return (
    <Row
      trailing={<Icon as={ChevronRight} tone="quiet" />}
      className="rounded-[0px] border-0"
      {...props}
    />
  );
}

interface SwitchRowProps extends Pick<RowProps, "icon" | "title" | "detail"> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const track = (
    <View
      className={classes(
        "h-7 w-12 rounded-full p-1",
        value ? "items-end bg-good" : "items-start bg-quiet",
      )}
    >
      <View className="h-5 w-5 rounded-full bg-canvas" />
    </View>
  );
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}
