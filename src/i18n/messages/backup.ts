import type { Messages } from "./types";

export const backup = {} as const satisfies Messages;
