import { and, eq } from "drizzle-orm";
import { Refusal } from "@/rules/refusal";
import type { Tariff } from "@/rules/tariff";
import type { Orm } from "../connection";
import { tariffs } from "../schema";

export async function listTariffs(orm: Orm): Promise<Tariff[]> {
  return orm.select().from(tariffs).orderBy(tariffs.sortOrder);
}

export async function requireActiveTariff(orm: Orm, id: string): Promise<Tariff> {
  const tariff = await orm
    .select()
    .from(tariffs)
    .where(and(eq(tariffs.id, id), eq(tariffs.active, true)))
    .get();
  if (!tariff) throw new Refusal("tariffUnavailable");
  return tariff;
}

export async function insertTariff(orm: Orm, tariff: Tariff): Promise<void> {
  await orm.insert(tariffs).values(tariff);
}

export async function updateTariff(
  orm: Orm,
  id: string,
  changes: Partial<Omit<Tariff, "id">>,
): Promise<void> {
  await orm.update(tariffs).set(changes).where(eq(tariffs.id, id));
}

export async function deleteTariff(orm: Orm, id: string): Promise<void> {
  await orm.delete(tariffs).where(eq(tariffs.id, id));
}
