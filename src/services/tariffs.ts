import { parse } from "valibot";
import type { Orm } from "@/database/connection";
import { hasSessions } from "@/database/queries/sessions";
import { deleteTariff, insertTariff, listTariffs, updateTariff } from "@/database/queries/tariffs";
import { tariffTermsSchema } from "@/rules/inputs";
import { Refusal } from "@/rules/refusal";
import type { Tariff, TariffTerms } from "@/rules/tariff";
import type { Core } from "./core";

// Two types with one name could not be told apart on a chip or in a report.
function checkedTerms(input: TariffTerms, others: Tariff[]): TariffTerms {
  const terms = parse(tariffTermsSchema, input);
  const name = terms.name.toLowerCase();
  if (others.some((other) => other.name.toLowerCase() === name))
    throw new Refusal("tariffNameTaken");
  return terms;
}

async function otherTariffs(orm: Orm, id: string): Promise<Tariff[]> {
  return (await listTariffs(orm)).filter((tariff) => tariff.id !== id);
}

async function requireAnotherActive(orm: Orm, id: string): Promise<void> {
  if (!(await otherTariffs(orm, id)).some((tariff) => tariff.active))
    throw new Refusal("lastActiveTariff");
}

export async function appendTariff(core: Core, orm: Orm, input: TariffTerms): Promise<Tariff> {
  const others = await listTariffs(orm);
  const sortOrder = Math.max(-1, ...others.map((other) => other.sortOrder)) + 1;
  const tariff = { ...checkedTerms(input, others), id: core.newId(), active: true, sortOrder };
  await insertTariff(orm, tariff);
  return tariff;
}

export function addTariff(core: Core, terms: TariffTerms): Promise<Tariff> {
  return core.db.write((orm) => appendTariff(core, orm, terms));
}

export function editTariff(
  core: Core,
  { id, terms }: { id: string; terms: TariffTerms },
): Promise<void> {
  return core.db.write(async (orm) =>
    updateTariff(orm, id, checkedTerms(terms, await otherTariffs(orm, id))),
  );
}

export function setTariffActive(
  core: Core,
  { id, active }: { id: string; active: boolean },
): Promise<void> {
  return core.db.write(async (orm) => {
    if (!active) await requireAnotherActive(orm, id);
    await updateTariff(orm, id, { active });
  });
}

export function removeTariff(core: Core, id: string): Promise<void> {
  return core.db.write(async (orm) => {
    if (await hasSessions(orm, id)) throw new Refusal("tariffInUse");
    await requireAnotherActive(orm, id);
    await deleteTariff(orm, id);
  });
}
