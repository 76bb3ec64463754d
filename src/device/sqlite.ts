import { openDatabaseAsync } from "expo-sqlite";
import type { SqliteDriver, SqlValue } from "@/database/connection";

export const DATABASE_FILE = "priwit.db";

export async function openSqlite(): Promise<SqliteDriver> {
  const database = await openDatabaseAsync(DATABASE_FILE);
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats a failed step's error, and must not replace the first report of it.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
