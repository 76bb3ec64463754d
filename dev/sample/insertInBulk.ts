import { sql, type Table } from "drizzle-orm";
import type { Orm } from "@/database/connection";

/** Hands SQLite the rows as one JSON text, which is far quicker than a parameter for each value. */
export async function insertInBulk<Target extends Table>(
  orm: Orm,
  table: Target,
  rows: Target["$inferInsert"][],
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {});
  if (fields.length === 0) return;
  const names = sql.raw(fields.map((field) => `"${field}"`).join());
  const values = sql.raw(fields.map((_, position) => `value ->> ${position}`).join());
  const json = JSON.stringify(rows.map((row) => fields.map((field) => row[field])));
  await orm.run(sql`insert into ${table} (${names}) select ${values} from json_each(${json})`);
}
