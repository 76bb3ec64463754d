import { defaultTariffs, termsOf } from "@/rules/tariff";
import { correctSession, undoPayment } from "@/services/corrections";
import { eraseAllData } from "@/services/erase";
import { voidSession } from "@/services/exit";
import { savePrinter } from "@/services/printing/savePrinter";
import { printSessionSlip } from "@/services/printing/sessionSlips";
import { savePreferences, saveSiteProfile, setUpSite } from "@/services/site";
import { addTariff, editTariff, removeTariff, setTariffActive } from "@/services/tariffs";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { allRows, exportText, failureOf, restoreText, scratchPath } from "../backup/support";
import { openVariedSite, PRINTER } from "../backup/variedSite";
import { nodeFiles } from "../support/nodeFiles";
import { openEmptyCore, openTestSite, PROFILE } from "../support/testSite";

const STORAGE_FULL = "The phone's storage is full. Nothing was changed.";
const WRITES = /^\s*(insert|update|delete|with incoming|commit)/;

let backup;
beforeAll(async () => (backup = await exportText(await openVariedSite())));

/** The disk takes `room` more writing statements, and is full after that. */
function limitDisk({ driver, sqlite }, sqliteRollsBack) {
  const disk = { room: 0 };
  const { query } = driver;
  driver.query = async (sql, params) => {
    if (!WRITES.test(sql) || disk.room-- > 0) return query(sql, params);
    if (sqliteRollsBack) sqlite.exec("rollback");
    throw new Error("Error code 13: database or disk is full");
  };
  return disk;
}

/** Fails each writing statement of `work` in turn, until it has none left and succeeds. */
async function expectEveryFailureToBeHarmless(site, work, sqliteRollsBack) {
  const before = allRows(site);
  const disk = limitDisk(site, sqliteRollsBack);
  for (let statement = 0; ; statement++) {
    disk.room = statement;
    const message = await failureOf(work(site));
    if (disk.room >= 0) {
      expect(statement).toBeGreaterThanOrEqual(2);
      expect(allRows(site)).not.toEqual(before);
      return;
    }
    expect(message).toMatch(STORAGE_FULL);
    expect(allRows(site)).toEqual(before);
  }
}

const SERVICES = {
  "check-in": ({ park }) => park("A3"),
  payment: ({ pay, parked }) => pay(parked),
  void: ({ core, parked }) => voidSession(core, { sessionId: parked.id, reason: "left" }),
  correction: ({ core, parked }) =>
    correctSession(core, { ...parked, sessionId: parked.id, note: "red", entryAt: core.now() }),
  "undoing a payment": ({ core, paid }) => undoPayment(core, { sessionId: paid.id, reason: "no" }),
  "the site profile": ({ core }) => saveSiteProfile(core, { ...PROFILE, name: "Pasar Baru" }),
  preferences: ({ core }) => savePreferences(core, { language: "id" }),
  "adding a tariff": ({ core, car }) => addTariff(core, { ...termsOf(car), name: "Van" }),
  "editing a tariff": ({ core, car }) =>
    editTariff(core, { id: car.id, terms: { ...termsOf(car), flatFee: true } }),
  "deactivating a tariff": ({ core, car }) => setTariffActive(core, { ...car, active: false }),
  "deleting a tariff": ({ core, car }) => removeTariff(core, car.id),
  "saving the printer": ({ core }) => savePrinter(core, PRINTER),
  restore: (site) => restoreText(site, backup),
  "deleting all data": ({ core }) => eraseAllData(core, nodeFiles(scratchPath("exports"))),
};

describe.each([
  ["the statement", false],
  ["the whole transaction", true],
])("when a full disk undoes %s, it is named, nothing changes and a retry works", (_, rollsBack) => {
  test.each(Object.keys(SERVICES))("%s", async (name) => {
    const site = await openTestSite();
    const parked = await site.park("A1");
    const paid = await site.pay(await site.park("A2"));
    await expectEveryFailureToBeHarmless({ ...site, parked, paid }, SERVICES[name], rollsBack);
  });

  test("first-run setup", async () => {
    const tariffs = defaultTariffs({ motorbike: "Motor", car: "Mobil" });
    const setUp = ({ core }) => setUpSite(core, { profile: PROFILE, language: "id", tariffs });
    await expectEveryFailureToBeHarmless(await openEmptyCore(), setUp, rollsBack);
  });
});

test("on a full disk a first ticket still prints, but a reprint is refused unsent", async () => {
  const site = await openTestSite();
  const request = { sessionId: (await site.park()).id, kind: "ticket" };
  const before = allRows(site);
  const sent = [];
  const spooler = { print: async (draft) => void sent.push(await draft()) };
  const print = (isReprint) => printSessionSlip(site.core, spooler, { ...request, isReprint });
  limitDisk(site, true);

  await print(false);
  expect(await failureOf(print(true))).toMatch(STORAGE_FULL);

  expect(sent).toHaveLength(1);
  expect(allRows(site)).toEqual(before);
});

describe("when SQLite itself runs out of pages", () => {
  let site;
  beforeEach(async () => {
    site = await openTestSite({ path: scratchPath("priwit.db") });
    await site.park();
    site.sqlite.pragma(`max_page_count = ${site.sqlite.pragma("page_count", { simple: true })}`);
  });
  afterEach(() => site.core.db.close());

  test("the refused check-in uses up no number", async () => {
    let saved = 1;
    const parkUntilFull = async () => {
      for (; saved < 100; saved++) await site.park();
    };
    expect(await failureOf(parkUntilFull())).toMatch(STORAGE_FULL);
    expect(allRows(site).sessions).toHaveLength(saved);

    site.sqlite.pragma("max_page_count = 1000");
    expect(Number((await site.park()).ticketCode.slice(-4))).toBe(saved + 1);
  });

  test("a restore keeps the data that it was to replace", async () => {
    const source = await openTestSite();
    await addSampleSessions(source.core, { sessions: 300, parked: 10, seed: 1 });
    const before = allRows(site);

    expect(await failureOf(restoreText(site, await exportText(source)))).toMatch(STORAGE_FULL);

    expect(allRows(site)).toEqual(before);
    expect(site.sqlite.pragma("integrity_check", { simple: true })).toBe("ok");
  });
});
