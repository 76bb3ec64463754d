import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "./Header";
import { ToastHost } from "./ToastHost";

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The children fill the screen and do their own padding and scrolling, as a list does. */
  fill?: boolean;
  /** The tab bar below already keeps clear of the system's bar. */
  inTabs?: boolean;
}

export function Screen({ children, footer, fill, inTabs, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so the window no longer shrinks for the keyboard by itself.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{
          marginTop: insets.top,
          paddingBottom: inTabs ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <ToastHost covering={inTabs} />
        <Header {...header} />
        {fill ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View className="gap-2 border-t border-edge px-4 py-2">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
