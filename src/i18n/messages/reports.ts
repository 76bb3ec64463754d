import type { Messages } from "./types";

export const reports = {} as const satisfies Messages;
