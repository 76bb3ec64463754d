import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWording } from "@/hooks/wording";
import { RoundButton } from "./RoundButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const QUICK_SLIDE = { duration: 160 };

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Choices that slide up from the bottom. Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top}
        animationConfigs={QUICK_SLIDE}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="always">
          <View
            className="w-full max-w-content self-center rounded-t-sheet border border-b-0 border-edge bg-canvas"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="gap-3 p-4">
              <View className="flex-row items-center gap-3">
                <Text role="heading" variant="title" className="flex-1">
                  {title}
                </Text>
                <RoundButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
              {children}
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
