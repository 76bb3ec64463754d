import { qrPayload } from "@/rules/ticketCode";
import { seededRandom } from "../../dev/sample/seededRandom";
import { scratchPath } from "../backup/support";
import { openTestSite } from "../support/testSite";

/**
 * The app beside the attendant's own notebook. The notebook is kept without the app's rules, and
 * goes back with the data at a restore; paper that was handed out does not.
 */
export async function openMarket(seed) {
  const path = scratchPath("priwit.db");
  const site = await openTestSite({ path, at: "2026-03-12T18:00:00+07:00" });
  const market = {
    path,
    site,
    random: seededRandom(seed),
    notebook: { prefix: "PK", tariffs: [site.motorbike, site.car], visits: [], cash: 0 },
    papers: [],
    backup: null,
    nowSeconds: () => Math.floor(market.site.core.now() / 1000),
    handOut(visit, session) {
      visit.qrs.push(qrPayload(session));
      market.papers.push({ id: visit.id, qr: qrPayload(session) });
    },
    /** Mostly a recent visit in this state, but now and then any visit at all. */
    pickVisit(state) {
      const { visits } = market.notebook;
      const likely = visits.filter((visit) => visit.state === state).slice(-8);
      return market.random.pick(likely.length > 0 && market.random.chance(0.85) ? likely : visits);
    },
  };
  return market;
}

/** The fee formula as the attendant works it out. Times are in seconds. */
export function feeDue({ tariff, entry }, exit, lostTicket) {
  const minutes = Math.ceil((exit - entry) / 60);
  const extra = Math.max(0, minutes - tariff.firstPeriodMinutes);
  const hourly =
    tariff.firstPeriodFee + Math.ceil(extra / tariff.nextPeriodMinutes) * tariff.nextPeriodFee;
  const capped = Math.min(hourly, (tariff.dailyCap ?? Infinity) * Math.ceil(minutes / 1440));
  const parking = tariff.flatFee ? tariff.firstPeriodFee : capped;
  return (minutes <= tariff.graceMinutes ? 0 : parking) + (lostTicket ? tariff.lostTicketFee : 0);
}

/** YYMMDD in the phone's present zone. */
export function localDay(seconds) {
  const date = new Date(seconds * 1000);
  return String((date.getFullYear() % 100) * 10_000 + (date.getMonth() + 1) * 100 + date.getDate());
}

export function totalsOn(day, visits) {
  const endedOn = (state) =>
    visits.filter((visit) => visit.state === state && localDay(visit.end) === day);
  const stillThere = ({ state, entry, end }) =>
    localDay(entry) <= day && (state === "parked" || localDay(end) > day);
  return {
    vehiclesIn: visits.filter((visit) => localDay(visit.entry) === day).length,
    vehiclesOut: endedOn("paid").length,
    revenue: endedOn("paid").reduce((total, visit) => total + visit.fee, 0),
    voided: endedOn("void").length,
    stillParked: visits.filter(stillThere).length,
  };
}
