import { v7 } from "uuid";
import { openDatabase, type Database, type SqliteDriver } from "@/database/connection";

export interface CoreDevices {
  openSqlite(): Promise<SqliteDriver>;
  now(): Date;
  randomBytes(count: number): Uint8Array;
}

/** What every service works with. */
export interface Core {
  db: Database;
  now(): Date;
  newId(): string;
}

export async function openCore({ openSqlite, now, randomBytes }: CoreDevices): Promise<Core> {
  return {
    db: await openDatabase(await openSqlite()),
    now,
    // Time-ordered ids are appended to their indexes, so inserts stay quick as data grows.
    newId: () => v7({ msecs: now().getTime(), random: randomBytes(16) }),
  };
}
