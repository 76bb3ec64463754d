import type { ReactNode } from "react";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { describeFailure } from "@/services/failures";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { STATUS_LOOK, type StatusTone } from "./tones";

interface BannerProps {
  tone: StatusTone;
  title: string;
  detail?: string;
  /** For the screen's main answer. */
  large?: boolean;
  /** Buttons, in a row below the text. */
  children?: ReactNode;
}

export function Banner({ tone, title, detail, large, children }: BannerProps) {
  const { wash, icon } = STATUS_LOOK[tone];
  return (
    <View className={classes("gap-2 rounded-control px-3 py-2.5", wash)}>
      <View className="flex-row gap-2">
        <Icon as={icon} tone={tone} size={large ? 28 : 20} />
        <View role="alert" aria-live="polite" className="flex-1">
          <Text variant={large ? "title" : "label"}>{title}</Text>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </View>
  );
}

/** Names the cause of a failed write, and is nothing while there is none. */
export function FailureBanner({ error }: { error: unknown }) {
  const words = useWording();
  return error ? <Banner tone="danger" title={describeFailure(error, words)} /> : null;
}
