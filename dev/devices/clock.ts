export const CLOCK_OFFSET_KEY = "workbench.clockOffsetMs";

const offset = () => Number(localStorage.getItem(CLOCK_OFFSET_KEY));

/** The phone's clock: it runs, can be moved, and stays moved after a reload. */
export const movableClock = {
  now: () => new Date(Date.now() + offset()),
  move: (minutes: number) =>
    localStorage.setItem(CLOCK_OFFSET_KEY, String(offset() + minutes * 60_000)),
  reset: () => localStorage.removeItem(CLOCK_OFFSET_KEY),
};
