import { useLayoutEffect } from "react";
import { create } from "zustand";

export const DOUBLE_TAP_MS = 450;

export const useTapsHeld = create<boolean>(() => false);

let release: ReturnType<typeof setTimeout> | undefined;

/** What is under the finger has just changed, so the rest of a double tap must land on nothing. */
export function holdTaps(): void {
  clearTimeout(release);
  useTapsHeld.setState(true);
  release = setTimeout(() => useTapsHeld.setState(false), DOUBLE_TAP_MS);
}

/** Holds taps as a component appears and goes, and whenever `shown` changes. */
export function useTapGuard(shown?: unknown): void {
  useLayoutEffect(() => {
    holdTaps();
    return holdTaps;
  }, [shown]);
}
