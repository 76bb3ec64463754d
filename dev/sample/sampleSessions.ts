import { v7 } from "uuid";
import type { Orm } from "@/database/connection";
import { nextSequence } from "@/database/queries/sessions";
import { requireSite, updateSite } from "@/database/queries/site";
import { listTariffs } from "@/database/queries/tariffs";
import * as tables from "@/database/schema";
import type { AuditAction, AuditEntry } from "@/rules/audit";
import type { Session } from "@/rules/session";
import type { Site } from "@/rules/site";
import { termsOf } from "@/rules/tariff";
import { formatTicketCode, ticketDay } from "@/rules/ticketCode";
import { toStamp } from "@/rules/time";
import type { Core } from "@/services/core";
import { insertInBulk } from "./insertInBulk";
import { sampleEnding, sampleNote, samplePlate, sampleTariff, STILL_PARKED } from "./sampleVisit";
import { seededRandom, type Random } from "./seededRandom";

export interface SampleSize {
  sessions: number;
  /** How many of them are still parked. */
  parked: number;
  seed: number;
}

const PAGE = 2000;
/** A market's day from midnight, 1,500 vehicles in all. */
const ARRIVALS_BY_HOUR = [
  8, 8, 8, 16, 40, 90, 140, 160, 150, 130, 110, 90, 70, 60, 60, 70, 80, 70, 50, 36, 24, 14, 8, 8,
];

/** Counted back from now, so sites of any size with one seed share their latest days. */
function arrivalsNewestFirst(random: Random, count: number, now: Date): Float64Array {
  let time = now.getTime();
  return new Float64Array(count).map(() => {
    time -= random.wait(3_600_000 / (ARRIVALS_BY_HOUR[new Date(time).getHours()] ?? 1));
    return time;
  });
}

/** Which arrivals are still parked, counted from the newest: mostly recent ones. */
function chooseParked(random: Random, { sessions, parked }: SampleSize): Set<number> {
  const candidates = Array.from({ length: Math.min(sessions, parked * 3) }, (_, age) => ({
    age,
    rank: age * (0.3 + random.fraction()),
  }));
  candidates.sort((a, b) => a.rank - b.rank);
  return new Set(candidates.slice(0, parked).map(({ age }) => age));
}

function idMaker(random: Random) {
  const bytes = new Uint8Array(16);
  return (stamp: string) =>
    v7({ msecs: Date.parse(stamp), random: bytes.map(() => random.below(256)) });
}

/** Continues each day's numbers after those that the site has already given out. */
function ticketCounter(orm: Orm, site: Site) {
  const counter = { seqDay: "", nextSeq: 1 };
  return {
    async take(entry: Date): Promise<string> {
      const day = ticketDay(entry);
      if (day !== counter.seqDay) {
        counter.seqDay = day;
        counter.nextSeq = await nextSequence(orm, site, day);
      }
      return formatTicketCode(site.ticketPrefix, day, counter.nextSeq++);
    },
    async save(): Promise<void> {
      if (counter.seqDay >= site.seqDay) await updateSite(orm, counter);
    },
  };
}

/** Stores sessions page by page. An ending's audit entry waits for the page that reaches its time. */
function historyWriter(orm: Orm, newId: (stamp: string) => string) {
  let page: Session[] = [];
  let waiting: AuditEntry[] = [];
  const audit = (sessionId: string, action: AuditAction, at: string) =>
    waiting.push({ id: newId(at), sessionId, action, at, detail: null });

  async function flush(until: string): Promise<void> {
    const due = waiting.filter(({ at }) => at <= until);
    due.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
    await insertInBulk(orm, tables.sessions, page);
    await insertInBulk(orm, tables.auditEntries, due);
    page = [];
    waiting = waiting.filter(({ at }) => at > until);
  }

  async function add(session: Session): Promise<void> {
    page.push(session);
    audit(session.id, "create", session.entryAt);
    if (session.exitAt) audit(session.id, "pay", session.exitAt);
    if (session.voidedAt) audit(session.id, "void", session.voidedAt);
    if (page.length === PAGE) await flush(session.entryAt);
  }

  return { add, flush };
}

/** Gives a site that is set up a busy market's history, ending now. */
export function addSampleSessions(core: Core, size: SampleSize): Promise<void> {
  return core.db.write(async (orm) => {
    const now = core.now();
    const site = await requireSite(orm);
    const tariffs = (await listTariffs(orm)).filter((tariff) => tariff.active);
    const arrivals = arrivalsNewestFirst(seededRandom(size.seed, -1), size.sessions, now);
    const parkedAges = chooseParked(seededRandom(size.seed, -2), size);
    // The count keeps ids apart when the same sample is added twice.
    const newId = idMaker(seededRandom(size.seed, -3, await orm.$count(tables.sessions)));
    const tickets = ticketCounter(orm, site);
    const history = historyWriter(orm, newId);
    const parkedPlates = new Set<string>();

    for (let age = size.sessions - 1; age >= 0; age--) {
      const random = seededRandom(size.seed, age);
      const entry = new Date(arrivals[age] ?? now);
      const entryAt = toStamp(entry);
      const tariff = sampleTariff(random, tariffs);
      let plate = samplePlate(random);
      while (parkedPlates.has(plate)) plate = samplePlate(random);
      const stays = parkedAges.has(age);
      if (stays) parkedPlates.add(plate);
      const outcome = stays ? STILL_PARKED : sampleEnding(random, { site, tariff, entry, now });

      await history.add({
        id: newId(entryAt),
        ticketCode: await tickets.take(entry),
        plate,
        tariffId: tariff.id,
        tariffSnapshot: termsOf(tariff),
        note: sampleNote(random, site),
        entryAt,
        ticketPrinted: random.chance(0.99),
        createdAt: entryAt,
        updatedAt: outcome.exitAt ?? outcome.voidedAt ?? entryAt,
        ...outcome,
      });
    }
    await history.flush(toStamp(now));
    await tickets.save();
  });
}
