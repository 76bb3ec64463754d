import { findSite } from "@/database/queries/site";
import { listTariffs } from "@/database/queries/tariffs";
import { saveSiteProfile, setUpSite } from "@/services/site";
import { addTariff, removeTariff, setTariffActive } from "@/services/tariffs";
import { openTestSite, PROFILE } from "../support/testSite";

let site, core;
beforeEach(async () => {
  site = await openTestSite();
  core = site.core;
});
const names = async () => (await core.db.read(listTariffs)).map(({ name }) => name);

test("setting up twice keeps the first site", async () => {
  await setUpSite(core, {
    profile: { ...PROFILE, name: "Other" },
    language: "id",
    tariffs: [site.car],
  });
  expect(site.sqlite.prepare("select name from sites").pluck().all()).toEqual(["Pasar Minggu"]);
  expect(await names()).toEqual(["Motorbike", "Car"]);
});

test("the currency locks at the first session", async () => {
  await saveSiteProfile(core, { ...PROFILE, currency: "MYR" });
  await site.park();
  await expect(saveSiteProfile(core, PROFILE)).rejects.toThrow("currencyLocked");
  expect((await core.db.read(findSite)).currency).toBe("MYR");
});

test("a new type goes last, under a name of its own", async () => {
  await addTariff(core, { ...site.car, name: "Bus" });
  await expect(addTariff(core, { ...site.car, name: " bus " })).rejects.toThrow("tariffNameTaken");
  expect(await names()).toEqual(["Motorbike", "Car", "Bus"]);
});

test("a type with sessions cannot be deleted, and an unused one can", async () => {
  await site.pay(await site.park());
  await expect(removeTariff(core, site.motorbike.id)).rejects.toThrow("tariffInUse");
  await removeTariff(core, site.car.id);
  expect(await names()).toEqual(["Motorbike"]);
});

test("one type always stays active", async () => {
  await setTariffActive(core, { id: site.car.id, active: false });
  await expect(setTariffActive(core, { id: site.motorbike.id, active: false })).rejects.toThrow(
    "lastActiveTariff",
  );
  await expect(removeTariff(core, site.motorbike.id)).rejects.toThrow("lastActiveTariff");
});
