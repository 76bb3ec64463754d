import { test as base, expect } from "@playwright/test";
import { gateOn } from "./gate";

export { expect };

const isLocal = (url) => /^(data:|(blob:)?http:\/\/localhost[:/])/.test(url);

/** Collects console errors and requests that leave localhost. */
export function watchForFaults(context) {
  const faults = [];
  context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
  context.on("weberror", (failure) => faults.push(String(failure.error())));
  context.on(
    "request",
    (request) => isLocal(request.url()) || faults.push(`Request to ${request.url()}`),
  );
  return faults;
}

/** Every test gets a `gate` in its locale's language, and fails on any fault above. */
export const test = base.extend({
  gate: async ({ page, context, locale }, provide) => {
    const faults = watchForFaults(context);
    await provide(gateOn(page, locale.slice(0, 2)));
    expect(faults).toEqual([]);
  },
});
