import { create } from "zustand";

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  tone: "good" | "caution" | "danger";
  title: string;
  detail?: string;
  /** Makes the text itself a button, for example to the screen that fixes the problem. */
  onPress?(): void;
  /** At most two. Any of them also closes the toast. */
  actions?: ToastAction[];
}

/** One at a time: with a queue waiting, only the newest message matters. */
export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

const SHOWN_MS = { message: 4000, choice: 8000 };
let expiry: ReturnType<typeof setTimeout> | undefined;

export const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(toast: Toast): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, toast.actions ? SHOWN_MS.choice : SHOWN_MS.message);
  useToast.setState({ toast });
}
