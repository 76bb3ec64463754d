import { voidSession } from "@/services/exit";
import { editTariff } from "@/services/tariffs";
import { openTestSite } from "../support/testSite";

let site, session;
beforeEach(async () => {
  site = await openTestSite();
  session = await site.park();
});
const voidIt = (reason = "wrong plate") =>
  voidSession(site.core, { sessionId: session.id, reason });

test("a payment records the exit, the fee and the cash", async () => {
  site.clock.addMinutes(150);
  expect(await site.pay(session, { amountReceived: 5000 })).toMatchObject({
    state: "paid",
    exitAt: "2026-03-12T09:50:00Z",
    fee: 4000,
    amountReceived: 5000,
  });
});

test("two payments at once charge once", async () => {
  const results = await Promise.allSettled([site.pay(session), site.pay(session)]);
  expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, "notParked"]);
  expect(site.sqlite.prepare("select action from auditEntries").pluck().all()).toEqual([
    "create",
    "pay",
  ]);
});

describe("a quote made at 59 minutes", () => {
  let shown;
  beforeEach(() => {
    site.clock.addMinutes(59);
    shown = { quotedAt: site.core.now(), fee: 2000, amountReceived: 5000 };
  });

  test("is charged, at its own moment, for two minutes", async () => {
    site.clock.addSeconds(119);
    expect(await site.pay(session, shown)).toMatchObject({
      fee: 2000,
      exitAt: "2026-03-12T08:19:00Z",
    });
  });

  test("is refused after that, and no other amount is charged", async () => {
    site.clock.addSeconds(120);
    await expect(site.pay(session, shown)).rejects.toThrow("feeChanged");
    expect(await site.reload(session)).toEqual(session);
  });

  test("is blocked once the clock is set before the entry", async () => {
    site.clock.addMinutes(-60);
    await expect(site.pay(session, shown)).rejects.toThrow("clockBeforeEntry");
  });

  test.each([1999, 2000.5, NaN])("is not settled by %d", async (amountReceived) => {
    await expect(site.pay(session, { ...shown, amountReceived })).rejects.toThrow("amountShort");
  });
});

test("a tariff change leaves parked vehicles on their snapshot", async () => {
  await editTariff(site.core, {
    id: site.motorbike.id,
    terms: { ...site.motorbike, firstPeriodFee: 9000 },
  });
  const later = await site.park("D1");
  site.clock.addMinutes(30);
  expect([(await site.pay(await site.reload(session))).fee, (await site.pay(later)).fee]).toEqual([
    2000, 9000,
  ]);
});

test("a void needs a reason, and is never earlier than the entry", async () => {
  await expect(voidIt(" ")).rejects.toThrow("required");
  site.clock.addMinutes(-30);
  expect(await voidIt()).toMatchObject({
    state: "void",
    voidReason: "wrong plate",
    voidedAt: session.entryAt,
  });
  await expect(site.pay(session)).rejects.toThrow("notParked");
});

test("a paid session cannot be voided", async () => {
  await site.pay(session);
  await expect(voidIt()).rejects.toThrow("notParked");
});

test.each([
  "state = 'paid'",
  "state = 'gone'",
  "fee = 1000",
  "receiptPrinted = 1",
  "plate = 'b 1'",
  "state = 'paid', exitAt = entryAt, fee = 2000, amountReceived = 1000",
  "state = 'paid', exitAt = '2020-01-01T00:00:00Z', fee = 0, amountReceived = 0",
  "state = 'void', voidedAt = entryAt",
  "tariffId = 'missing'",
])("the database itself refuses %s", (change) => {
  expect(() => site.sqlite.exec(`update sessions set ${change}`)).toThrow(/constraint failed/);
});
