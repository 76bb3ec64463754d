import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStackOptions } from "@/components/shell/useStackOptions";
import { TapShield } from "@/components/ui/TapShield";
import { useSite } from "@/hooks/site";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function AppStack() {
  const isSetUp = useSite() !== null;
  const options = useStackOptions();
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <Stack {...options}>
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="correct/[id]" />
          <Stack.Screen name="printer" />
          <Stack.Screen name="site" />
          <Stack.Screen name="tariffs/index" />
          <Stack.Screen name="tariffs/new" />
          <Stack.Screen name="tariffs/[id]" />
        </Stack.Protected>
        <Stack.Screen name="setup" />
      </Stack>
      <TapShield />
    </GestureHandlerRootView>
  );
}
