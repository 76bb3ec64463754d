import { memo, type CSSProperties } from "react";
import { parseQrPayload } from "@/rules/ticketCode";
import {
  CHAR_DOTS,
  indentOf,
  rowDots,
  type Bitmap,
  type PaperRow,
  type PrintedSlip,
} from "./paper";
import { scanSlip } from "./scanSlip";

// One character of the paper's font is one character of the printer's.
const length = (dots: number) => `${dots / CHAR_DOTS.width}ch`;

function outline({ width, height, dots }: Bitmap): string {
  const rows = Array.from({ length: height }, (_, y) => {
    const row = dots.subarray(y * width, (y + 1) * width).join("");
    return [...row.matchAll(/1+/g)].map(
      ({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`,
    );
  });
  return rows.flat().join("");
}

function Row({ row }: { row: PaperRow }) {
  const height = length(rowDots(row));
  if (row.kind === "text") {
    return (
      <div className="slip-line" style={{ height, paddingLeft: `${indentOf(row.text)}ch` }}>
        <span style={{ fontSize: `${row.scale}em`, fontWeight: row.bold ? 700 : 400 }}>
          {`${row.text.trimStart()}\n`}
        </span>
      </div>
    );
  }
  const { bitmap, centred } = row;
  return (
    <svg
      role="img"
      aria-label="QR code"
      viewBox={`0 0 ${bitmap.width} ${bitmap.height}`}
      style={{ height, width: length(bitmap.width), marginInline: centred ? "auto" : 0 }}
    >
      <path d={outline(bitmap)} />
    </svg>
  );
}

interface PaperSlipProps {
  slip: PrintedSlip;
  onScan(payload: string): void;
}

export const PaperSlip = memo(function PaperSlip({ slip, onScan }: PaperSlipProps) {
  const ticket = scanSlip(slip).find(parseQrPayload);
  return (
    <li className="slip" style={{ "--columns": slip.columns } as CSSProperties}>
      {ticket && (
        <button type="button" className="slip-scan" onClick={() => onScan(ticket)}>
          Scan this ticket
        </button>
      )}
      <div data-testid="slip" className={`slip-paper ${slip.cut ? "" : "slip-torn"}`}>
        {slip.rows.map((row, index) => (
          <Row key={index} row={row} />
        ))}
      </div>
    </li>
  );
});
