import { createRef, useState } from "react";
import type { TextInput } from "react-native";
import { createStore, useStore } from "zustand";

function createKeypad() {
  // Outside React: keys can arrive faster than renders, and a key should redraw only its field.
  const store = createStore(() => "");
  const input = createRef<TextInput>();
  const write = (text: string) => store.setState(text);
  return {
    store,
    input,
    write,
    read: store.getState,
    append: (character: string) => write(store.getState() + character),
    erase: () => write([...store.getState()].slice(0, -1).join("")),
    clear: () => write(""),
    focus: () => input.current?.focus(),
    blur: () => input.current?.blur(),
  };
}

export type KeypadText = ReturnType<typeof createKeypad>;

/** Text that the keypad, a hardware keyboard and paste all write into one field. */
export const useKeypadText = (): KeypadText => useState(createKeypad)[0];

/** Props for that field. An input mode of "none" keeps the system keyboard down. */
export function useKeypadInput({ store, input, write }: KeypadText) {
  return { ref: input, value: useStore(store), inputMode: "none", onChangeText: write } as const;
}
