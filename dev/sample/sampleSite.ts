import { findSite } from "@/database/queries/site";
import { translator } from "@/i18n/translate";
import { DEFAULT_CURRENCY } from "@/rules/money";
import { PRINTER_DEFAULTS } from "@/rules/printer";
import { DEFAULT_TICKET_PREFIX, type Language } from "@/rules/site";
import { defaultTariffs } from "@/rules/tariff";
import type { Core } from "@/services/core";
import type { PairedDevice } from "@/services/printing/link";
import { savePrinter } from "@/services/printing/savePrinter";
import { setUpSite } from "@/services/site";

/** Does first-run setup with the defaults, unless it has been done. */
export async function ensureSampleSite(
  core: Core,
  language: Language,
  printer?: PairedDevice,
): Promise<void> {
  if (await core.db.read(findSite)) return;
  const t = translator(language);
  await setUpSite(core, {
    language,
    profile: {
      name: "Pasar Minggu",
      footerText: t("setup.defaultFooter"),
      currency: DEFAULT_CURRENCY,
      ticketPrefix: DEFAULT_TICKET_PREFIX,
    },
    tariffs: defaultTariffs({ motorbike: t("settings.motorbike"), car: t("settings.car") }),
  });
  if (printer) await savePrinter(core, { ...PRINTER_DEFAULTS, ...printer });
}
