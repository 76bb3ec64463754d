import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { Refusal } from "@/rules/refusal";
import migrations from "../../drizzle/migrations";

async function lastApplied(orm: SqliteRemoteDatabase): Promise<number> {
  const tables = await orm.values(
    sql`select 1 from sqlite_master where name = '__drizzle_migrations'`,
  );
  if (tables.length === 0) return 0;
  const [row] = await orm.values<[number | null]>(
    sql`select max(created_at) from __drizzle_migrations`,
  );
  return Number(row?.[0] ?? 0);
}

export async function migrateToLatest(orm: SqliteRemoteDatabase): Promise<void> {
  const latest = Math.max(...migrations.journal.entries.map((entry) => entry.when));
  const applied = await lastApplied(orm);
  if (applied > latest) throw new Refusal("newerDatabase");
  // Only the Expo migrator reads bundled migrations; it uses just what every driver has.
  if (applied < latest) await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);
}
