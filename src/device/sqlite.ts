import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqliteDriver, SqlValue } from "@/database/connection";

export const DATABASE_FILE = "priwit.db";

const KEPT_STATEMENTS = 64;

// Finalizing repeats a failed step's error, and must not replace the first report of it.
const finalize = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

export async function openSqlite(): Promise<SqliteDriver> {
  const database = await openDatabaseAsync(DATABASE_FILE);
  // Longest unused first. Preparing and finalizing would each cost a trip to the native thread.
  const kept = new Map<string, SQLiteStatement>();

  async function keepAtMost(count: number) {
    for (const [sql, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(sql);
      await finalize(statement);
    }
  }

  return {
    async query(sql, params) {
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        // A pragma may do its work while it is prepared.
        if (!/^pragma/i.test(sql)) kept.set(sql, statement);
        return rows;
      } finally {
        await (kept.has(sql) ? keepAtMost(KEPT_STATEMENTS) : finalize(statement));
      }
    },
    async close() {
      await keepAtMost(0);
      await database.closeAsync();
    },
  };
}
