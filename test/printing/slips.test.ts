import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { wordingFor } from "@/i18n/wording";
import { CHARS_PER_LINE, PAPER_WIDTHS, QR_MODES } from "@/rules/printer";
import { resolveScan } from "@/services/lookup";
import { testSlip } from "@/services/printing/slips";
import { DOTS_PER_MM, rowDots, slipMillimetres } from "../../dev/printer/paper";
import { scanSlip } from "../../dev/printer/scanSlip";
import { openGate, settle } from "./gate";

/** A 150-minute stay paid with 5,000, and the bytes of its two slips. */
async function printStay(options?) {
  const gate = await openGate(options);
  const session = await gate.park("B1234XY");
  async function bytesOf(kind) {
    gate.calls.write.mockClear();
    await gate.print(session, { kind });
    const [, ...afterPaperQuery] = gate.writes();
    return Buffer.concat(afterPaperQuery);
  }
  const ticket = await bytesOf("ticket");
  gate.clock.addMinutes(150);
  await gate.pay(session, { amountReceived: 5000 });
  return { gate, session, ticket, receipt: await bytesOf("receipt") };
}

describe.each(PAPER_WIDTHS)("on %d mm paper", (paperWidth) => {
  test.each(["ticket", "receipt"])("the %s has exactly the recorded bytes", async (kind) => {
    const stay = await printStay({ settings: { paperWidth } });
    const fixture = join(__dirname, `../fixtures/slips/${kind}-${paperWidth}.bin`);
    if (process.env.RECORD_SLIPS) writeFileSync(fixture, stay[kind]);
    expect(stay[kind].toString("latin1")).toBe(readFileSync(fixture, "latin1"));
  });

  test.each(QR_MODES)("a QR by %s finds its session, with 3 mm clear around it", async (qrMode) => {
    const { gate, session } = await printStay({ settings: { paperWidth, qrMode } });
    const [ticket] = gate.slips();
    expect(await resolveScan(gate.core, scanSlip(ticket)[0])).toMatchObject({
      session: { id: session.id },
    });

    const at = ticket.rows.findIndex(({ kind }) => kind === "picture");
    expect(ticket.rows[at].centred).toBe(true);
    for (const beside of [ticket.rows[at - 1], ticket.rows[at + 1]]) {
      expect(beside.text).toBe("");
      expect(rowDots(beside)).toBeGreaterThanOrEqual(3 * DOTS_PER_MM);
    }
  });

  test.each(PAPER_WIDTHS)("the ruler for %d mm shows whether the width is right", async (guess) => {
    const gate = await openGate({ settings: { paperWidth: guess } });
    gate.virtual.setPaperWidth(paperWidth);
    await settle(
      gate.spooler.print(() => testSlip(guess, wordingFor({ language: "id", currency: "IDR" }))),
    );
    const ruler = gate.texts()[0].filter((line) => line.includes("---"));
    expect(ruler.map((line) => line.length)).toEqual(
      guess > paperWidth ? [32, 16] : [CHARS_PER_LINE[guess]],
    );
  });
});

test("the 58 mm ticket takes at most 400 bytes and 75 mm of paper", async () => {
  const { gate, ticket } = await printStay();
  expect(ticket.length).toBeLessThanOrEqual(400);
  expect(slipMillimetres(gate.slips()[0])).toBeLessThanOrEqual(75);
});

test("the slips in English", async () => {
  const { gate } = await printStay();
  expect(gate.texts()).toEqual([
    [
      "Pasar Minggu",
      "PK-260312-0001",
      "B1234XY",
      "Motorbike 12/03/2026 14:20",
      "1 h Rp 2.000, +Rp 1.000/h",
      "Keep this ticket. If lost, show",
      "the vehicle's papers.",
    ],
    [
      "Pasar Minggu",
      "PARKING RECEIPT",
      "B1234XY                Motorbike",
      "Ticket            PK-260312-0001",
      "In              12/03/2026 14:20",
      "Out             12/03/2026 16:50",
      "Duration              2 h 30 min",
      "--------------------------------",
      "First 1 h               Rp 2.000",
      "2 x 1 h at Rp 1.000     Rp 2.000",
      "TOTAL                   Rp 4.000",
      "Cash                    Rp 5.000",
      "Change                  Rp 1.000",
      "PAID",
    ],
  ]);
  expect(gate.slips()[0].rows.find(({ text }) => text?.includes("B1234XY")).scale).toBe(2);
});

test("the slips in Indonesian, with a note and a lost ticket", async () => {
  const gate = await openGate({ language: "id", profile: { footerText: "" } });
  const session = await gate.park("B1234XY", { note: "Merah, 2 helm" });
  await gate.print(session);
  gate.clock.addMinutes(150);
  await gate.pay(session, { lostTicket: true, amountReceived: 20_000 });
  await gate.print(session, { kind: "receipt" });
  expect(gate.texts()).toEqual([
    [
      "Pasar Minggu",
      "PK-260312-0001",
      "B1234XY",
      "Motorbike 12/03/2026 14:20",
      "Merah, 2 helm",
      "1 jam Rp 2.000, +Rp 1.000/jam",
    ],
    [
      "Pasar Minggu",
      "STRUK PARKIR",
      "B1234XY                Motorbike",
      "Karcis            PK-260312-0001",
      "Masuk           12/03/2026 14:20",
      "Keluar          12/03/2026 16:50",
      "Durasi              2 jam 30 mnt",
      "--------------------------------",
      "1 jam pertama           Rp 2.000",
      "2 x 1 jam @ Rp 1.000    Rp 2.000",
      "Denda karcis hilang    Rp 10.000",
      "TOTAL                  Rp 14.000",
      "Tunai                  Rp 20.000",
      "Kembalian               Rp 6.000",
      "LUNAS",
    ],
  ]);
});
