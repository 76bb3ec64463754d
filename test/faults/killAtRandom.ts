import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Database as Sqlite } from "better-sqlite3";
import { defaultTariffs } from "@/rules/tariff";
import { exportBackup } from "@/services/backup/export";
import { eraseAllData } from "@/services/erase";
import { setUpSite } from "@/services/site";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { seededRandom } from "../../dev/sample/seededRandom";
import { unwatched } from "../backup/jobControl";
import { bundleForNode } from "../support/bundleForNode";
import { nodeFiles } from "../support/nodeFiles";
import { backupPath, BACKUPS, openSiteIn, WORKS } from "./killSite";

export interface KillTally {
  kills: number;
  /** Check-ins, payments and restores that had returned before a kill. */
  confirmedWrites: number;
  /** These three must be 0. */
  lostWrites: number;
  unsoundDatabases: number;
  halfDoneRestores: number;
}

const LONGEST_LIFE_MS = { checkIn: 40, payment: 40, restore: 150 };

/** Leaves the last site in the database, and returns what each backup holds. */
async function makeBackups(folder: string, seed: number): Promise<string[]> {
  const { core, sqlite } = await openSiteIn(folder);
  const tariffs = defaultTariffs({ motorbike: "Motor", car: "Mobil" });
  const contents = [];
  for (let number = 0; number < BACKUPS; number++) {
    const files = nodeFiles(join(folder, "exports"));
    const profile = { name: `Pasar ${number}`, footerText: "", ticketPrefix: "PK" };
    await eraseAllData(core, files);
    await setUpSite(core, { profile: { ...profile, currency: "IDR" }, language: "id", tariffs });
    await addSampleSessions(core, { sessions: 300, parked: 20, seed: seed + number });
    await exportBackup(core, { files, appVersion: "1.0.0" }, unwatched());
    for (const { path } of files.shared) renameSync(path, backupPath(folder, number));
    contents.push(contentOf(sqlite));
  }
  await core.db.close();
  return contents;
}

/** Everything but the ticket counter, which a restore may keep. */
function contentOf(sqlite: Sqlite): string {
  const sources = [
    "id, name from sites",
    "* from tariffs",
    "* from sessions",
    "* from auditEntries",
  ];
  return JSON.stringify(sources.map((source) => sqlite.prepare(`select ${source}`).raw().all()));
}

/** The file is whole, and no change is there without its audit entry or its number. */
function isSound(sqlite: Sqlite): boolean {
  const entries = (action: string) =>
    `(select count(*) from auditEntries where sessionId = sessions.id and action = '${action}')`;
  const halfWritten = sqlite.prepare(`
    select 1 from sessions, sites
    where ${entries("create")} <> 1 or ${entries("pay")} <> (state = 'paid')
      or (ticketDay = seqDay and ticketSeq >= nextSeq)`);
  return (
    sqlite.pragma("integrity_check", { simple: true }) === "ok" &&
    sqlite.pragma("foreign_key_check", { simple: true }) === undefined &&
    halfWritten.get() === undefined
  );
}

/** Kills the worker `lifeMs` after its first confirmed write, and returns all that it confirmed. */
async function runAndKill(command: string[], lifeMs: number): Promise<string[][]> {
  const worker = spawn(process.execPath, command, { stdio: ["ignore", "pipe", "inherit"] });
  let printed = "";
  worker.stdout.on("data", (chunk) => (printed += chunk));
  worker.stdout.once("data", () => setTimeout(() => worker.kill("SIGKILL"), lifeMs));
  const [code, signal] = await once(worker, "close");
  if (signal !== "SIGKILL") throw new Error(`The worker ended by itself, with code ${code}`);
  const lines = printed.trim().split("\n");
  return lines.map((line) => line.split(" "));
}

/** Kills a process of the app's services during check-in, payment and restore in turn. */
export async function killAtRandom(options: { kills: number; seed: number }): Promise<KillTally> {
  const script = await bundleForNode("test/faults/killedWorker.ts");
  const random = seededRandom(options.seed);
  const folder = mkdtempSync(join(tmpdir(), "priwit-kills-"));
  const tally = {
    kills: 0,
    confirmedWrites: 0,
    lostWrites: 0,
    unsoundDatabases: 0,
    halfDoneRestores: 0,
  };

  try {
    const backups = await makeBackups(folder, options.seed);
    while (tally.kills < options.kills) {
      const work = WORKS[tally.kills++ % WORKS.length] ?? "checkIn";
      const lifeMs = random.below(LONGEST_LIFE_MS[work]);
      const confirmed = await runAndKill([script, folder, work], lifeMs);
      tally.confirmedWrites += confirmed.length;

      const { core, sqlite } = await openSiteIn(folder);
      if (!isSound(sqlite)) tally.unsoundDatabases++;
      if (work === "restore") {
        // The kill may fall between a commit and its confirmation.
        const allowed = [confirmed.length - 1, confirmed.length].map((turn) => turn % BACKUPS);
        const found = backups.indexOf(contentOf(sqlite));
        if (found === -1) tally.halfDoneRestores++;
        else if (!allowed.includes(found)) tally.lostWrites++;
      } else {
        const stored = sqlite.prepare(
          "select 1 from sessions where state in (?, 'paid') and id = ?",
        );
        tally.lostWrites += confirmed.filter(([state, id]) => !stored.get(state, id)).length;
      }
      await core.db.close();
    }
    return tally;
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
