import { countParked, listClosedMatches, listParked } from "@/database/queries/onSite";
import { listReportSessions, walkReportSessions } from "@/database/queries/reportsSessions";
import { totalsByType } from "@/database/queries/reportsTotals";
import { findParkedByPlate, hasSessions } from "@/database/queries/sessions";
import { presetRange } from "@/rules/reportRange";
import { addSampleSessions } from "../../dev/sample/sampleSessions";
import { openTestSite } from "../support/testSite";

let site;
let range;
beforeAll(async () => {
  site = await openTestSite();
  range = presetRange("today", site.core.now());
  await addSampleSessions(site.core, { sessions: 1500, parked: 20, seed: 1 });
});

/** Each way in which the statements of `work` search the sessions table. */
async function accessPaths(work) {
  const query = jest.spyOn(site.driver, "query");
  await site.core.db.read(work);
  const steps = query.mock.calls.flatMap(([sql, params]) =>
    site.sqlite.prepare(`explain query plan ${sql}`).all(params),
  );
  query.mockRestore();
  const paths = steps
    .map(({ detail }) => detail)
    .filter((detail) => /^(SCAN|SEARCH) sessions/.test(detail) && !detail.endsWith("(rowid=?)"))
    .map((detail) => detail.replace(/^.* INDEX /, ""));
  return [...new Set(paths)].sort();
}

const PAID_IN_RANGE = "sessions_paid (tariffId=? AND exitAt>? AND exitAt<?)";
const VOIDED_IN_RANGE = "sessions_void (tariffId=? AND voidedAt>? AND voidedAt<?)";
const TYPE_IN_RANGE = "sessions_type (tariffId=? AND entryAt>? AND entryAt<?)";

const parked = (search, tariffId) => (orm) => listParked(orm, { search, tariffId, limit: 16 });

test.each([
  ["On site", parked("", null), "sessions_parked"],
  ["a search of On site", parked("12", null), "sessions_parked"],
  ["On site of one type", parked("", "car"), "sessions_parked"],
  ["a search of one type", parked("12", "car"), "sessions_parked"],
  ["the parked counts", countParked, "sessions_parked_type"],
  ["the duplicate check", (orm) => findParkedByPlate(orm, "B1"), "sessions_parked_plate (plate=?)"],
  [
    "a plate's visits",
    (orm) => listClosedMatches(orm, "B1", 10),
    "sessions_closed_plate (plate=?)",
  ],
  ["whether a type is in use", (orm) => hasSessions(orm, "car"), "sessions_type (tariffId=?)"],
])("reading %s does not walk the history", async (_, work, path) => {
  expect(await accessPaths(work)).toEqual([path]);
});

test("a whole ticket code is looked up, as a code and as a plate", async () => {
  expect(await accessPaths((orm) => listClosedMatches(orm, "PK-260312-0042", 10))).toEqual([
    "sessions_closed_plate (plate=?)",
    "sessions_ticketCode_unique (ticketCode=?)",
  ]);
});

test("totals read the range, what ended after it and what is parked", async () => {
  expect(await accessPaths((orm) => totalsByType(orm, { range, tariffId: null }))).toEqual([
    PAID_IN_RANGE,
    "sessions_paid (tariffId=? AND exitAt>?)",
    "sessions_parked_type (tariffId=?)",
    TYPE_IN_RANGE,
    VOIDED_IN_RANGE,
    "sessions_void (tariffId=? AND voidedAt>?)",
  ]);
});

test.each([
  ["every type", false, "sessions_entry (entryAt>? AND entryAt<?)"],
  ["one type", true, TYPE_IN_RANGE],
])("pages of %s read only the range", async (_, isFiltered, entered) => {
  const filter = { range, tariffId: isFiltered ? site.motorbike.id : null };
  const paths = await accessPaths(async (orm) => {
    const [after] = await listReportSessions(orm, filter, { limit: 2000 });
    await listReportSessions(orm, filter, { after, limit: 2000 });
    await walkReportSessions(orm, filter, 5, async () => undefined);
  });
  expect(paths).toEqual([entered, PAID_IN_RANGE, VOIDED_IN_RANGE].sort());
});
