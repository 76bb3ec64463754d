import { PrintFailure } from "@/services/printing/failure";
import type { PrintJob, TicketPrinter } from "@/services/printing/ticketPrinter";

interface FakePrinter extends TicketPrinter {
  outcome: "succeed" | "timeOut" | "unreachable";
  jobs: PrintJob[];
}

/** Records jobs in memory, for tests that care about neither bytes nor Bluetooth. */
export function createFakePrinter(): FakePrinter {
  async function play() {
    if (fake.outcome === "unreachable") throw new PrintFailure("unreachable");
    if (fake.outcome === "timeOut") await new Promise(() => undefined);
  }

  const fake: FakePrinter = {
    outcome: "succeed",
    jobs: [],
    listPaired: async () => [{ name: "Fake printer", address: "00:11:22:33:44:55" }],
    connect: play,
    async print(job) {
      await play();
      fake.jobs.push(job);
    },
  };
  return fake;
}
