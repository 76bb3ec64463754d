import fc from "fast-check";
import { savePrinter } from "@/services/printing/savePrinter";
import { FAULTS } from "../../dev/printer/faults";
import { openGate, settle } from "./gate";

const CHECK_INS = 1000;
const WORKING = Object.fromEntries(FAULTS.map((fault) => [fault, false]));

const arrivals = fc.record({
  // Null leaves the printer as it is, so that faults both last and strike in mid-slip.
  faults: fc.oneof(
    fc.constant(null),
    fc.constant([]),
    fc.subarray(FAULTS, { minLength: 1, maxLength: 2 }),
  ),
  gapMs: fc.constantFrom(0, 10, 30, 100, 400, 2000, 8000, 70_000),
  checksLink: fc.boolean(),
});

const ticketLines = (session) => [
  "Pasar Minggu",
  session.ticketCode,
  session.plate,
  expect.stringMatching(/^Motorbike 12\/03\/2026/),
  "1 h Rp 2.000, +Rp 1.000/h",
  "Keep this ticket. If lost, show",
  "the vehicle's papers.",
];

test("1,000 check-ins with random printer faults lose nothing and print nothing wrong", async () => {
  const gate = await openGate();
  let accepted = "";
  gate.calls.write.mockImplementation(async (address, bytes) => {
    await gate.virtual.link.write(address, bytes);
    accepted += Buffer.from(bytes).toString("latin1");
  });

  const jobs = [];
  for (const { faults, gapMs, checksLink } of fc.sample(fc.noBias(arrivals), CHECK_INS)) {
    if (jobs.length === CHECK_INS * 0.8)
      await savePrinter(gate.core, { ...gate.saved, qrMode: "image" });
    if (faults)
      gate.virtual.setFaults({
        ...WORKING,
        ...Object.fromEntries(faults.map((fault) => [fault, true])),
      });
    if (checksLink) void gate.spooler.check();
    const job = gate.start(await gate.park(`B${jobs.length}XY`));
    jobs.push(
      job.then((outcome) => ({ outcome, writesAtEnd: gate.calls.write.mock.calls.length })),
    );
    gate.clock.addSeconds(gapMs / 1000);
    await jest.advanceTimersByTimeAsync(gapMs);
  }
  const ended = await settle(Promise.all(jobs));

  const sessions = gate.sqlite.prepare("select * from sessions order by ticketSeq").all();
  expect(sessions).toHaveLength(CHECK_INS);
  expect(new Set(ended.map(({ outcome }) => outcome))).toEqual(
    new Set(["done", "noPermission", "bluetoothOff", "unreachable", "outOfPaper", "timedOut"]),
  );

  // Each slip is one ticket or the start of one, once and in the order of arrival.
  const numberIn = (text) => Number(/PK-260312-(\d{4})/.exec(text)?.[1]);
  const papers = gate.texts();
  const numbers = papers.map((lines) => numberIn(lines[1]));
  expect(numbers.length).toBeGreaterThan(CHECK_INS / 2);
  expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => a - b));
  for (const [at, lines] of papers.entries())
    expect(lines).toEqual(ticketLines(sessions[numbers[at] - 1]).slice(0, lines.length));

  // No ticket was begun after its job had ended.
  const begunLate = gate
    .writes()
    .filter((bytes, at) => at >= ended[numberIn(bytes.toString("latin1")) - 1]?.writesAtEnd);
  expect(begunLate).toEqual([]);

  const wholeSlips = accepted
    .split("\x1b@\x1c.")
    .filter((slip) => slip.includes("papers.\n\n\n\n"));
  const written = new Set(wholeSlips.map(numberIn));
  expect(sessions.filter((row) => row.ticketPrinted && !written.has(row.ticketSeq))).toEqual([]);
  expect(sessions.map((row) => row.ticketPrinted === 1)).toEqual(
    ended.map(({ outcome }) => outcome === "done"),
  );
});
