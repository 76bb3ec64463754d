import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToast } from "@/store/toast";
import { Button } from "../ui/Button";
import { classes } from "../ui/classes";
import { Icon } from "../ui/Icon";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";

const SHOWN_MS = { message: 4000, choice: 8000 };
const FILLS = { good: "bg-good", caution: "bg-caution", danger: "bg-danger" };

const closing = (action?: () => void) => () => {
  hideToast();
  action?.();
};

/** Solid colour, for sunlight, over the header, where it hides nothing that the queue needs. */
export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.actions ? SHOWN_MS.choice : SHOWN_MS.message);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const text = { tone: "canvas", maxFontSizeMultiplier: TIGHT_TEXT_SCALE } as const;
  return (
    <View
      className="absolute w-full max-w-content self-center px-2 pt-1"
      style={{ top: insets.top }}
    >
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
    </View>
  );
}
