import { listAuditEntries } from "@/database/queries/audit";
import { qrPayload } from "@/rules/ticketCode";
import { correctSession, undoPayment } from "@/services/corrections";
import { resolveScan } from "@/services/lookup";
import { editTariff } from "@/services/tariffs";
import { openTestSite } from "../support/testSite";

let site, session;
beforeEach(async () => {
  site = await openTestSite();
  session = await site.park();
});

const correct = (changes) =>
  correctSession(site.core, {
    sessionId: session.id,
    plate: session.plate,
    tariffId: session.tariffId,
    note: "",
    entryAt: new Date(session.entryAt),
    ...changes,
  });
const undo = () => undoPayment(site.core, { sessionId: session.id, reason: "Wrong vehicle" });
const lastEntry = async () =>
  (await site.core.db.read((orm) => listAuditEntries(orm, session.id))).at(-1);

test("a correction keeps the code and audits only what changed", async () => {
  expect(await correct({ plate: "b 1243 xy", note: "Red" })).toMatchObject({
    plate: "B1243XY",
    ticketCode: session.ticketCode,
  });
  expect((await lastEntry()).detail).toEqual({
    before: { plate: "B1234XY", note: null },
    after: { plate: "B1243XY", note: "Red" },
  });
});

test("saving with no change writes nothing", async () => {
  await correct({});
  expect((await lastEntry()).action).toBe("create");
});

test("only a change of type takes a new snapshot", async () => {
  await editTariff(site.core, {
    id: site.motorbike.id,
    terms: { ...site.motorbike, firstPeriodFee: 9000 },
  });
  expect((await correct({ plate: "D1" })).tariffSnapshot.firstPeriodFee).toBe(2000);
  expect((await correct({ tariffId: site.car.id })).tariffSnapshot).toMatchObject({
    name: "Car",
    firstPeriodFee: 5000,
  });
});

test("every ticket printed for a corrected entry time still scans, and no other time does", async () => {
  const first = await correct({ entryAt: new Date("2026-03-12T06:00:00Z") });
  const second = await correct({ entryAt: new Date("2026-03-12T05:00:00Z") });
  const forged = { ...session, entryAt: "2026-03-12T04:00:00Z" };
  const outcomes = await Promise.all(
    [session, first, second, forged].map((ticket) => resolveScan(site.core, qrPayload(ticket))),
  );
  expect(outcomes.map(({ kind }) => kind)).toEqual(["found", "found", "found", "foreign"]);
});

test("a future entry time, or a closed session, is refused", async () => {
  await expect(correct({ entryAt: new Date("2026-03-12T07:21:00Z") })).rejects.toThrow(
    "entryInFuture",
  );
  await site.pay(session);
  await expect(correct({ plate: "D1" })).rejects.toThrow("notParked");
});

test("an undone payment parks the vehicle again and keeps what was undone", async () => {
  site.clock.addMinutes(150);
  await site.pay(session, { lostTicket: true, amountReceived: 20_000 });
  expect(await undo()).toEqual({ ...session, updatedAt: "2026-03-12T09:50:00Z" });
  expect(await lastEntry()).toMatchObject({
    action: "edit",
    detail: {
      reason: "Wrong vehicle",
      before: { state: "paid", fee: 14_000, amountReceived: 20_000, lostTicket: true },
    },
  });
  await expect(undo()).rejects.toThrow("notPaid");
});

test("a payment stays once its local day is over", async () => {
  site.clock.set("2026-03-12T23:59:59+07:00");
  await site.pay(session);
  site.clock.addSeconds(1);
  await expect(undo()).rejects.toThrow("undoTooLate");
});
