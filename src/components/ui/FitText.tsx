import { useState } from "react";
import { View } from "react-native";
import { TYPE_SCALE } from "@/theme/tokens";
import { Text, type TextTone } from "./Text";

// In ems: DM Mono's advance, which also bounds an amount with its separators in DM Sans Bold.
const CHARACTER_WIDTH = 0.62;

/** The largest font size, up to `largest`, at which `length` characters fit the measured view. */
export function useFittedSize(length: number, largest: number) {
  const [width, setWidth] = useState(Infinity);
  return {
    fontSize: Math.min(largest, Math.floor(width / (Math.max(length, 1) * CHARACTER_WIDTH))),
    // A hidden screen measures 0.
    onLayout: ({ nativeEvent: { layout } }: { nativeEvent: { layout: { width: number } } }) =>
      layout.width > 0 && setWidth(layout.width),
  };
}

interface FitTextProps {
  children: string;
  size: keyof typeof TYPE_SCALE;
  tone?: TextTone;
  className?: string;
}

/** A figure that shrinks to its room, because a cut or wrapped amount would be misread. */
export function FitText({ children, size, tone, className }: FitTextProps) {
  const [largest, lineHeight] = TYPE_SCALE[size];
  const { fontSize, onLayout } = useFittedSize(children.length, largest);
  return (
    <View className="self-stretch" onLayout={onLayout}>
      <Text
        variant="strong"
        tone={tone}
        className={className}
        style={{ fontSize, lineHeight }}
        allowFontScaling={false}
      >
        {children}
      </Text>
    </View>
  );
}
