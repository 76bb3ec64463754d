import { termsOf } from "@/rules/tariff";
import { checkIn } from "@/services/checkIn";
import { correctSession, undoPayment } from "@/services/corrections";
import { collectPayment, voidSession } from "@/services/exit";
import { saveSiteProfile } from "@/services/site";
import { editTariff } from "@/services/tariffs";
import { exportText, restoreText } from "../backup/support";
import { openEmptyCore, PROFILE } from "../support/testSite";
import { feeDue, localDay } from "./marketModel";

const HOUR = 3600;
const ZONES = ["Asia/Jakarta", "Asia/Makassar", "Asia/Jayapura", "America/Los_Angeles"];

const copyOf = (value) => JSON.parse(JSON.stringify(value));
const numberOf = (visit) => Number(visit.code.split("-")[2]);

/** Taps twice at once. The first tap ends as `expected`, and the second never does the work. */
async function doubleTap(action, expected) {
  const results = await Promise.allSettled([action(), action()]);
  const [first, second] = results.map(({ reason }) => (reason ? (reason.code ?? reason) : "done"));
  expect(first).toBe(expected);
  expect(second).toMatch(expected === "done" ? /^notPa(rked|id)$/ : expected);
  return expected === "done";
}

async function arrive(market) {
  const { site, random, notebook } = market;
  const tariff = random.pick(notebook.tariffs);
  const request = { plate: `B${random.below(40)}XY`, tariffId: tariff.id, note: "" };
  const taps = await Promise.all([checkIn(site.core, request), checkIn(site.core, request)]);
  const isDuplicate = notebook.visits.some(
    ({ plate, state }) => plate === request.plate && state === "parked",
  );
  expect(Boolean(taps[0].warnings?.duplicate)).toBe(isDuplicate);
  expect(taps[1].session).toBeUndefined();

  const { session } = taps[0].session
    ? taps[0]
    : await checkIn(site.core, { ...request, confirmed: true });
  const entry = market.nowSeconds();
  const { id, ticketCode: code } = session;
  expect(code).toMatch(`${notebook.prefix}-${localDay(entry)}-`);
  const vehicle = { plate: request.plate, tariff: copyOf(tariff) };
  const visit = { id, code, ...vehicle, entry, state: "parked", fee: null, qrs: [] };
  notebook.visits.push(visit);
  market.handOut(visit, session);
  return taps[0].session ? "done" : "warned";
}

async function leave(market) {
  const { site, random, notebook } = market;
  const visit = market.pickVisit("parked");
  const lostTicket = random.chance(0.1);
  const quoted = market.nowSeconds();
  const fee = feeDue(visit, quoted, lostTicket);
  const payment = { sessionId: visit.id, quotedAt: site.core.now(), fee, lostTicket };
  const wait = random.pick([0, 20, 119, 120, HOUR]);
  site.clock.addSeconds(wait);

  const end = wait < 120 ? quoted : quoted + wait;
  let expected = "done";
  if (feeDue(visit, end, lostTicket) !== fee) expected = "feeChanged";
  if (end < visit.entry) expected = "clockBeforeEntry";
  if (visit.state !== "parked") expected = "notParked";
  const collect = () => collectPayment(site.core, { ...payment, amountReceived: fee + 1000 });
  if (await doubleTap(collect, expected)) {
    Object.assign(visit, { state: "paid", fee, end });
    notebook.cash += fee;
  }
  return expected;
}

async function cancel(market) {
  const visit = market.pickVisit("parked");
  const expected = visit.state === "parked" ? "done" : "notParked";
  const request = { sessionId: visit.id, reason: "did not park" };
  if (await doubleTap(() => voidSession(market.site.core, request), expected))
    Object.assign(visit, { state: "void", end: Math.max(visit.entry, market.nowSeconds()) });
  return expected;
}

async function refund(market) {
  const visit = market.pickVisit("paid");
  let expected = localDay(visit.end) === localDay(market.nowSeconds()) ? "done" : "undoTooLate";
  if (visit.state !== "paid") expected = "notPaid";
  const request = { sessionId: visit.id, reason: "wrong vehicle" };
  if (await doubleTap(() => undoPayment(market.site.core, request), expected)) {
    market.notebook.cash -= visit.fee;
    Object.assign(visit, { state: "parked", fee: null });
  }
  return expected;
}

async function correct(market) {
  const { site, random, notebook } = market;
  const visit = market.pickVisit("parked");
  const tariff = random.pick(notebook.tariffs);
  const plate = `D${random.below(40)}AB`;
  const entry = market.nowSeconds() - random.below(30 * HOUR);
  const vehicle = { plate, tariffId: tariff.id, note: "", entryAt: new Date(entry * 1000) };
  const correction = correctSession(site.core, { ...vehicle, sessionId: visit.id });
  if (visit.state !== "parked") {
    await expect(correction).rejects.toThrow("notParked");
    return "notParked";
  }
  market.handOut(visit, await correction);
  Object.assign(visit, { plate, entry });
  if (tariff.id !== visit.tariff.id) visit.tariff = copyOf(tariff);
}

async function changeTariff({ site, random, notebook }) {
  const tariff = Object.assign(random.pick(notebook.tariffs), {
    firstPeriodFee: 1000 * random.below(6),
    nextPeriodMinutes: random.pick([30, 60, 1440]),
    dailyCap: random.pick([null, 8000]),
    flatFee: random.chance(0.2),
  });
  await editTariff(site.core, { id: tariff.id, terms: termsOf(tariff) });
}

async function changePrefix({ site, random, notebook }) {
  notebook.prefix = random.pick(["PK", "PSR", "MALL"]);
  await saveSiteProfile(site.core, { ...PROFILE, ticketPrefix: notebook.prefix });
}

function nearMidnight({ site, random }) {
  site.clock.set(site.core.now().setHours(23, 59, random.below(60)));
}

function jumpClock({ site, random }) {
  site.clock.addSeconds(random.pick([-24, -24, -2, 3, 24]) * HOUR);
}

function changeZone({ random }) {
  setTimeZone(random.pick(ZONES));
}

async function restart(market) {
  await market.site.core.db.close();
  market.site = await openEmptyCore({ path: market.path, at: market.site.core.now() });
}

async function backUp(market) {
  market.backup = { text: await exportText(market.site), notebook: copyOf(market.notebook) };
}

/** A vehicle arrives in the same second before and after it, which is when QR codes could clash. */
async function restore(market) {
  await arrive(market);
  const lastNumber = numberOf(market.notebook.visits.at(-1));
  await restoreText(market.site, market.backup.text);
  market.notebook = copyOf(market.backup.notebook);
  await arrive(market);
  expect(numberOf(market.notebook.visits.at(-1))).toBeGreaterThan(lastNumber);
}

export const OPENING = [arrive, backUp];

const times = (count, ...events) => Array(count).fill(events).flat();

/** Each plays on a market, and returns how it ended unless that was plainly "done". */
export const EVENTS = [
  ...times(16, arrive),
  ...times(13, leave),
  ...times(3, cancel, refund, correct),
  ...times(2, changeTariff, jumpClock, backUp),
  ...times(1, changePrefix, nearMidnight, changeZone, restart, restore),
];
