import { registerRootComponent } from "expo";
import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { PrintingProvider } from "@/components/printing/PrintingProvider";
import { Boot } from "@/components/shell/Boot";
import { createQueryClient } from "@/hooks/core";
import { DevicesContext, type Devices } from "@/hooks/devices";
import "./theme/global.css";

const routes = require.context("../app");
const queryClient = createQueryClient();

function App({ devices }: { devices: Devices }) {
  return (
    <DevicesContext value={devices}>
      <QueryClientProvider client={queryClient}>
        <Boot>
          <PrintingProvider>
            <ExpoRoot context={routes} />
          </PrintingProvider>
        </Boot>
      </QueryClientProvider>
    </DevicesContext>
  );
}

export function startApp(devices: Devices): void {
  registerRootComponent(() => <App devices={devices} />);
}
