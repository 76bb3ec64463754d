import { readFileSync } from "node:fs";
import { expect, test } from "./support/test";

async function exportBackup(page, gate) {
  await gate.tab("Settings");
  const downloading = page.waitForEvent("download");
  await gate.row("Export backup").click();
  return readFileSync(await (await downloading).path(), "utf8");
}

/** Chat apps rename and relabel what they forward. */
async function chooseFile(page, opener, text) {
  const choosing = page.waitForEvent("filechooser");
  await opener.click();
  const file = { name: "DOC-0007.bin", mimeType: "application/octet-stream" };
  await (await choosing).setFiles({ ...file, buffer: Buffer.from(text) });
}

async function importBackup(page, gate, text) {
  await gate.tab("Settings");
  await chooseFile(page, gate.row("Import backup"), text);
}

async function deleteAllData(gate) {
  await gate.tab("Settings");
  await gate.row("Delete all data").click();
  await gate.field("Type DELETE to confirm").fill("delete ");
  await gate.button("Delete all data").click();
}

async function expectParked(gate, plates) {
  await gate.tab("On site");
  await expect(gate.row("B\\d+XY")).toContainText(plates);
  await expect(gate.row("B\\d+XY")).toHaveCount(plates.length);
}

/** Taps Cancel from inside the page as soon as a job shows progress, so it cannot finish first. */
function cancelOnProgress(page) {
  return page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const bar = document.querySelector('[role="progressbar"]:not([aria-valuenow="0"])');
      if (!bar) return;
      observer.disconnect();
      document.body.dataset.cancelledAt = bar.getAttribute("aria-valuenow");
      bar.closest('[aria-modal="true"]').querySelector('[aria-label="Cancel"]').click();
    });
    delete document.body.dataset.cancelledAt;
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

async function expectCancelledMidway(page, gate) {
  await expect(page.locator("body")).toHaveAttribute("data-cancelled-at", /^\d\d?$/);
  await expect(gate.dialog).toBeHidden();
}

test("a backup is dated in Settings, and replaces all data once confirmed", async ({
  page,
  gate,
}) => {
  await gate.open();
  await gate.checkIn("B1XY");
  await gate.tab("Settings");
  await expect(gate.row("Export backup")).toContainText("No backup yet");
  const backup = await exportBackup(page, gate);
  await expect(gate.row("Export backup")).toContainText("Last backup: 12/03/2026 14:2");
  await gate.checkIn("B2XY");

  await importBackup(page, gate, backup);
  await expect(gate.dialog).toContainText(/1 ticket · 1 parked.*2 tickets · 2 parked/);
  await gate.button("Cancel").click();
  await expectParked(gate, ["B2XY", "B1XY"]);

  await importBackup(page, gate, backup);
  await gate.button("Replace all data").click();
  await expect(gate.text("Backup restored")).toBeVisible();
  await expectParked(gate, ["B1XY"]);

  await gate.checkIn("B3XY");
  await expect(gate.slips.first()).toContainText("PK-260312-0003");
});

test("export and import show progress, and cancel changes nothing", async ({ page, gate }) => {
  await gate.open({ sessions: 4000 });
  await gate.tab("Settings");
  await cancelOnProgress(page);
  await gate.row("Export backup").click();
  await expectCancelledMidway(page, gate);
  await expect(gate.row("Export backup")).toContainText("No backup yet");

  const backup = await exportBackup(page, gate);
  await gate.checkIn("B1XY");
  await cancelOnProgress(page);
  await importBackup(page, gate, backup);
  await expectCancelledMidway(page, gate);

  await gate.checkIn("B2XY");
  await expectParked(gate, ["B2XY", "B1XY"]);
});

test("a refused file or a full disk is named, and nothing changes", async ({ page, gate }) => {
  await gate.open();
  await gate.checkIn("B1XY");
  await gate.checkIn("B2XY");
  const backup = await exportBackup(page, gate);
  await gate.checkIn("B3XY");

  for (const [text, cause] of [
    [backup.replace('"schemaVersion":1', '"schemaVersion":2'), "format version 2"],
    [backup.slice(0, -200), "cut off"],
    ["plate,fee\nB1XY,2000", "not a Priwit backup"],
    [backup.replace("260312-0002", "260312-0001"), "repeats the ticket code PK-260312-0001"],
  ]) {
    await importBackup(page, gate, text);
    await expect(gate.dialog).toContainText(cause);
    await gate.dialog.getByRole("button", { name: "Close" }).click();
  }

  await gate.diskFull.check();
  await importBackup(page, gate, backup);
  await gate.button("Replace all data").click();
  await expect(gate.dialog).toContainText("storage is full");
  await gate.dialog.getByRole("button", { name: "Close" }).click();

  await page.reload();
  await expectParked(gate, ["B3XY", "B2XY", "B1XY"]);
});

test("first-run setup restores a backup, with its printer and language", async ({ page, gate }) => {
  await gate.open();
  await gate.checkIn("B1XY");
  const backup = await exportBackup(page, gate);
  await deleteAllData(gate);

  const inIndonesian = backup.replace('"language":"en"', '"language":"id"');
  await chooseFile(page, gate.button("Restore a backup"), inIndonesian);
  await expect(gate.dialog).toContainText("1 ticket · 1 parked");
  await gate.button("Restore").click();

  await expect(gate.text("Cadangan dipulihkan")).toBeVisible();
  await gate.field("Plat nomor").fill("B2XY");
  await gate.button("Simpan & cetak").click();
  await expect(gate.slips.first()).toContainText("PK-260312-0002");
});

test("deleting all data needs the typed word, and returns to setup", async ({ page, gate }) => {
  await gate.open();
  await gate.checkIn("B1XY");
  await expectParked(gate, ["B1XY"]);
  await gate.tab("Reports");
  await gate.tab("Settings");
  await gate.row("Delete all data").click();
  await gate.field("Type DELETE to confirm").fill("DELET");
  await expect(gate.button("Delete all data")).toBeDisabled();
  await gate.button("Cancel").click();

  await deleteAllData(gate);
  await gate.setUp({ name: "Pantai Indah" });

  await expect(gate.text("B1XY")).toHaveCount(0);
  await gate.tab("On site");
  await expect(gate.text("No vehicles parked")).toBeVisible();
  await page.reload();
  await expect(gate.text("No vehicles parked")).toBeVisible();
});
