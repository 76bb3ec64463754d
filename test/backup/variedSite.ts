import { markReceiptPrinted, markTicketPrinted } from "@/database/queries/printer";
import { termsOf } from "@/rules/tariff";
import { recordAudit } from "@/services/audit";
import { correctSession, undoPayment } from "@/services/corrections";
import { voidSession } from "@/services/exit";
import { savePrinter } from "@/services/printing/savePrinter";
import { addTariff, editTariff, setTariffActive } from "@/services/tariffs";
import { openTestSite } from "../support/testSite";

export const PRINTER = {
  name: "Kasir 80",
  address: "66:22:B3:10:4F:01",
  paperWidth: 80,
  qrMode: "image",
  feedLines: 4,
  cut: true,
};

/** Six sessions that between them have every state and every kind of audit entry. */
export async function openVariedSite(options) {
  const site = await openTestSite(options);
  const { core, clock, park, pay, motorbike, car } = site;
  await savePrinter(core, PRINTER);
  const truckTerms = { ...termsOf(car), name: "Truck", icon: "truck", flatFee: true };
  const truck = await addTariff(core, truckTerms);

  await park("B1234XY", { note: 'Helm "merah" ×2 🛵' });
  const paid = await park("D5678AB", { tariff: car });
  const lost = await park("F9012CD", { tariff: truck });
  const voided = await park("0012");
  const mistyped = await park("B777EF");
  const paidByMistake = await park("T3456GH");

  clock.addMinutes(150);
  const receipt = await pay(paid, { amountReceived: 20_000 });
  await core.db.write(async (orm) => {
    await markTicketPrinted(orm, receipt, receipt.exitAt);
    await markReceiptPrinted(orm, receipt, receipt.exitAt);
    await recordAudit(core, orm, receipt, "reprint", { slip: "receipt" });
  });
  await pay(lost, { lostTicket: true });
  await voidSession(core, { sessionId: voided.id, reason: "wrong plate" });
  await correctSession(core, {
    sessionId: mistyped.id,
    plate: "B7777EF",
    tariffId: car.id,
    note: "White",
    entryAt: new Date(Date.parse(mistyped.entryAt) - 600_000),
  });
  await pay(paidByMistake);
  await undoPayment(core, { sessionId: paidByMistake.id, reason: "wrong vehicle" });
  await editTariff(core, { id: motorbike.id, terms: { ...termsOf(motorbike), dailyCap: 10_000 } });
  await setTariffActive(core, { id: truck.id, active: false });
  return site;
}
