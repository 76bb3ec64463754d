import Sqlite from "better-sqlite3";
import type { SqliteDriver, SqlValue } from "@/database/connection";

/** Real SQLite in Node, bound as on Android: whole numbers as integers. */
export function nodeSqlite(path = ":memory:"): SqliteDriver & { raw: Sqlite.Database } {
  const raw = new Sqlite(path);
  return {
    raw,
    async query(sql, params) {
      const statement = raw.prepare(sql);
      const bound = params.map((value) =>
        Number.isInteger(value) ? BigInt(value as number) : value,
      );
      if (statement.reader) return statement.raw().all(bound) as SqlValue[][];
      statement.run(bound);
      return [];
    },
    async close() {
      raw.close();
    },
  };
}
