import { createStore } from "zustand";

/** Counts the vehicles that have been dealt with, each of which ends the search that found it. */
export const finishedVehicles = createStore<number>(() => 0);

export const finishVehicle = (): void => finishedVehicles.setState((count) => count + 1);
