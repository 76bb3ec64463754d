import { slipText } from "../../dev/printer/paper";
import { VIRTUAL_DEVICE } from "../../dev/printer/virtualLink";
import { createVirtualPrinter } from "../../dev/printer/virtualPrinter";

const RESET = "\x1b@\x1c.";

async function send(writes, faults = {}) {
  const printer = createVirtualPrinter();
  printer.setFaults(faults);
  await printer.link.connect(VIRTUAL_DEVICE.address);
  for (const text of writes)
    await printer.link.write(VIRTUAL_DEVICE.address, Buffer.from(text, "latin1"));
  return printer.store.getState();
}

// The other tests trust it to object, so its objections are tested here.
test.each([
  ["an unknown command", `${RESET}\x1bp\x00`, "1b 70"],
  ["a byte outside ASCII", `${RESET}Caf\xe9\n`, "e9"],
  ["another code page", `${RESET}\x1bt\x10`, "1b 74 10"],
  ["the QR model command", `${RESET}\x1d(k\x04\x001A2\x00`, "1d 28 6b 31 41"],
  ["text in Chinese mode", "\x1b@Hi\n", "Chinese mode"],
])("the virtual printer rejects %s", async (_, bytes, complaint) => {
  expect((await send([bytes])).errors).toEqual([expect.stringContaining(complaint)]);
});

test("its small buffer overruns on one long write", async () => {
  const { errors } = await send([RESET + "x".repeat(2000)], { smallBuffer: true });
  expect(errors).toEqual([expect.stringContaining("overran")]);
});

test("it reads commands that are split between writes", async () => {
  const { slips, errors } = await send([...`${RESET}\x1bE\x01One\n${RESET}Two\n`]);
  expect(errors).toEqual([]);
  expect(slips.map(slipText)).toEqual([["One"], ["Two"]]);
});
