import type { Messages } from "./types";

export const printing = {} as const satisfies Messages;
