import { readdirSync } from "node:fs";
import { findSite } from "@/database/queries/site";
import { Cancelled } from "@/services/longJob";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { nodeFiles } from "../support/nodeFiles";
import { openTestSite } from "../support/testSite";
import { unwatched } from "./jobControl";
import { cancelAtStep, exportText, failureOf, scratchPath } from "./support";

let site, folder, files;
beforeEach(async () => {
  site = await openTestSite();
  folder = scratchPath("exports");
  files = nodeFiles(folder);
});

const lastBackupAt = async () => (await site.core.db.read(findSite)).lastBackupAt;

test("the file is shared as JSON with both versions first, and its date is noted", async () => {
  const session = await site.park();
  const text = await exportText(site, { files });

  expect(text).toMatch(/^{"schemaVersion":1,"appVersion":"1.0.0",/);
  expect(JSON.parse(text).sessions).toEqual([session]);
  expect(files.shared).toEqual([
    { path: `${folder}/priwit-backup-2026-03-12-1420.json`, mimeType: "application/json" },
  ]);
  expect(await lastBackupAt()).toBe("2026-03-12T07:20:00Z");
});

test("check-ins between its pages stay out of the snapshot, and progress rises to 1", async () => {
  await addSampleSessions(site.core, { sessions: 1100, parked: 10, seed: 1 });
  const arrivals = [];
  const fractions = [];
  function onProgress(fraction) {
    fractions.push(fraction);
    arrivals.push(site.park("LATE"));
  }

  const backup = JSON.parse(await exportText(site, { control: { ...unwatched(), onProgress } }));

  const late = (await Promise.all(arrivals)).map((session) => session.id);
  expect(late.length).toBeGreaterThan(4);
  expect(backup.sessions).toHaveLength(1100);
  expect(backup.auditEntries.filter((entry) => late.includes(entry.sessionId))).toEqual([]);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test("cancel stops at that page and leaves no file and no date", async () => {
  await site.park();
  const control = cancelAtStep(1);

  await expect(exportText(site, { files, control })).rejects.toThrow(Cancelled);

  expect(control.onProgress).toHaveBeenCalledTimes(1);
  expect([readdirSync(folder), files.shared, await lastBackupAt()]).toEqual([[], [], null]);
});

test("a full disk is named, and leaves no file and no date", async () => {
  const write = () => Promise.reject(new Error("write failed: ENOSPC (No space left on device)"));
  const full = { ...files, create: async (name) => ({ ...(await files.create(name)), write }) };

  expect(await failureOf(exportText(site, { files: full }))).toMatch("storage is full");
  expect([readdirSync(folder), files.shared, await lastBackupAt()]).toEqual([[], [], null]);
});

test("a file that was shared is not called failed when its date cannot be stored", async () => {
  site.sqlite.pragma("query_only = ON");
  await exportText(site, { files });
  expect([files.shared.length, await lastBackupAt()]).toEqual([1, null]);
});
