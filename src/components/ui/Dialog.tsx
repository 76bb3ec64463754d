import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  /** Android's back button. A stray tap outside does not close it, so typed text is safe. */
  onClose(): void;
  children?: ReactNode;
  /** Buttons, stacked with the main one first. */
  actions: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, children, actions }: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <View
          className="flex-1 justify-center p-4"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <View className="w-full max-w-md shrink gap-3 self-center rounded-hero border border-edge bg-canvas p-4">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {children}
            </ScrollView>
            <View className="gap-2">{actions}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
