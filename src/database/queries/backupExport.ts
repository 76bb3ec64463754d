import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Orm } from "../connection";
import { LIST_TABLES, listColumns, type ListName } from "./backupTables";

function jsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === "boolean") return `json(iif("${name}", 'true', 'false'))`;
  return dataType === "json" ? `json("${name}")` : `"${name}"`;
}

function jsonRecord(list: ListName): SQL {
  const members = listColumns(list).map((column) => `'${column.name}', ${jsonValue(column)}`);
  return sql.raw(`json_object(${members.join()})`);
}

/** The rows after a rowid as JSON, one on each line. SQLite writes it, so one value crosses to JS. */
export async function readJsonPage(
  orm: Orm,
  list: ListName,
  afterRow: number,
  size: number,
): Promise<{ lines: string; endRow: number }> {
  const [lines, endRow] = await orm.get<[string, number]>(sql`
    select group_concat(record, ',' || char(10)), max(place) from (
      select rowid as place, ${jsonRecord(list)} as record from ${LIST_TABLES[list]}
      where rowid > ${afterRow} order by rowid limit ${size}
    )`);
  return { lines, endRow };
}
