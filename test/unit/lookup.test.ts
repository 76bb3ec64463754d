import { qrPayload } from "@/rules/ticketCode";
import { resolveScan, searchSessions } from "@/services/lookup";
import { openTestSite } from "../support/testSite";

let site, left;
beforeAll(async () => {
  site = await openTestSite();
  site.sqlite.exec("update sites set nextSeq = 40");
  left = await site.pay(await site.park("B1234XY"));
  await site.pay(await site.park("F777GG"));
  for (const plate of ["D9AA", "B4200KT", "B1234XY"]) {
    site.clock.addMinutes(1);
    await site.park(plate);
  }
});

test("the QR holds the code and the entry time", () => {
  expect(qrPayload(left)).toBe("PKT1|PK-260312-0040|1773300000");
});

test.each([
  ["PKT1|PK-260312-0040|1773300000", "found"],
  ["PKT1|PK-260312-0040|1773300000\r\n", "found"],
  ["PKT1|PK-260312-0040|1773300001", "foreign"],
  ["PKT1|PK-260312-0099|1773300000", "foreign"],
  ["PKT1|PK-260312-0040", "notTicket"],
  ["https://example.com/pay", "notTicket"],
  ["", "notTicket"],
])("scanning %j is %s", async (scanned, kind) => {
  expect((await resolveScan(site.core, scanned)).kind).toBe(kind);
});

test.each([
  ["PK-260312-0042", [42]],
  ["pk2603120042", [42]],
  [" pk 260312 – 0042 ", [42]],
  ["260312-0042", [42]],
  ["0042", [42]],
  ["42", [42, 43]],
  ["pk-2603", [44, 43, 42]],
  ["34 x", [44]],
  ["b 1234 xy", [44, 40]],
  ["f777gg", [41]],
  ["pk-260312-0041", [41]],
  ["f777", []],
  ["26", []],
  ["%", []],
  ["B_234XY", []],
  ["'", []],
  [" - ", []],
])("searching %j finds the numbers %j", async (search, numbers) => {
  const found = await searchSessions(site.core, search, 20);
  expect(found.map(({ ticketCode }) => Number(ticketCode.slice(10)))).toEqual(numbers);
});
