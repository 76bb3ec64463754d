import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "@/components/shell/ToastHost";
import { useSite } from "@/hooks/site";
import { usePalette } from "@/theme/usePalette";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function AppStack() {
  const isSetUp = useSite() !== null;
  const contentStyle = { backgroundColor: usePalette().canvas };
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      {/* No transitions: each would cost every rider in the queue a third of a second. */}
      <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle }}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="correct/[id]" />
          <Stack.Screen name="site" />
          <Stack.Screen name="tariffs/index" />
          <Stack.Screen name="tariffs/new" />
          <Stack.Screen name="tariffs/[id]" />
        </Stack.Protected>
        <Stack.Screen name="setup" />
      </Stack>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
