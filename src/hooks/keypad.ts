import { useMemo, useRef, useState } from "react";
import type { TextInput } from "react-native";

/** Text that the keypad, a hardware keyboard and paste all write into one field. */
export function useKeypadText() {
  const [text, setText] = useState("");
  // Keys can arrive faster than renders, so the newest text is also kept outside them.
  const latest = useRef(text);
  const ref = useRef<TextInput>(null);

  const actions = useMemo(() => {
    const write = (next: string) => {
      latest.current = next;
      setText(next);
    };
    return {
      write,
      read: () => latest.current,
      append: (character: string) => write(latest.current + character),
      erase: () => write([...latest.current].slice(0, -1).join("")),
      clear: () => write(""),
      focus: () => ref.current?.focus(),
      blur: () => ref.current?.blur(),
    };
  }, []);

  // inputMode "none" keeps the system keyboard down.
  return {
    text,
    actions,
    inputProps: { ref, value: text, inputMode: "none", onChangeText: actions.write } as const,
  };
}

export type KeypadText = ReturnType<typeof useKeypadText>;
export type KeypadActions = KeypadText["actions"];
