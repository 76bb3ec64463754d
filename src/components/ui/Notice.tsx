import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import type { StatusTone } from "./tones";

interface NoticeProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Stands where content would be: an empty list, a missing camera, a failure. */
export function Notice({ icon, tone, title, hint, children }: NoticeProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <IconTile icon={icon} tone={tone} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="detail" tone="quiet" className="text-center">
        {hint}
      </Text>
      {children ? <View className="gap-2 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
