import journal from "../../drizzle/meta/_journal.json";
import { expect, test } from "./support/test";

/** A migration's time as SQLite stores it. */
const storedTime = (ms) => Buffer.from(ms.toString(16).padStart(12, "0"), "hex");
const migratedAt = journal.entries.at(-1).when;

/** Edits the browser's database files from a page on which the app is not running. */
async function replaceStoredBytes(page, from, to) {
  const blank = { contentType: "text/html", body: '<link rel="icon" href="data:,">' };
  await page.route("/blank", (route) => route.fulfill(blank), { times: 1 });
  await page.goto("/blank");
  const replace = async ([wanted, replacement]) => {
    const root = await navigator.storage.getDirectory();
    let replaced = 0;
    for await (const file of (await root.getDirectoryHandle("expo-sqlite")).values()) {
      const bytes = new Uint8Array(await (await file.getFile()).arrayBuffer());
      for (let start = 0; start < bytes.length; start++) {
        if (!wanted.every((byte, offset) => bytes[start + offset] === byte)) continue;
        bytes.set(replacement, start);
        replaced++;
      }
      const writer = await file.createWritable();
      await writer.write(bytes);
      await writer.close();
    }
    return replaced;
  };
  // The app's worker lets go of the files a moment after its page is gone.
  await expect(async () => {
    expect(await page.evaluate(replace, [[...from], [...to]])).toBeGreaterThan(0);
  }).toPass({ timeout: 30_000 });
  await page.goto("/");
}

for (const [fault, sound, faulty, hint] of [
  ["is damaged", Buffer.from("SQLite format"), Buffer.from("?????? ??????"), "Nothing was deleted"],
  ["is from a newer release", storedTime(migratedAt), storedTime(migratedAt + 1), "newer Priwit"],
]) {
  test(`a database that ${fault} gets a plain screen and is not wiped`, async ({ page, gate }) => {
    await gate.open();
    await gate.checkIn("B1XY");

    await replaceStoredBytes(page, sound, faulty);
    await expect(gate.text("Priwit cannot open its data")).toBeVisible();
    await expect(gate.text(hint)).toBeVisible();

    await replaceStoredBytes(page, faulty, sound);
    await gate.tab("On site");
    await expect(gate.row("B1XY")).toBeVisible();
  });
}
