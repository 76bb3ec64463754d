import { useState } from "react";
import { movableClock } from "../devices/clock";
import { DatePickerDialog } from "../devices/datePicker";
import { usePhoneActivity } from "../devices/phone";
import { useDiskFull } from "../devices/sqlite";
import { PaperRoll } from "../printer/PaperRoll";
import { PrinterControls } from "../printer/PrinterControls";
import type { VirtualPrinter } from "../printer/virtualPrinter";
import { CameraControls } from "./CameraControls";
import { ClockControls } from "./ClockControls";
import { useWaitReason } from "./prepareDatabase";
import { scanAtExit } from "./scanAtExit";
import { restartWith } from "./startUpTask";
import "./workbench.css";

const loadSampleDay = () =>
  restartWith({ kind: "sample", sessions: 1500, parked: 128, seed: Date.now() % 1_000_000 });

function reset() {
  movableClock.reset();
  restartWith({ kind: "reset" });
}

function PhoneControls() {
  const { ticks, awake, opened } = usePhoneActivity();
  const diskFull = useDiskFull();
  return (
    <section>
      <h2>Phone</h2>
      <div className="buttons">
        <button onClick={loadSampleDay}>Load a sample day</button>
        <button onClick={reset}>Reset</button>
      </div>
      <label className="toggle">
        <input
          type="checkbox"
          checked={diskFull}
          onChange={({ target }) => useDiskFull.setState(target.checked)}
        />
        Disk full
      </label>
      <p data-testid="phone-activity">
        Haptic ticks: {ticks}. Wake lock: {awake ? "held" : "released"}.
        {opened && ` Android opened “${opened}”.`}
      </p>
    </section>
  );
}

export function Workbench({ printer }: { printer: VirtualPrinter }) {
  // Matters only on a narrow window, where the panel covers the app.
  const [open, setOpen] = useState(false);
  const waitReason = useWaitReason();

  function scan(text: string) {
    setOpen(false);
    void scanAtExit(text);
  }

  return (
    <>
      {waitReason && (
        <p role="status" className="wait-reason">
          {waitReason}
        </p>
      )}
      <button className="panel-toggle" aria-expanded={open} onClick={() => setOpen(!open)}>
        {open ? "Hide workbench" : "Workbench"}
      </button>
      <div className="panel" data-open={open}>
        <div className="controls">
          <section>
            <h1>Priwit workbench</h1>
            <ol>
              <li>Name your site and finish the three steps.</li>
              <li>Type a plate and save: its ticket prints here.</li>
              <li>Move the clock forward.</li>
              <li>Press the green button on the ticket, and take the fee.</li>
            </ol>
          </section>
          <ClockControls />
          <section>
            <h2>Virtual printer</h2>
            <PrinterControls printer={printer} />
          </section>
          <CameraControls onScan={scan} />
          <PhoneControls />
        </div>
        <div className="paper">
          <PaperRoll printer={printer} onScan={scan} />
        </div>
      </div>
      <DatePickerDialog />
    </>
  );
}
