import { lightFormat } from "date-fns/lightFormat";
import { useSyncExternalStore } from "react";
import { movableClock } from "../devices/clock";

const MOVES = {
  "+1 min": 1,
  "+5 min": 5,
  "+30 min": 30,
  "+1 hour": 60,
  "+1 day": 1440,
  "−1 hour": -60,
  "−1 day": -1440,
};

function everyTick(notify: () => void) {
  const timer = setInterval(notify, 200);
  return () => clearInterval(timer);
}

export function ClockControls() {
  const time = useSyncExternalStore(everyTick, () =>
    lightFormat(movableClock.now(), "dd/MM/yyyy HH:mm"),
  );
  return (
    <section>
      <h2>
        Clock <time>{time}</time>
      </h2>
      <div className="buttons">
        {Object.entries(MOVES).map(([label, minutes]) => (
          <button key={label} onClick={() => movableClock.move(minutes)}>
            {label}
          </button>
        ))}
        <button onClick={movableClock.reset}>Real time</button>
      </div>
    </section>
  );
}
