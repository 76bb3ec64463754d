import type { Messages } from "./types";

export const slips = {} as const satisfies Messages;
