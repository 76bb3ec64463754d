import type { Messages } from "./types";

export const settings = {} as const satisfies Messages;
