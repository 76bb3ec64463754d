// Repeats one kind of work until it is killed, and prints each write that the app would confirm.
import { writeSync } from "node:fs";
import { listTariffs } from "@/database/queries/tariffs";
import { quoteSession } from "@/rules/session";
import { checkIn } from "@/services/checkIn";
import { collectPayment } from "@/services/exit";
import { unwatched } from "../backup/jobControl";
import { BACKUPS, openSiteIn, restoreNumber, type Work } from "./killSite";

const confirm = (what: string, id: string | number) => writeSync(1, `${what} ${id}\n`);

async function workUntilKilled(folder: string, work: Work): Promise<void> {
  const { core, sqlite } = await openSiteIn(folder);
  const [tariff] = await core.db.read(listTariffs);

  async function park(plate: string) {
    const request = { plate, tariffId: String(tariff?.id), note: "", confirmed: true };
    const { session } = await checkIn(core, request);
    if (!session) throw new Error("A confirmed check-in gave a warning");
    confirm("parked", session.id);
    return session;
  }

  const steps: Record<Work, (turn: number) => Promise<unknown>> = {
    checkIn: (turn) => park(`K${turn}`),
    async payment(turn) {
      const session = await park(`P${turn}`);
      const quotedAt = core.now();
      const fee = quoteSession(session, quotedAt, true).total;
      const payment = { sessionId: session.id, quotedAt, fee, amountReceived: fee };
      await collectPayment(core, { ...payment, lostTicket: true });
      confirm("paid", session.id);
    },
    async restore(turn) {
      // With a tiny cache these small restores spill uncommitted pages, as a large one does.
      const onProgress = () => void sqlite.pragma("cache_size = 10");
      await restoreNumber(core, folder, turn % BACKUPS, { ...unwatched(), onProgress });
      confirm("restored", turn % BACKUPS);
    },
  };

  for (let turn = 0; ; turn++) await steps[work](turn);
}

void workUntilKilled(String(process.argv[2]), process.argv[3] as Work);
