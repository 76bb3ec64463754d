import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Orm } from "../connection";
import { auditEntries, printers, sessions, tariffs } from "../schema";

/** The tables that a backup holds as lists. The site is a single record beside them. */
export const LIST_TABLES = { tariffs, printers, sessions, auditEntries };
export type ListName = keyof typeof LIST_TABLES;
export const LIST_NAMES = Object.keys(LIST_TABLES) as ListName[];

/** Without what SQLite derives. An audit entry's position is its place in the list. */
export const listColumns = (list: ListName): SQLiteColumn[] =>
  Object.values<SQLiteColumn>(getTableColumns(LIST_TABLES[list])).filter(
    (column) => !column.generated && column !== auditEntries.position,
  );

/** The last rowid. Rows stored into an empty table are numbered from 1, in order. */
export async function lastRow(orm: Orm, list: ListName): Promise<number> {
  const [row] = await orm.values<[number | null]>(sql`select max(rowid) from ${LIST_TABLES[list]}`);
  return row?.[0] ?? 0;
}
