import type { Messages } from "./types";

export const onSite = {} as const satisfies Messages;
