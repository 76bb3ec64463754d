import type { Messages } from "./types";

export const setup = {} as const satisfies Messages;
