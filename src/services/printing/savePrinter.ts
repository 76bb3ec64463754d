import { replacePrinter } from "@/database/queries/printer";
import { CHARS_PER_LINE, type PrinterSettings } from "@/rules/printer";
import type { Core } from "../core";

export function savePrinter(core: Core, settings: PrinterSettings): Promise<void> {
  const charsPerLine = CHARS_PER_LINE[settings.paperWidth];
  return core.db.write((orm) =>
    replacePrinter(orm, { ...settings, id: core.newId(), charsPerLine }),
  );
}
