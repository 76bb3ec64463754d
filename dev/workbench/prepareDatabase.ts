import { deleteDatabaseAsync } from "expo-sqlite";
import { create } from "zustand";
import { DATABASE_FILE } from "@/device/sqlite";
import type { Devices } from "@/hooks/devices";
import { openCore } from "@/services/core";
import { addSampleSessions } from "../sample/sampleSessions";
import { ensureSampleSite } from "../sample/sampleSite";
import { takeTask } from "./startUpTask";

const RELOAD_GRACE_MS = 1500;

/** Why the app has not started yet. */
export const useWaitReason = create<string>(() => "");

/** The browser lets one tab at a time hold SQLite's files. This one keeps them until it closes. */
async function becomeOnlyTab(): Promise<void> {
  const explain = () =>
    useWaitReason.setState(
      "Priwit is open in another tab, which holds the database. Close that tab to go on here.",
    );
  const timer = setTimeout(explain, RELOAD_GRACE_MS);
  await new Promise((granted) =>
    navigator.locks.request(DATABASE_FILE, () => new Promise(granted)),
  );
  clearTimeout(timer);
}

export async function prepareDatabase(devices: Devices): Promise<void> {
  await becomeOnlyTab();
  const task = takeTask();
  if (task?.kind === "reset") await deleteDatabaseAsync(DATABASE_FILE);
  if (task?.kind === "sample") {
    useWaitReason.setState("Loading sample data…");
    const core = await openCore(devices);
    const [printer] = await devices.bluetooth.listPaired();
    await ensureSampleSite(core, devices.phone.language, printer);
    if (task.sessions > 0) await addSampleSessions(core, task);
    await core.db.close();
  }
  useWaitReason.setState("");
}
