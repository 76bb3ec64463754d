import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { DevicesContext, type Devices } from "@/hooks/devices";

const routes = require.context("../app");

function App({ devices }: { devices: Devices }) {
  return (
    <DevicesContext value={devices}>
      <ExpoRoot context={routes} />
    </DevicesContext>
  );
}

export function startApp(devices: Devices): void {
  registerRootComponent(() => <App devices={devices} />);
}
