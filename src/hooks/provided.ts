import { createContext, use } from "react";

/** A context with no sensible default, and the hook that insists on its provider. */
export function createProvided<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useProvided(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [Context, useProvided] as const;
}
