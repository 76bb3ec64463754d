import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useTapGuard } from "@/store/tapGuard";
import { TapShield } from "./TapShield";

export interface OverlayProps {
  title: string;
  /** Also Android's back button. */
  onClose(): void;
  children?: ReactNode;
}

/** The window of a dialog or a sheet. It keeps screen readers inside it. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  useTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {children}
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
