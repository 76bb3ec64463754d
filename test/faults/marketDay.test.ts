import { rangeOfDays } from "@/rules/reportRange";
import { resolveScan } from "@/services/lookup";
import { readReport } from "@/services/reports/report";
import { allRows } from "../backup/support";
import { EVENTS, OPENING } from "./marketEvents";
import { localDay, openMarket, totalsOn } from "./marketModel";

const SEEDS = [1, 2, 3, 4];
const EVENTS_PER_DAY = 240;
const EVENTS_PER_CHECK = 40;

function expectSessionsToMatchNotebook({ site, notebook }) {
  const { sessions, auditEntries } = allRows(site);
  expect(sessions).toMatchObject(
    notebook.visits.map(({ id, code, plate, state, fee }) => ({
      id,
      ticketCode: code,
      plate,
      state,
      fee,
    })),
  );
  // Not even another prefix may repeat a day's number.
  const numbers = sessions.map(({ ticketCode }) => ticketCode.replace(/^[A-Z]+/, ""));
  expect(new Set(numbers).size).toBe(sessions.length);

  const standingPayments = ({ id }) => {
    const history = auditEntries.filter((entry) => entry.sessionId === id);
    const undone = history.filter((entry) => entry.detail?.before?.state === "paid");
    return history.filter((entry) => entry.action === "pay").length - undone.length;
  };
  expect(sessions.map(standingPayments)).toEqual(sessions.map(({ state }) => +(state === "paid")));
}

async function expectEachPaperToOpenItsOwnSession({ site, notebook, papers }) {
  // A restore forgets the tickets and the corrected times that came after its backup.
  const isKnown = ({ id, qr }) =>
    notebook.visits.find((visit) => visit.id === id)?.qrs.includes(qr);
  const scans = await Promise.all(papers.map(({ qr }) => resolveScan(site.core, qr)));
  expect(scans.map((scan) => scan.session?.id ?? scan.kind)).toEqual(
    papers.map((paper) => (isKnown(paper) ? paper.id : "foreign")),
  );
}

async function expectReportsToEqualCash({ site, notebook: { visits, cash } }) {
  const totalsIn = async (range) =>
    (await site.core.db.read((orm) => readReport(orm, { range, tariffId: null }))).totals;
  const moments = visits.flatMap(({ entry, end }) => [entry, end ?? entry]);
  let revenue = 0;
  for (const [day, seconds] of new Map(moments.map((moment) => [localDay(moment), moment]))) {
    const totals = await totalsIn(rangeOfDays(new Date(seconds * 1000)));
    expect({ day, ...totals }).toEqual({ day, ...totalsOn(day, visits) });
    revenue += totals.revenue;
  }
  expect(revenue).toBe(cash);
}

test("through market days, codes stay unique, nobody pays twice and reports equal the cash", async () => {
  const outcomes = new Set();
  for (const seed of SEEDS) {
    setTimeZone("Asia/Jakarta");
    const market = await openMarket(seed);
    for (const event of OPENING) await event(market);

    for (let count = 1; count <= EVENTS_PER_DAY; count++) {
      const event = market.random.pick(EVENTS);
      market.site.clock.addSeconds(market.random.pick([0, 0.4, 7, 45, 300, 1200]));
      outcomes.add(`${event.name}: ${(await event(market)) ?? "done"}`);
      if (count % EVENTS_PER_CHECK !== 0 && event.name !== "restore") continue;
      expectSessionsToMatchNotebook(market);
      await expectEachPaperToOpenItsOwnSession(market);
      await expectReportsToEqualCash(market);
    }
    expect(market.notebook.cash).toBeGreaterThan(0);
    await market.site.core.db.close();
  }

  // The seeds must reach every event and every refusal, or the checks above prove little.
  expect(outcomes).toEqual(
    new Set([
      ...EVENTS.map((event) => `${event.name}: done`),
      "arrive: warned",
      "leave: notParked",
      "leave: feeChanged",
      "leave: clockBeforeEntry",
      "cancel: notParked",
      "correct: notParked",
      "refund: notPaid",
      "refund: undoTooLate",
    ]),
  );
});
