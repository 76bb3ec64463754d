import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { createQueryClient } from "@/hooks/core";
import { DevicesContext, type Devices } from "@/hooks/devices";
import { PrintingProvider } from "../printing/PrintingProvider";
import { Boot } from "./Boot";

export function Providers({ devices, children }: { devices: Devices; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <DevicesContext value={devices}>
      <QueryClientProvider client={queryClient}>
        <Boot>
          <PrintingProvider>{children}</PrintingProvider>
        </Boot>
      </QueryClientProvider>
    </DevicesContext>
  );
}
