import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

function jsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === "boolean") return `json(iif("${name}", 'true', 'false'))`;
  return dataType === "json" ? `json("${name}")` : `"${name}"`;
}

/** These columns of a row as a JSON object that SQLite writes. */
export function jsonObject(columns: SQLiteColumn[]): SQL {
  const members = columns.map((column) => `'${column.name}', ${jsonValue(column)}`);
  return sql.raw(`json_object(${members.join()})`);
}
