import { useStore } from "zustand";
import { PAPER_WIDTHS } from "@/rules/printer";
import { FAULT_LABELS, FAULTS } from "./faults";
import type { VirtualPrinter } from "./virtualPrinter";
import "./printer.css";

const OTHER_FAULTS = FAULTS.filter((fault) => fault !== "off");

export function PrinterControls({ printer }: { printer: VirtualPrinter }) {
  const { faults, paperWidth } = useStore(printer.store);
  const playing = OTHER_FAULTS.filter((fault) => faults[fault]).length;
  return (
    <div className="printer-controls">
      <label>
        <input
          type="checkbox"
          checked={!faults.off}
          onChange={({ target }) => printer.setFaults({ off: !target.checked })}
        />
        Printer on
      </label>
      <details>
        <summary>Paper and faults{playing > 0 && ` (${playing} on)`}</summary>
        <div className="printer-options">
          {PAPER_WIDTHS.map((width) => (
            <label key={width}>
              <input
                type="radio"
                name="roll-width"
                checked={paperWidth === width}
                onChange={() => printer.setPaperWidth(width)}
              />
              {width} mm roll
            </label>
          ))}
          {OTHER_FAULTS.map((fault) => (
            <label key={fault}>
              <input
                type="checkbox"
                checked={faults[fault] ?? false}
                onChange={({ target }) => printer.setFaults({ [fault]: target.checked })}
              />
              {FAULT_LABELS[fault]}
            </label>
          ))}
        </div>
      </details>
    </div>
  );
}
