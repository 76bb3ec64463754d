import type { Messages } from "./types";

export const checkIn = {} as const satisfies Messages;
