import { Refusal } from "@/rules/refusal";
import type { Site } from "@/rules/site";
import type { Orm } from "../connection";
import { sites } from "../schema";

export async function findSite(orm: Orm): Promise<Site | null> {
  return (await orm.select().from(sites).get()) ?? null;
}

export async function requireSite(orm: Orm): Promise<Site> {
  const site = await findSite(orm);
  if (!site) throw new Refusal("noSite");
  return site;
}

export async function insertSite(orm: Orm, site: Site): Promise<void> {
  await orm.insert(sites).values(site);
}

export async function updateSite(orm: Orm, changes: Partial<Omit<Site, "id">>): Promise<void> {
  await orm.update(sites).set(changes);
}
