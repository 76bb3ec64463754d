import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { parseQrPayload } from "@/rules/ticketCode";
import { resolveScan } from "@/services/lookup";
import { useCore } from "./core";
import { useDevices } from "./devices";
import { useOpenSession } from "./sessions";

const IGNORE_HANDLED_MS = 3000;
const ANSWER_SHOWN_MS = 4000;

export type ScanRefusal = "foreign" | "notTicket" | "unreadable";

/** Turns the camera's stream of readings into one opened session, or one answer, per code. */
export function useTicketScanner() {
  const core = useCore();
  const { phone } = useDevices();
  const openSession = useOpenSession();
  const [refused, setRefused] = useState<{ reason: ScanRefusal; text: string } | null>(null);
  const gate = useRef({ busy: false, handledCode: "", returnedAt: 0 });

  useFocusEffect(
    useCallback(() => {
      gate.current.busy = false;
      gate.current.returnedAt = performance.now();
      return () => {
        // Leaving for another tab is not handling a ticket.
        if (!gate.current.busy) gate.current.handledCode = "";
        setRefused(null);
      };
    }, []),
  );

  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setRefused(null), ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const onScan = useCallback(
    async (text: string) => {
      const { busy, handledCode, returnedAt } = gate.current;
      const justHandled =
        parseQrPayload(text)?.ticketCode === handledCode &&
        performance.now() - returnedAt < IGNORE_HANDLED_MS;
      if (busy || justHandled) return;

      gate.current.busy = true;
      const outcome = await resolveScan(core, text).catch(() => ({ kind: "unreadable" }) as const);
      if (outcome.kind === "found") {
        gate.current.handledCode = outcome.session.ticketCode;
        phone.hapticTick();
        openSession(outcome.session);
      } else {
        gate.current.busy = false;
        setRefused((shown) => (shown?.text === text ? shown : { reason: outcome.kind, text }));
      }
    },
    [core, phone, openSession],
  );

  return { onScan, refusal: refused?.reason };
}
