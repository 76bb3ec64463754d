import { sql } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/sqlite-core";
import type { Orm } from "../connection";
import { sites } from "../schema";
import { LIST_TABLES, listColumns, type ListName } from "./backupTables";

export type ListRecord = Record<string, unknown>;

/** For `rewrite`, where the order of the tables does not matter. */
export async function emptyAllTables(orm: Orm): Promise<void> {
  for (const table of [sites, ...Object.values(LIST_TABLES)]) await orm.delete(table);
}

/**
 * One statement with one parameter, however many records. When one breaks a constraint, those
 * before it stay, so `lastRow` tells which it was.
 */
export async function appendRecords(
  orm: Orm,
  list: ListName,
  records: ListRecord[],
): Promise<void> {
  const names = listColumns(list).map((column) => column.name);
  const rows = JSON.stringify(records.map((record) => names.map((name) => record[name])));
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((_, place) => `fields ->> ${place}`).join());
  // Unless it is materialized, each row's JSON is written out and parsed again for every column.
  await orm.run(sql`
    with incoming as materialized (select jsonb(value) as fields from json_each(${rows}))
    insert or fail into ${LIST_TABLES[list]} (${columns}) select ${values} from incoming`);
}

/** The first of `size` rows after a rowid that refers to a row which is not there. */
export async function findBrokenReference(
  orm: Orm,
  list: ListName,
  afterRow: number,
  size: number,
): Promise<number | null> {
  const table = LIST_TABLES[list];
  for (const key of getTableConfig(table).foreignKeys) {
    const { columns, foreignTable, foreignColumns } = key.reference();
    const [broken] = await orm.values<[number]>(sql`
      select rowid from ${table} where rowid > ${afterRow} and rowid <= ${afterRow + size}
      and not exists (select 1 from ${foreignTable} where ${foreignColumns} = ${columns}) limit 1`);
    if (broken) return broken[0];
  }
  return null;
}
