import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { DOUBLE_TAP_MS } from "@/hooks/core";
import { classes } from "./classes";

/** Takes no taps just after it appears, so the second half of a double tap lands on nothing. */
export function TapGuard({ children, className }: { children: ReactNode; className?: string }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View className={classes(className, !settled && "pointer-events-none")}>{children}</View>;
}
