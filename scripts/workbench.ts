import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Page } from "@playwright/test";
import sirv from "sirv";
import { CLOCK_OFFSET_KEY } from "../dev/devices/clock";
import { TASK_KEY, type StartUpTask } from "../dev/workbench/startUpTask";
import { expo } from "./expo";

/** Gives the phone 360 × 640, with the workbench beside it. */
export const VIEWPORT = { width: 1120, height: 672 };

export const OPENING_TIME = "2026-03-12T14:20:00+07:00";

/** Builds the workbench for production and serves it until the process ends. Gives its address. */
export async function serveWorkbench(): Promise<string> {
  expo("export --platform=web dev");
  const server = createServer(sirv("dev/dist", { single: true })).listen(0, "localhost");
  await once(server, "listening");
  server.unref();
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}

/** Sets the clock and the start-up task for the page's first load, but not for its reloads. */
export async function prepareFirstLoad(page: Page, task: StartUpTask | null, at = OPENING_TIME) {
  await page.addInitScript(
    ([clockKey, time, taskKey, startUp]) => {
      if (localStorage.getItem("prepared")) return;
      localStorage.setItem("prepared", "yes");
      localStorage.setItem(clockKey, String(time - Date.now()));
      if (startUp) sessionStorage.setItem(taskKey, JSON.stringify(startUp));
    },
    [CLOCK_OFFSET_KEY, Date.parse(at), TASK_KEY, task] as const,
  );
}
