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
  /**
   * A `write` for replacing whole tables. Foreign keys are off, so that SQLite empties a table
   * without visiting its rows: `work` must check the references that it stores.
   */
  rewrite<T>(work: (orm: Orm) => PromiseLike<T>): Promise<T>;
  /** Rebuilds the file, so that deleted rows cannot be read from it or from its log. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

// FULL syncs every commit, so a ticket in a parker's hand survives a flat battery.
const DURABLE = ["journal_mode = WAL", "synchronous = FULL"];
const EVERYDAY = ["foreign_keys = ON", "temp_store = MEMORY", "cache_size = -16000"];
// The cache, in KiB, holds a busy year's index of plates, which a restore fills in random order.
const IN_BULK = ["foreign_keys = OFF", "cache_size = -40000"];
const EMPTY_LOG = ["wal_checkpoint(TRUNCATE)"];

const ignore = () => undefined;

export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  const run = (sql: string) => driver.query(sql, []);
  const apply = async (pragmas: string[]) => {
    for (const pragma of pragmas) await run(`pragma ${pragma}`);
  };
  const orm = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await driver.query(sql, params);
    // For `get`, Drizzle wants the row itself, and undefined when there is none.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

  try {
    await apply([...DURABLE, ...EVERYDAY]);
    await migrateToLatest(orm);
  } catch (error) {
    await driver.close().catch(ignore);
    throw error;
  }

  async function transact<T>(work: (orm: Orm) => PromiseLike<T>): Promise<T> {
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
  }

  const turns = new Mutex();
  return {
    read: (work) => turns.runExclusive(async () => work(orm)),
    write: (work) => turns.runExclusive(() => transact(work)),
    rewrite: (work) =>
      turns.runExclusive(async () => {
        try {
          await apply(IN_BULK);
          return await transact(work);
        } finally {
          await apply(EVERYDAY);
          // The log has grown as large as the data. Failing to shrink it changes no outcome.
          await apply(EMPTY_LOG).catch(ignore);
        }
      }),
    scrub: () =>
      turns.runExclusive(async () => {
        await run("vacuum");
        await apply(EMPTY_LOG);
      }),
    close: () => turns.runExclusive(() => driver.close()),
  };
}
