import { listAuditEntries } from "@/database/queries/audit";
import { findPrinter, listAwaitingTicket } from "@/database/queries/printer";
import { correctSession, undoPayment } from "@/services/corrections";
import { voidSession } from "@/services/exit";
import { savePrinter } from "@/services/printing/savePrinter";
import { createFakePrinter } from "../support/fakePrinter";
import { openGate, settle } from "./gate";

const AGAIN = { isReprint: true };
const RECEIPT = { kind: "receipt" };

const undo = (gate, { id }) => undoPayment(gate.core, { sessionId: id, reason: "wrong vehicle" });
const discard = (gate, { id }) => voidSession(gate.core, { sessionId: id, reason: "wrong plate" });
const failWrites = (gate, event) =>
  gate.sqlite.exec(`create trigger broken before ${event} begin select raise(fail, 'full'); end`);

async function reprintsOf(gate, session) {
  const entries = await gate.core.db.read((orm) => listAuditEntries(orm, session.id));
  return entries.filter(({ action }) => action === "reprint").map(({ detail }) => detail);
}

test.each([
  ["en", "*** COPY ***"],
  ["id", "*** SALINAN ***"],
])("a second ticket or receipt is audited and marked (%s)", async (language, mark) => {
  const gate = await openGate({ language });
  const session = await gate.park();
  await gate.print(session);
  await gate.print(session, AGAIN);
  await gate.pay(session);
  await gate.print(session, RECEIPT);
  await gate.print(session, { ...RECEIPT, ...AGAIN });

  expect(gate.texts().map((lines) => lines.includes(mark))).toEqual([false, true, false, true]);
  expect(await reprintsOf(gate, session)).toEqual([{ slip: "ticket" }, { slip: "receipt" }]);
  expect(await gate.reload(session)).toMatchObject({ ticketPrinted: true, receiptPrinted: true });
});

test("a ticket that never came out is reprinted as no copy, with its corrected plate", async () => {
  const gate = await openGate({ faults: { off: true } });
  const session = await gate.park("B1AA");
  await gate.print(session);
  await gate.print(session, AGAIN);
  expect(await reprintsOf(gate, session)).toEqual([]);

  const { id: sessionId, tariffId, entryAt } = session;
  await correctSession(gate.core, {
    sessionId,
    tariffId,
    plate: "B7AA",
    note: "",
    entryAt: new Date(entryAt),
  });
  gate.virtual.setFaults({ off: false });
  await gate.print(session, AGAIN);
  expect(gate.texts()[0].slice(0, 3)).toEqual(["Pasar Minggu", session.ticketCode, "B7AA"]);
  expect(await reprintsOf(gate, session)).toEqual([{ slip: "ticket" }]);
});

test("half a copy is audited too", async () => {
  const gate = await openGate({ faults: { linkLostMidSlip: true } });
  const session = await gate.park();
  expect(await gate.print(session, AGAIN)).toBe("unreachable");
  expect(await reprintsOf(gate, session)).toHaveLength(1);
});

test("a copy that cannot be audited is not printed", async () => {
  const gate = await openGate();
  const session = await gate.park();
  failWrites(gate, "insert on auditEntries");
  expect(await gate.print(session, AGAIN)).toBeInstanceOf(Error);
  expect(gate.slips()).toEqual([]);
});

test("a ticket that is out does not fail because its flag cannot be stored", async () => {
  const gate = await openGate();
  failWrites(gate, "update on sessions");
  expect(await gate.parkAndPrint()).toBe("done");
  expect(gate.slips()).toHaveLength(1);
});

test("a slip that is no longer true when its turn comes is not printed", async () => {
  const gate = await openGate();
  const [voided, undone] = [await gate.park("B1AA"), await gate.pay(await gate.park("B2BB"))];
  const outcomes = Promise.all([
    gate.start(voided),
    gate.start(undone, RECEIPT),
    gate.start({ id: "deleted" }, AGAIN),
  ]);
  await discard(gate, voided);
  await undo(gate, undone);
  expect(await settle(outcomes)).toEqual(["done", "done", "done"]);
  expect(gate.slips()).toEqual([]);
});

test.each([false, true])(
  "a receipt undone while it prints is not marked (paid again: %s)",
  async (paidAgain) => {
    const fake = createFakePrinter();
    const gate = await openGate({ ticketPrinter: fake });
    const session = await gate.pay(await gate.park());
    fake.print = async () => {
      await undo(gate, session);
      if (paidAgain) await gate.pay(session, { lostTicket: true });
    };
    expect(await gate.print(session, RECEIPT)).toBe("done");
    expect(await gate.reload(session)).toMatchObject({
      state: paidAgain ? "paid" : "parked",
      receiptPrinted: false,
    });
  },
);

test("only vehicles still parked without a ticket await one, newest first", async () => {
  const gate = await openGate();
  const sessions = await Promise.all(
    ["A1", "A2", "A3", "A4", "A5"].map((plate) => gate.park(plate)),
  );
  await gate.park("DISMISSED");
  await gate.pay(sessions[1]);
  await discard(gate, sessions[2]);
  await gate.print(sessions[3]);

  const ids = [...sessions.map(({ id }) => id), "deleted"];
  const waiting = await gate.core.db.read((orm) => listAwaitingTicket(orm, ids));
  expect(waiting.map(({ plate }) => plate)).toEqual(["A5", "A1"]);
});

test("saving a printer replaces the last one, with the line length of its paper", async () => {
  const { core, saved } = await openGate();
  const wide = { ...saved, name: "MPT-III", paperWidth: 80, feedLines: 6, cut: true };
  await savePrinter(core, wide);
  expect(await core.db.read(findPrinter)).toMatchObject({ ...wide, charsPerLine: 48 });
});
