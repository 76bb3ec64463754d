import { useIsFocused } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { useTapGuard } from "@/store/tapGuard";
import { hideToast, useToast, type Toast } from "@/store/toast";
import { Button } from "./Button";
import { classes } from "./classes";
import { Icon } from "./Icon";
import { Text, TIGHT_TEXT_SCALE } from "./Text";

const FILLS = { good: "bg-good", caution: "bg-caution", danger: "bg-danger" };

const closing = (action?: () => void) => () => {
  hideToast();
  action?.();
};

// Solid colour, for sunlight.
function ToastCard({ toast }: { toast: Toast }) {
  const text = { tone: "canvas", maxFontSizeMultiplier: TIGHT_TEXT_SCALE } as const;
  return (
    <View
      role="alert"
      aria-live="assertive"
      className={classes("flex-row items-center rounded-card pr-1", FILLS[toast.tone])}
    >
      <Pressable
        role="button"
        onPress={closing(toast.onPress)}
        className="min-h-14 flex-1 flex-row items-center py-1 pl-3 active:opacity-70"
      >
        <View className="shrink">
          <Text variant="label" {...text}>
            {toast.title}
          </Text>
          {toast.detail !== undefined && (
            <Text variant="detail" {...text}>
              {toast.detail}
            </Text>
          )}
        </View>
        {toast.onPress && <Icon as={ChevronRight} tone="canvas" size={18} />}
      </Pressable>
      {toast.actions?.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="link"
          tone="canvas"
          label={label}
          onPress={closing(onPress)}
          className="px-1.5"
        />
      ))}
    </View>
  );
}

function PushingToast({ toast }: { toast: Toast }) {
  useTapGuard();
  return (
    <View className="px-2 pt-1">
      <ToastCard toast={toast} />
    </View>
  );
}

/**
 * On a tab the toast covers the header, so that no key moves. Elsewhere it pushes the header down,
 * because that holds Back and the plate being charged.
 */
export function ToastHost({ covering }: { covering?: boolean }) {
  const inFront = useIsFocused();
  const toast = useToast((state) => (inFront ? state.toast : null));
  if (!toast) return null;
  if (!covering) return <PushingToast toast={toast} />;
  return (
    <View className="absolute inset-x-2 top-1 z-10">
      <ToastCard toast={toast} />
    </View>
  );
}
