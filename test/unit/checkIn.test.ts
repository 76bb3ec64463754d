import { listAuditEntries } from "@/database/queries/audit";
import { findLastSession } from "@/database/queries/sessions";
import { checkIn } from "@/services/checkIn";
import { saveSiteProfile } from "@/services/site";
import { setTariffActive } from "@/services/tariffs";
import { openTestSite, PROFILE } from "../support/testSite";

let site;
beforeEach(async () => (site = await openTestSite()));
const attempt = (plate) => checkIn(site.core, { plate, tariffId: site.motorbike.id, note: "" });
const nextCode = async () => (await site.park()).ticketCode;

test("stores a parked session with its snapshot and audit entry", async () => {
  site.clock.addSeconds(0.9);
  const session = await site.park("b 1234 xy", { note: " Robert'); drop table sessions; -- " });
  expect(session).toMatchObject({
    ticketCode: "PK-260312-0001",
    plate: "B1234XY",
    note: "Robert'); drop table sessions; --",
    state: "parked",
    entryAt: "2026-03-12T07:20:00Z",
    ticketPrinted: false,
    tariffSnapshot: { name: "Motorbike", firstPeriodFee: 2000 },
  });
  expect(await site.reload(session)).toEqual(session);
  expect(await site.core.db.read((orm) => listAuditEntries(orm, session.id))).toMatchObject([
    { action: "create" },
  ]);
});

test("the audit entry has the entry time, even if the clock moves during the save", async () => {
  const core = { ...site.core, now: () => new Date(site.clock.addMinutes(60)) };
  const { session } = await checkIn(core, { plate: "B1", tariffId: site.motorbike.id, note: "" });
  const [entry] = await core.db.read((orm) => listAuditEntries(orm, session.id));
  expect(entry.at).toBe(session.entryAt);
});

test("fifty check-ins at once get the numbers 1 to 50", async () => {
  const codes = await Promise.all(Array.from({ length: 50 }, nextCode));
  expect(codes.map((code) => Number(code.slice(10)))).toEqual(codes.map((_, index) => index + 1));
});

test("the count restarts at local midnight, and continues when the clock returns to a day", async () => {
  site.clock.set("2026-03-12T23:59:59+07:00");
  expect([await nextCode(), await nextCode()]).toEqual(["PK-260312-0001", "PK-260312-0002"]);
  site.clock.addSeconds(1);
  expect(await nextCode()).toBe("PK-260313-0001");
  site.clock.addMinutes(-60);
  expect(await nextCode()).toBe("PK-260312-0003");
  expect((await site.core.db.read(findLastSession)).ticketCode).toBe("PK-260312-0003");
});

test("numbers past 9999 have five digits and are compared as numbers", async () => {
  site.sqlite.exec("update sites set nextSeq = 9999");
  expect([await nextCode(), await nextCode()]).toEqual(["PK-260312-9999", "PK-260312-10000"]);
  site.clock.addMinutes(1440);
  await nextCode();
  site.clock.addMinutes(-1440);
  expect(await nextCode()).toBe("PK-260312-10001");
});

test("a new prefix does not restart the count", async () => {
  await nextCode();
  await saveSiteProfile(site.core, { ...PROFILE, ticketPrefix: " psr" });
  expect(await nextCode()).toBe("PSR-260312-0002");
});

test("a plate that is parked is a warning, until it has left", async () => {
  const first = await site.park("B1234XY");
  expect(await attempt("b-1234-xy")).toEqual({ warnings: { duplicate: first, clockBehind: null } });
  await site.pay(first);
  expect((await attempt("b-1234-xy")).session.ticketCode).toBe("PK-260312-0002");
});

test("a clock behind the last entry written warns once", async () => {
  await site.park("A1");
  site.clock.addMinutes(-90);
  expect((await attempt("A2")).warnings.clockBehind).toBe("2026-03-12T07:20:00Z");
  await site.park("A2");
  expect((await attempt("A3")).warnings).toBeUndefined();
});

test("a failed audit entry takes the session and its number with it", async () => {
  site.sqlite.exec(
    "create trigger jam before insert on auditEntries begin select raise(abort, 'jam'); end",
  );
  await expect(site.park()).rejects.toThrow();
  site.sqlite.exec("drop trigger jam");
  expect(await nextCode()).toBe("PK-260312-0001");
});

test("a bad plate or a deactivated type is refused", async () => {
  await expect(attempt("B12!4")).rejects.toThrow("plateCharacters");
  await setTariffActive(site.core, { id: site.motorbike.id, active: false });
  await expect(attempt("B1")).rejects.toThrow("tariffUnavailable");
});
