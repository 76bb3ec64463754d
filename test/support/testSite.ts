import { randomBytes } from "node:crypto";
import { findSession } from "@/database/queries/sessions";
import { listTariffs } from "@/database/queries/tariffs";
import { quoteSession } from "@/rules/session";
import { defaultTariffs } from "@/rules/tariff";
import { checkIn } from "@/services/checkIn";
import { openCore } from "@/services/core";
import { collectPayment } from "@/services/exit";
import { setUpSite } from "@/services/site";
import { nodeSqlite } from "./nodeSqlite";

export const PROFILE = {
  name: "Pasar Minggu",
  footerText: "Keep this ticket. If lost, show the vehicle's papers.",
  currency: "IDR",
  ticketPrefix: "PK",
};

/** The app's services on real SQLite with no site yet, and a clock that the test moves. */
export async function openEmptyCore({ path = ":memory:", at = "2026-03-12T14:20:00+07:00" } = {}) {
  let time = new Date(at).getTime();
  const clock = {
    set: (moment) => (time = new Date(moment).getTime()),
    addSeconds: (seconds) => (time += seconds * 1000),
    addMinutes: (minutes) => (time += minutes * 60_000),
  };
  const driver = nodeSqlite(path);
  const core = await openCore({
    openSqlite: async () => driver,
    now: () => new Date(time),
    randomBytes,
  });
  return { core, clock, driver, sqlite: driver.raw };
}

/** A site that is set up with the default tariffs, and short ways to park and pay. */
export async function openTestSite({ language = "en", profile = {}, ...options } = {}) {
  const opened = await openEmptyCore(options);
  const { core } = opened;
  const tariffs = defaultTariffs({ motorbike: "Motorbike", car: "Car" });
  await setUpSite(core, { profile: { ...PROFILE, ...profile }, language, tariffs });
  const [motorbike, car] = await core.db.read(listTariffs);

  return {
    ...opened,
    motorbike,
    car,
    async park(plate = "B1234XY", { tariff = motorbike, note = "" } = {}) {
      return (await checkIn(core, { plate, tariffId: tariff.id, note, confirmed: true })).session;
    },
    pay(session, { lostTicket = false, ...overrides } = {}) {
      const quotedAt = core.now();
      const fee = quoteSession(session, quotedAt, lostTicket).total;
      return collectPayment(core, {
        sessionId: session.id,
        quotedAt,
        fee,
        lostTicket,
        amountReceived: fee,
        ...overrides,
      });
    },
    reload: (session) => core.db.read((orm) => findSession(orm, session.id)),
  };
}
