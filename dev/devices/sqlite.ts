import { create } from "zustand";
import type { SqliteDriver } from "@/database/connection";
import { openSqlite } from "@/device/sqlite";

export const useDiskFull = create<boolean>(() => false);

/** The app's own SQLite adapter, whose commits fail while the workbench plays a full disk. */
export async function openBrowserSqlite(): Promise<SqliteDriver> {
  const driver = await openSqlite();
  return {
    ...driver,
    async query(sql, params) {
      if (sql === "commit" && useDiskFull.getState()) throw new Error("database or disk is full");
      // For the browser tests to count.
      dispatchEvent(new CustomEvent("workbench:sql", { detail: sql }));
      return driver.query(sql, params);
    },
  };
}
