import { keepPreviousData, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { listAwaitingTicket } from "@/database/queries/printer";
import type { SlipKind } from "@/rules/audit";
import type { Session } from "@/rules/session";
import { printSessionSlip } from "@/services/printing/sessionSlips";
import type { SlipLine } from "@/services/printing/slip";
import { addFailedTicket, dropFailedTickets, usePrintingState } from "@/store/printing";
import { useCore } from "./core";
import { useScreenQuery } from "./screenQuery";
import { useSpooler } from "./printer";
import { useStartJob, type SlipJob } from "./printingJobs";
import { SESSIONS_KEY } from "./sessions";

/** Each call returns at once, and its caller is not rendered again as the job goes on. */
export function usePrinting() {
  const core = useCore();
  const spooler = useSpooler();
  const client = useQueryClient();
  const start = useStartJob();

  return useMemo(() => {
    const jobFor = ({ id, plate }: Session, kind: SlipKind): SlipJob => ({
      key: `${kind} ${id}`,
      followsSave: true,
      describe: ({ t }) => t(`printing.${kind}Failed`, { plate }),
      async send(isReprint) {
        dropFailedTickets([id]);
        try {
          await printSessionSlip(core, spooler, { sessionId: id, kind, isReprint });
        } catch (error) {
          if (kind === "ticket") addFailedTicket(id);
          throw error;
        } finally {
          void client.invalidateQueries({ queryKey: SESSIONS_KEY });
        }
      },
    });

    return {
      printSlip: (session: Session, kind: SlipKind) => start(jobFor(session, kind)),
      /** Audited, and marked as a copy when the slip has printed before. */
      reprintSlip: (session: Session, kind: SlipKind) => start(jobFor(session, kind), true),
      printLines: (title: string, lines: SlipLine[]) =>
        start({
          key: JSON.stringify(lines),
          describe: ({ t }) => t("printing.slipFailed", { title }),
          send: () => spooler.print(() => lines),
        }),
    };
  }, [client, core, spooler, start]);
}

/** Read from the database, so a vehicle that has left, or was deleted, drops out by itself. */
export function useFailedTickets(): Session[] {
  const { db } = useCore();
  const ids = usePrintingState((state) => state.failedIds);
  const { data = [] } = useScreenQuery({
    queryKey: [...SESSIONS_KEY, "failedTickets", ids],
    async queryFn() {
      const waiting = await db.read((orm) => listAwaitingTicket(orm, ids));
      const kept = new Set(waiting.map(({ id }) => id));
      dropFailedTickets(ids.filter((id) => !kept.has(id)));
      return waiting;
    },
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data.filter(({ id }) => ids.includes(id));
}
