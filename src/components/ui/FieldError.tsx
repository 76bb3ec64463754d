import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./Text";

export function FieldError({ message }: { message: string }) {
  // TalkBack does not speak an alert by its role alone.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="detail" tone="danger">
      {message}
    </Text>
  );
}
