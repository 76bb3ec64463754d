import { JOB_LIMIT_MS } from "@/services/printing/queue";
import { createFakePrinter } from "../support/fakePrinter";
import { openGate, settle } from "./gate";

const parkThree = (gate) => Promise.all(["B1AA", "B2BB", "B3CC"].map((plate) => gate.park(plate)));
const startAll = (gate, sessions) => Promise.all(sessions.map((session) => gate.start(session)));

test("slips come out one at a time, in order", async () => {
  const gate = await openGate({ settings: { qrMode: "image" } });
  await settle(startAll(gate, await parkThree(gate)));
  expect(gate.texts().map((lines) => lines[2])).toEqual(["B1AA", "B2BB", "B3CC"]);
  expect(gate.statuses).toEqual(["printing", "printing", "printing", "ready"]);
});

test.each([
  ["noPrinter", { settings: null }],
  ["noPermission", { faults: { permissionRefused: true } }],
  ["noPermission", { faults: { permissionUnasked: true } }],
  ["bluetoothOff", { faults: { bluetoothOff: true } }],
  ["unreachable", { faults: { off: true } }],
  ["unreachable", { faults: { unpaired: true } }],
  ["outOfPaper", { faults: { outOfPaper: true } }],
  ["timedOut", { faults: { slow: true } }],
])("a check and a job both name %s for %j, and the session is kept", async (problem, options) => {
  const gate = await openGate(options);
  await settle(gate.spooler.check());
  expect(gate.statuses.at(-1)).toBe(problem);

  const session = await gate.park();
  expect(await gate.print(session)).toBe(problem);
  expect(gate.statuses.slice(-2)).toEqual(["printing", problem]);
  expect(await gate.reload(session)).toEqual(session);
  expect(gate.slips()).toEqual([]);
});

test("Bluetooth turned off in the middle of a slip is named as the cause", async () => {
  const gate = await openGate({ settings: { qrMode: "image" } });
  const outcome = gate.start(await gate.park());
  await jest.advanceTimersByTimeAsync(100);
  gate.virtual.setFaults({ bluetoothOff: true });
  expect(await settle(outcome)).toBe("bluetoothOff");
});

test.each([
  ["unreachable", "unreachable"],
  ["timeOut", "timedOut"],
])(
  "jobs behind a failed one (%s) fail with it, and never print later",
  async (outcome, problem) => {
    const fake = Object.assign(createFakePrinter(), { outcome });
    const gate = await openGate({ ticketPrinter: fake });
    const outcomes = startAll(gate, await parkThree(gate));
    await jest.advanceTimersByTimeAsync(JOB_LIMIT_MS);
    expect(await outcomes).toEqual([problem, problem, problem]);

    fake.outcome = "succeed";
    expect(await gate.parkAndPrint("B4DD")).toBe("done");
    expect(fake.jobs).toHaveLength(1);
    expect(fake.jobs[0].lines).toContainEqual(expect.objectContaining({ text: "B4DD" }));
  },
);

test("the ten seconds run from a job's own start", async () => {
  const fake = createFakePrinter();
  fake.connect = () => new Promise((resolve) => setTimeout(resolve, 9999));
  const gate = await openGate({ ticketPrinter: fake });
  expect(await settle(startAll(gate, await parkThree(gate)))).toEqual(["done", "done", "done"]);

  fake.connect = () => new Promise((resolve) => setTimeout(resolve, 10_001));
  expect(await gate.parkAndPrint()).toBe("timedOut");
  expect(fake.jobs).toHaveLength(3);
});

test("a job that timed out while connecting sends nothing", async () => {
  const gate = await openGate({ faults: { slow: true } });
  expect(await gate.parkAndPrint()).toBe("timedOut");
  expect(gate.writes()).toEqual([]);
});

test("a job that timed out in mid-slip sends nothing more, and the next slip is whole", async () => {
  const gate = await openGate({ settings: { qrMode: "image" } });
  const session = await gate.park("B1AA");
  const outcome = gate.start(session);
  await jest.advanceTimersByTimeAsync(100);
  gate.virtual.setFaults({ slow: true });
  await jest.advanceTimersByTimeAsync(JOB_LIMIT_MS);
  const writesAtLimit = gate.writes().length;

  expect(await settle(outcome)).toBe("timedOut");
  expect(gate.writes()).toHaveLength(writesAtLimit);
  expect(await gate.reload(session)).toMatchObject({ ticketPrinted: false });

  gate.virtual.setFaults({ slow: false });
  await gate.parkAndPrint("B2BB");
  expect(gate.texts().map((lines) => lines[2])).toEqual([undefined, "B2BB"]);
});

test("a job takes over a connect that is still pending", async () => {
  const gate = await openGate({ faults: { slow: true } });
  void gate.spooler.check();
  await jest.advanceTimersByTimeAsync(5000);
  gate.virtual.setFaults({ slow: false });

  expect(await gate.parkAndPrint()).toBe("done");
  expect(gate.calls.connect).toHaveBeenCalledTimes(1);
  expect(gate.statuses).toEqual(["connecting", "printing", "ready"]);
});

test("a dead printer that is still being called does not hold up a test of another", async () => {
  const gate = await openGate();
  gate.calls.connect.mockReturnValueOnce(new Promise(() => undefined));
  void gate.spooler.check({ ...gate.saved, address: "00:00:00:00:00:01" });
  await jest.advanceTimersByTimeAsync(100);
  expect(await gate.parkAndPrint()).toBe("done");
  expect(gate.statuses.at(-1)).toBe("ready");
});

test("a check never puts its query inside a slip", async () => {
  const gate = await openGate({ settings: { qrMode: "image" } });
  const outcome = gate.start(await gate.park());
  await jest.advanceTimersByTimeAsync(100);
  await gate.spooler.check();
  expect(await settle(outcome)).toBe("done");
  expect(gate.writes().filter((bytes) => bytes.length === 3)).toHaveLength(1);
});

test("a ticket counts as printed only after its last byte is written", async () => {
  const gate = await openGate({ settings: { qrMode: "image" } });
  const session = await gate.park();
  const flags = [];
  gate.calls.write.mockImplementation(async (address, bytes) => {
    await gate.virtual.link.write(address, bytes);
    flags.push((await gate.reload(session)).ticketPrinted);
  });
  await gate.print(session);
  expect(flags.length).toBeGreaterThan(5);
  expect(flags).not.toContain(true);
  expect(await gate.reload(session)).toMatchObject({ ticketPrinted: true });
});
