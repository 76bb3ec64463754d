import { readFileSync, writeFileSync } from "node:fs";
import { rootMessage } from "@/database/failures";
import migrations from "../../drizzle/migrations";
import { allRows, failureOf, scratchPath } from "../backup/support";
import { openVariedSite } from "../backup/variedSite";
import { openEmptyCore } from "../support/testSite";

let path, rows;
beforeEach(async () => {
  path = scratchPath("priwit.db");
  const site = await openVariedSite({ path });
  rows = allRows(site);
  await site.core.db.close();
});

const openingError = () => openEmptyCore({ path }).then(() => "It opened.", rootMessage);

async function reopenedRows() {
  const site = await openEmptyCore({ path });
  const found = allRows(site);
  await site.core.db.close();
  return found;
}

/** Runs `work` as a later release that has one more migration. */
async function asLaterRelease(statements, work) {
  const { entries } = migrations.journal;
  const { idx, when } = entries.at(-1);
  const name = `m${String(idx + 1).padStart(4, "0")}`;
  entries.push({ idx: idx + 1, when: when + 1, tag: "later", breakpoints: true });
  migrations.migrations[name] = statements.join("--> statement-breakpoint");
  try {
    return await work();
  } finally {
    entries.pop();
    delete migrations.migrations[name];
  }
}

test.each([
  ["a ruined header", (bytes) => bytes.fill(0x55, 0, 100), "not a database"],
  ["a ruined schema", (bytes) => bytes.fill(0x55, 100, 4096), "malformed"],
  ["its second half missing", (bytes) => bytes.subarray(0, bytes.length / 2), "malformed"],
])("a file with %s fails to open, and keeps every byte", async (_, damage, cause) => {
  const damaged = damage(readFileSync(path));
  writeFileSync(path, damaged);

  expect(await openingError()).toMatch(cause);
  expect(readFileSync(path).equals(damaged)).toBe(true);
});

test("a migration that fails halfway is undone, and the earlier release still opens", async () => {
  const statements = ["delete from auditEntries", "alter table missing add bay text"];

  expect(await asLaterRelease(statements, openingError)).toMatch("no such table: missing");
  expect(await reopenedRows()).toEqual(rows);
});

test("a newer release's database is refused by name, and keeps every byte", async () => {
  const statements = ["create table bays (id text)"];
  expect(await asLaterRelease(statements, reopenedRows)).toEqual({ ...rows, bays: [] });
  const migrated = readFileSync(path);

  expect(await failureOf(openEmptyCore({ path }))).toMatch("from a newer Priwit");
  expect(readFileSync(path).equals(migrated)).toBe(true);
});
