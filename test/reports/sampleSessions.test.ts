import { selectSessions } from "@/database/queries/sessions";
import { isPaid, settledQuote } from "@/rules/session";
import { toStamp } from "@/rules/time";
import { checkIn } from "@/services/checkIn";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { openTestSite } from "../support/testSite";

test("the sample is history that the app could have written", async () => {
  const { core, sqlite } = await openTestSite();
  await addSampleSessions(core, { sessions: 4500, parked: 120, seed: 1 });
  const sessions = await core.db.read(selectSessions);

  expect(sessions).toHaveLength(4500);
  expect(sessions.filter(({ state }) => state === "parked")).toHaveLength(120);
  expect(sessions.some(({ state }) => state === "void")).toBe(true);
  expect(sessions.filter(isPaid).filter((paid) => settledQuote(paid).total !== paid.fee)).toEqual(
    [],
  );
  expect(sessions[0].entryAt.slice(0, 10)).toBe("2026-03-09");

  const times = sqlite.prepare("select at from auditEntries order by position").pluck().all();
  expect(times).toHaveLength(4500 * 2 - 120);
  const untilNow = [...times, toStamp(core.now())];
  expect(untilNow).toEqual([...untilNow].sort());
});

test("ticket numbers continue through samples and check-ins", async () => {
  const { core, park, motorbike } = await openTestSite();
  await park();
  await addSampleSessions(core, { sessions: 20, parked: 20, seed: 1 });
  await addSampleSessions(core, { sessions: 20, parked: 0, seed: 1 });

  const { session } = await checkIn(core, { plate: "Z1", tariffId: motorbike.id, note: "" });
  expect(session.ticketCode).toBe("PK-260312-0042");
});
