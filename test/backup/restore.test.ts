import { statSync } from "node:fs";
import { qrPayload } from "@/rules/ticketCode";
import { Cancelled } from "@/services/longJob";
import { resolveScan } from "@/services/lookup";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { openEmptyCore, openTestSite } from "../support/testSite";
import { allRows, cancelAtStep, exportText, restoreText, scratchPath } from "./support";
import { openVariedSite } from "./variedSite";

let backup;
beforeAll(async () => (backup = await exportText(await openVariedSite())));

describe("the question", () => {
  test("says what the file holds and what it replaces, and a no changes nothing", async () => {
    const site = await openTestSite({ profile: { name: "Pantai Indah" } });
    await site.pay(await site.park("A1"));
    await site.park("A2");
    const before = allRows(site);
    const confirm = jest.fn(async () => false);

    await expect(restoreText(site, backup, { confirm })).rejects.toThrow(Cancelled);

    expect(confirm).toHaveBeenCalledWith({
      exportedAt: "2026-03-12T09:50:00Z",
      incoming: { siteName: "Pasar Minggu", tariffs: 3, sessions: 6, parked: 3 },
      replaced: { siteName: "Pantai Indah", tariffs: 2, sessions: 2, parked: 1 },
    });
    expect(allRows(site)).toEqual(before);
    expect(site.sqlite.pragma("foreign_keys", { simple: true })).toBe(1);
  });

  test("names nothing to replace at first run", async () => {
    const confirm = jest.fn(async () => true);
    await restoreText(await openEmptyCore(), backup, { confirm });
    expect(confirm).toHaveBeenCalledWith(expect.objectContaining({ replaced: null }));
  });

  test("frees the database when its screen closes unanswered", async () => {
    const site = await openTestSite();
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress() {} };
    const confirm = () => new Promise(() => setTimeout(() => controller.abort()));

    await expect(restoreText(site, backup, { confirm, control })).rejects.toThrow(Cancelled);
    expect((await site.park()).ticketCode).toBe("PK-260312-0001");
  });
});

test("cancel at any step stops there and changes nothing", async () => {
  const source = await openTestSite();
  await addSampleSessions(source.core, { sessions: 600, parked: 10, seed: 1 });
  const text = await exportText(source);
  const whole = cancelAtStep(Infinity);
  await restoreText(source, text, { control: whole });
  const fractions = whole.onProgress.mock.calls.flat();
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions[0]).toBeLessThan(0.5);

  const site = await openVariedSite();
  const before = allRows(site);
  for (let step = 1; step <= fractions.length; step++) {
    const control = cancelAtStep(step);
    await expect(restoreText(site, text, { control })).rejects.toThrow(Cancelled);
    expect(control.onProgress).toHaveBeenCalledTimes(step);
    expect(allRows(site)).toEqual(before);
  }
});

describe("today's counter", () => {
  const nextCode = async (site) =>
    (await site.park("A9", { tariff: allRows(site).tariffs[0] })).ticketCode;

  test("is not lowered, even by a second restore, and lost tickets open nothing", async () => {
    const site = await openTestSite();
    await site.park("A1");
    const early = await exportText(site);
    const lost = await site.park("A2");

    await restoreText(site, early);
    await restoreText(site, early);

    expect(await nextCode(site)).toBe("PK-260312-0003");
    expect(await resolveScan(site.core, qrPayload(lost))).toEqual({ kind: "foreign" });
  });

  test("is not lowered by yesterday's backup", async () => {
    const site = await openTestSite({ at: "2026-03-13T08:00:00+07:00" });
    await site.park();
    await restoreText(site, backup);
    expect(await nextCode(site)).toBe("PK-260313-0002");
  });

  test("follows a backup that is ahead", async () => {
    const site = await openTestSite();
    await site.park();
    await restoreText(site, backup);
    expect(await nextCode(site)).toBe("PK-260312-0007");
  });
});

test("a restore leaves no second copy of the data in the log", async () => {
  const path = scratchPath("priwit.db");
  const site = await openTestSite({ path });
  await restoreText(site, backup);
  expect(statSync(`${path}-wal`).size).toBe(0);
  await site.core.db.close();
});
