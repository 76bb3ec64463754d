import type { ReactNode } from "react";
import { View } from "react-native";
import { FitText } from "./FitText";
import { Panel } from "./Panel";
import { Text, type TextTone } from "./Text";

interface HeroProps {
  caption: string;
  figure: string;
  tone?: TextTone;
  pill?: ReactNode;
  children?: ReactNode;
}

export function Hero({ caption, figure, tone, pill, children }: HeroProps) {
  return (
    <Panel role="group" aria-label={caption} className="rounded-hero py-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" tone="quiet" className="shrink">
          {caption}
        </Text>
        {pill}
      </View>
      <FitText size="display" tone={tone}>
        {figure}
      </FitText>
      {children}
    </Panel>
  );
}
