import type { JobControl } from "@/services/longJob";

export const unwatched = (): JobControl => ({
  signal: new AbortController().signal,
  onProgress() {},
});
