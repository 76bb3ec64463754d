import { View } from "react-native";
import { useTapsHeld } from "@/store/tapGuard";
import { AnyFinger } from "./AnyFinger";

const ignore = () => undefined;

/** Covers its parent while taps are held. Its gesture keeps them from the keypad's too. */
export function TapShield() {
  if (!useTapsHeld()) return null;
  return (
    <AnyFinger onTap={ignore}>
      <View collapsable={false} className="absolute inset-0" />
    </AnyFinger>
  );
}
