import { qrPayload } from "@/rules/ticketCode";
import { testSlip } from "@/services/printing/slips";
import { wordingFor } from "@/i18n/wording";
import { scanSlip } from "../../dev/printer/scanSlip";
import { slipMillimetres } from "../../dev/printer/paper";
import { openGate, settle } from "./gate";

const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");
const isPaperQuery = (bytes) => bytes.equals(hex("10 04 04"));
const startsSlip = (bytes) => bytes.subarray(0, 2).equals(hex("1b 40"));

describe("a printer that ignores the QR command", () => {
  const words = wordingFor({ language: "en", currency: "IDR" });

  test.each([
    [false, 2],
    [true, 1],
  ])("shows up on the test slip (ignores it: %s)", async (noQrCommand, codes) => {
    const gate = await openGate({ faults: { noQrCommand } });
    await settle(gate.spooler.print(() => testSlip(58, words)));
    expect(scanSlip(gate.slips()[0])).toHaveLength(codes);
  });

  test("gets its tickets' QR as a picture once that is stored", async () => {
    const gate = await openGate({ faults: { noQrCommand: true }, settings: { qrMode: "image" } });
    const session = await gate.park();
    await gate.print(session);
    expect(scanSlip(gate.slips()[0])).toEqual([qrPayload(session)]);
  });
});

test("the QR model command, which prints a stray digit, is never sent", async () => {
  const gate = await openGate();
  await gate.parkAndPrint();
  const sent = Buffer.concat(gate.writes());
  expect(sent.includes(hex("1d 28 6b 03 00 31 51"))).toBe(true);
  expect(sent.includes(hex("1d 28 6b 04 00 31 41"))).toBe(false);
});

test("every reset is followed by leaving Chinese mode", async () => {
  const gate = await openGate();
  await gate.parkAndPrint();
  await gate.parkAndPrint();
  const afterResets = Buffer.concat(gate.writes()).toString("latin1").split("\x1b@").slice(1);
  expect(afterResets.map((rest) => rest.slice(0, 2))).toEqual(["\x1c.", "\x1c."]);
});

test("text reaches any code page as ASCII, with currencies in letters", async () => {
  const gate = await openGate({
    profile: { currency: "USD", footerText: "Helm Rp\u00a04.000 / €1" },
  });
  await gate.parkAndPrint();
  expect(gate.texts()[0].slice(-2)).toEqual([
    "1 h USD 2,000, +USD 1,000/h",
    "Helm Rp 4.000 / EUR1",
  ]);
});

test("a long slip is chunked and paced, so a small buffer does not overrun", async () => {
  const gate = await openGate({
    faults: { smallBuffer: true },
    settings: { qrMode: "image", paperWidth: 80 },
  });
  expect(await gate.parkAndPrint()).toBe("done");
  expect(Buffer.concat(gate.writes()).length).toBeGreaterThan(6000);
  expect(Math.max(...gate.writes().map((bytes) => bytes.length))).toBe(512);
  expect(scanSlip(gate.slips()[0])).toHaveLength(1);
});

test("the link is opened ahead of the first ticket and never closed after a slip", async () => {
  const gate = await openGate();
  await settle(gate.spooler.check());
  expect(gate.calls.connect).toHaveBeenCalledTimes(1);
  expect(gate.slips()).toEqual([]);

  gate.calls.disconnect.mockClear();
  await gate.parkAndPrint();
  gate.clock.addMinutes(90);
  await gate.parkAndPrint();
  expect(gate.slips()).toHaveLength(2);
  expect(gate.calls.connect).toHaveBeenCalledTimes(1);
  expect(gate.calls.disconnect).not.toHaveBeenCalled();
});

describe("a socket that only looks alive", () => {
  async function connectedGate(options?) {
    const gate = await openGate(options);
    await settle(gate.spooler.check());
    gate.calls.connect.mockClear();
    return gate;
  }

  async function expectOneReconnectAndOneSlip(gate) {
    expect(await gate.parkAndPrint()).toBe("done");
    expect(gate.calls.connect).toHaveBeenCalledTimes(1);
    expect(gate.slips()).toHaveLength(1);
  }

  test("is replaced when a printer that answered before falls silent", async () => {
    const gate = await connectedGate();
    gate.virtual.setFaults({ staleLink: true });
    await expectOneReconnectAndOneSlip(gate);
  });

  test.each([false, true])(
    "is replaced when the first write fails (silent: %s)",
    async (silent) => {
      const gate = await connectedGate({ faults: { silent } });
      gate.virtual.setFaults({ off: true });
      gate.virtual.setFaults({ off: false });
      await expectOneReconnectAndOneSlip(gate);
    },
  );

  test("is replaced after a long idle when the printer never answers", async () => {
    const gate = await connectedGate({ faults: { silent: true } });
    gate.virtual.setFaults({ staleLink: true });
    gate.clock.addSeconds(40);
    await settle(gate.spooler.check());
    gate.clock.addSeconds(40);
    await expectOneReconnectAndOneSlip(gate);
  });

  test("does not spoil the next ticket by dying unnoticed inside a picture", async () => {
    const gate = await connectedGate({ settings: { qrMode: "image" } });
    const first = gate.start(await gate.park("B1AA"));
    await jest.advanceTimersByTimeAsync(100);
    gate.virtual.setFaults({ staleLink: true });
    await settle(first);

    const next = await gate.park("B2BB");
    await gate.print(next);
    expect(scanSlip(gate.slips()[1])).toEqual([qrPayload(next)]);
  });

  test("gets no slip when the printer behind it is off", async () => {
    const gate = await connectedGate();
    gate.virtual.setFaults({ staleLink: true, off: true });
    expect(await gate.parkAndPrint()).toBe("unreachable");
    expect(gate.calls.connect).toHaveBeenCalledTimes(1);
    expect(gate.writes().filter(startsSlip)).toEqual([]);
  });

  test.each(["command", "image"])(
    "never gets a half-sent slip again, and the next is whole (QR by %s)",
    async (qrMode) => {
      const gate = await connectedGate({ settings: { qrMode }, faults: { linkLostMidSlip: true } });
      const broken = await gate.park("B1AA");
      expect(await gate.print(broken)).toBe("unreachable");
      expect(gate.writes().filter(startsSlip)).toHaveLength(1);
      expect(await gate.reload(broken)).toMatchObject({ ticketPrinted: false });

      gate.virtual.setFaults({ linkLostMidSlip: false });
      const next = await gate.park("B2BB");
      expect(await gate.print(next)).toBe("done");
      expect(gate.texts().map((lines) => lines[1])).toEqual([broken.ticketCode, next.ticketCode]);
      expect(scanSlip(gate.slips()[1])).toEqual([qrPayload(next)]);
    },
  );
});

describe("the paper query", () => {
  test("stops a slip while the paper is out, and lets it through on a new roll", async () => {
    const gate = await openGate({ faults: { outOfPaper: true } });
    const session = await gate.park();
    expect(await gate.print(session)).toBe("outOfPaper");
    expect(gate.writes().filter(startsSlip)).toEqual([]);

    gate.virtual.setFaults({ outOfPaper: false });
    expect(await gate.print(session)).toBe("done");
    expect(gate.calls.connect).toHaveBeenCalledTimes(1);
  });

  test("is put to a silent printer once per connection", async () => {
    const gate = await openGate({ faults: { silent: true } });
    await gate.parkAndPrint();
    await gate.parkAndPrint();
    expect(gate.writes().filter(isPaperQuery)).toHaveLength(1);

    gate.clock.addMinutes(5);
    await gate.parkAndPrint();
    expect(gate.writes().filter(isPaperQuery)).toHaveLength(2);
    expect(gate.slips()).toHaveLength(3);
  });
});

test("nothing is cut unless the printer is set to, and the feed is as long as it is set", async () => {
  async function slipWith(settings) {
    const gate = await openGate({ settings });
    await gate.parkAndPrint();
    return gate.slips()[0];
  }
  expect((await slipWith({})).cut).toBe(false);
  expect((await slipWith({ cut: true })).cut).toBe(true);
  const [none, eight] = [await slipWith({ feedLines: 0 }), await slipWith({ feedLines: 8 })];
  expect(slipMillimetres(eight) - slipMillimetres(none)).toBe(30);
});
