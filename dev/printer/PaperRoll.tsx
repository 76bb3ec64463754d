import { useStore } from "zustand";
import { PaperSlip } from "./PaperSlip";
import type { VirtualPrinter } from "./virtualPrinter";
import "./printer.css";

const SLIPS_SHOWN = 30;

interface PaperRollProps {
  printer: VirtualPrinter;
  onScan(payload: string): void;
}

export function PaperRoll({ printer, onScan }: PaperRollProps) {
  const { slips, errors } = useStore(printer.store);
  return (
    <div className="roll">
      {errors.length > 0 && (
        <p role="alert" className="roll-error">
          {errors.at(-1)}
        </p>
      )}
      {slips.length === 0 && (
        <p className="roll-empty">Check a vehicle in, and its ticket comes out here.</p>
      )}
      <ol aria-label="Printed slips, newest first">
        {slips
          .slice(-SLIPS_SHOWN)
          .reverse()
          .map((slip) => (
            <PaperSlip key={slip.id} slip={slip} onScan={onScan} />
          ))}
      </ol>
    </div>
  );
}
