import type { Messages } from "./types";

export const exit = {} as const satisfies Messages;
