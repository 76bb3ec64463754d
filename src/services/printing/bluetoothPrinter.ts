import { createConnection, type Connection } from "./connection";
import { encodeSlip } from "./escPos";
import { PrintFailure } from "./failure";
import type { BluetoothLink } from "./link";
import type { TicketPrinter } from "./ticketPrinter";

export function createBluetoothPrinter(link: BluetoothLink, now: () => Date): TicketPrinter {
  const connections = new Map<string, Connection>();

  /** Lets go of any other printer, which takes only one phone at a time. */
  function switchTo(address: string): Connection {
    const wanted = connections.get(address) ?? createConnection(link, address, now);
    connections.set(address, wanted);
    for (const other of connections.values()) if (other !== wanted) void other.close();
    return wanted;
  }

  async function requireRadio() {
    if ((await link.checkPermission()) !== "granted") throw new PrintFailure("noPermission");
    if (!(await link.isEnabled())) throw new PrintFailure("bluetoothOff");
  }

  async function overRadio<Result>(work: () => Promise<Result>): Promise<Result> {
    // Without the permission, the native module throws where no promise can catch it.
    await requireRadio();
    try {
      return await work();
    } catch (error) {
      if (error instanceof PrintFailure) throw error;
      await requireRadio();
      throw new PrintFailure("unreachable", error);
    }
  }

  return {
    listPaired: () => overRadio(() => link.listPaired()),
    connect: (address, deadline) => overRadio(() => switchTo(address).open(deadline)),
    async print(job, deadline) {
      const bytes = encodeSlip(job);
      await overRadio(() => switchTo(job.settings.address).send(bytes, deadline));
    },
  };
}
