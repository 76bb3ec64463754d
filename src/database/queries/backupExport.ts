import { sql } from "drizzle-orm";
import type { Orm } from "../connection";
import { jsonObject } from "../jsonObject";
import { LIST_TABLES, listColumns, type ListName } from "./backupTables";

/** The rows after a rowid as JSON, one on each line. SQLite writes it, so one value crosses to JS. */
export async function readJsonPage(
  orm: Orm,
  list: ListName,
  afterRow: number,
  size: number,
): Promise<{ lines: string; endRow: number }> {
  const [lines, endRow] = await orm.get<[string, number]>(sql`
    select group_concat(record, ',' || char(10)), max(place) from (
      select rowid as place, ${jsonObject(listColumns(list))} as record from ${LIST_TABLES[list]}
      where rowid > ${afterRow} order by rowid limit ${size}
    )`);
  return { lines, endRow };
}
