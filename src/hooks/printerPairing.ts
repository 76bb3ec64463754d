import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Permission } from "@/services/permission";
import type { PrintFailure } from "@/services/printing/failure";
import { useOnReturnToApp } from "./appState";
import { useDevices } from "./devices";
import { usePrinterStatus, useSpooler } from "./printer";

/** The paired devices, or what stands in the way of listing them, and the ways to clear it. */
export function usePairing() {
  const { bluetooth } = useDevices();
  const spooler = useSpooler();
  // Android tells of a refusal only in answer to a request, never to a later check.
  const [answer, setAnswer] = useState<Permission>();
  const { data, refetch } = useQuery({
    queryKey: ["pairedDevices"],
    queryFn: () =>
      spooler.listPaired().then(
        (devices) => ({ devices, problem: null }),
        ({ problem }: PrintFailure) => ({ devices: [], problem }),
      ),
    gcTime: 0,
  });
  useOnReturnToApp(refetch);

  // Quick settings can turn Bluetooth off without the attendant ever leaving the app.
  const isOff = usePrinterStatus() === "bluetoothOff";
  useEffect(() => {
    if (isOff) void refetch();
  }, [isOff, refetch]);

  function checkAgain() {
    void refetch();
    void spooler.check();
  }

  return {
    devices: data?.devices,
    problem: data?.problem,
    refusal: answer === "granted" ? undefined : answer,
    checkAgain,
    askPermission: () => void bluetooth.requestPermission().then(setAnswer).then(checkAgain),
    turnOn: () => void bluetooth.requestEnable().then(checkAgain),
  };
}

export type Pairing = ReturnType<typeof usePairing>;
