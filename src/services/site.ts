import { parse } from "valibot";
import { hasSessions } from "@/database/queries/sessions";
import { findSite, insertSite, requireSite, updateSite } from "@/database/queries/site";
import { siteProfileSchema } from "@/rules/inputs";
import { Refusal } from "@/rules/refusal";
import type { Language, Site, SiteProfile } from "@/rules/site";
import type { TariffTerms } from "@/rules/tariff";
import { ticketDay } from "@/rules/ticketCode";
import type { Core } from "./core";
import { appendTariff } from "./tariffs";

export interface SiteSetup {
  profile: SiteProfile;
  language: Language;
  tariffs: TariffTerms[];
}

export function setUpSite(core: Core, { profile, language, tariffs }: SiteSetup): Promise<void> {
  return core.db.write(async (orm) => {
    // A double tap must not make a second site.
    if (await findSite(orm)) return;
    await insertSite(orm, {
      ...parse(siteProfileSchema, profile),
      id: core.newId(),
      nextSeq: 1,
      seqDay: ticketDay(core.now()),
      language,
      keepAwake: true,
      lastBackupAt: null,
    });
    for (const terms of tariffs) await appendTariff(core, orm, terms);
  });
}

export function saveSiteProfile(core: Core, input: SiteProfile): Promise<void> {
  return core.db.write(async (orm) => {
    const profile = parse(siteProfileSchema, input);
    const { currency } = await requireSite(orm);
    if (profile.currency !== currency && (await hasSessions(orm)))
      throw new Refusal("currencyLocked");
    await updateSite(orm, profile);
  });
}

export function savePreferences(
  core: Core,
  changes: Partial<Pick<Site, "language" | "keepAwake">>,
): Promise<void> {
  return core.db.write((orm) => updateSite(orm, changes));
}
