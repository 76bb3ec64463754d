import { useRef, useState } from "react";
import { useStore } from "zustand";
import { plateProblem } from "@/rules/plate";
import type { CheckInRequest, CheckInWarnings } from "@/services/checkIn";
import { DOUBLE_TAP_MS } from "@/store/tapGuard";
import { useDevices } from "./devices";
import { useKeypadText } from "./keypad";
import { usePrinting } from "./printing";
import { useCheckIn } from "./sessions";
import { useTariffs } from "./tariffs";

export function useCheckInForm() {
  const { phone } = useDevices();
  const { printSlip } = usePrinting();
  const checkIn = useCheckIn();
  const tariffs = useTariffs().filter((tariff) => tariff.active);
  const plate = useKeypadText();
  const [note, setNote] = useState("");
  const [chosenId, chooseTariff] = useState("");
  const [savedEmpty, setSavedEmpty] = useState(false);
  const [held, setHeld] = useState<{ request: CheckInRequest; warnings: CheckInWarnings } | null>(
    null,
  );
  const lastSave = useRef(-Infinity);
  const tariffId = (tariffs.find((tariff) => tariff.id === chosenId) ?? tariffs[0])?.id ?? "";
  const problem = useStore(plate.store, (typed) =>
    typed || savedEmpty ? plateProblem(typed) : null,
  );
  if (savedEmpty && problem !== "plateEmpty") setSavedEmpty(false);

  function submit(request: CheckInRequest) {
    setHeld(null);
    checkIn.run(request, ({ session, warnings }) => {
      if (warnings) return setHeld({ request, warnings });
      printSlip(session, "ticket");
      phone.hapticTick();
      lastSave.current = performance.now();
      // Keys pressed while the save was under way belong to the next vehicle.
      const typed = plate.read();
      if (typed.startsWith(request.plate)) plate.write(typed.slice(request.plate.length));
      plate.focus();
      setNote("");
    });
  }

  function save() {
    const typed = plate.read();
    if (!plateProblem(typed)) submit({ plate: typed, tariffId, note });
    else if (performance.now() - lastSave.current > DOUBLE_TAP_MS) setSavedEmpty(true);
  }

  return {
    plate,
    problem,
    note,
    setNote,
    tariffs,
    tariffId,
    chooseTariff,
    save,
    error: checkIn.error,
    warnings: held?.warnings,
    confirm: () => held && submit({ ...held.request, confirmed: true }),
    cancel: () => setHeld(null),
  };
}
