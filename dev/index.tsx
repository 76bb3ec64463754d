import "@expo/metro-runtime";
import { createRoot } from "react-dom/client";
import { startApp } from "@/App";
import type { Devices } from "@/hooks/devices";
import { workbenchCamera } from "./devices/camera";
import { movableClock } from "./devices/clock";
import { pickDate } from "./devices/datePicker";
import { browserFiles } from "./devices/files";
import { browserPhone } from "./devices/phone";
import { openBrowserSqlite } from "./devices/sqlite";
import { createVirtualPrinter } from "./printer/virtualPrinter";
import { prepareDatabase } from "./workbench/prepareDatabase";
import { Workbench } from "./workbench/Workbench";

const printer = createVirtualPrinter();

const devices: Devices = {
  openSqlite: openBrowserSqlite,
  now: movableClock.now,
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  bluetooth: {
    ...printer.link,
    write(address, bytes) {
      // For the screen benchmark to time.
      dispatchEvent(new CustomEvent("workbench:print", { detail: bytes }));
      return printer.link.write(address, bytes);
    },
  },
  camera: workbenchCamera,
  files: browserFiles,
  phone: browserPhone,
  pickDate,
};

const prepared = prepareDatabase(devices);
startApp({ ...devices, openSqlite: () => prepared.then(devices.openSqlite) });
createRoot(document.getElementById("workbench")!).render(<Workbench printer={printer} />);
