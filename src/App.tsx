// Expo comes first: NativeWind must not load before React Native is set up.
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { Providers } from "@/components/shell/Providers";
import type { Devices } from "@/hooks/devices";
import "./theme/global.css";

const routes = require.context("../app");

export function startApp(devices: Devices): void {
  registerRootComponent(function App() {
    return (
      <Providers devices={devices}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  });
}
