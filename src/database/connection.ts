import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { migrateToLatest } from "./migrate";

export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqliteDriver {
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export type Orm = SqliteRemoteDatabase;

/** Work takes turns on the one connection. Calling `read` or `write` from inside either hangs. */
export interface Database {
  /** Nothing is written while `work` runs, so all its statements see the same data. */
  read<T>(work: (orm: Orm) => PromiseLike<T>): Promise<T>;
  /** One transaction: all of `work` is stored, or none of it. */
  write<T>(work: (orm: Orm) => PromiseLike<T>): Promise<T>;
  close(): Promise<void>;
}

// FULL syncs every commit, so a ticket in a parker's hand survives a flat battery.
const PRAGMAS = ["journal_mode = WAL", "synchronous = FULL", "foreign_keys = ON"];

const ignore = () => undefined;

export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  const run = (sql: string) => driver.query(sql, []);
  const orm = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await driver.query(sql, params);
    // For `get`, Drizzle wants the row itself, and undefined when there is none.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

  try {
    for (const pragma of PRAGMAS) await run(`pragma ${pragma}`);
    await migrateToLatest(orm);
  } catch (error) {
    await driver.close().catch(ignore);
    throw error;
  }

  const turns = new Mutex();
  return {
    read: (work) => turns.runExclusive(async () => work(orm)),
    write: (work) =>
      turns.runExclusive(async () => {
        await run("begin immediate");
        try {
          const result = await work(orm);
          await run("commit");
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and that error is the one to report.
          await run("rollback").catch(ignore);
          throw error;
        }
      }),
    close: () => turns.runExclusive(() => driver.close()),
  };
}
