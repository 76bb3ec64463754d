import { lightFormat } from "date-fns/lightFormat";
import { create } from "zustand";
import type { DateRequest } from "@/hooks/devices";

const usePicker = create<{ asked?: DateRequest & { answer(picked: Date | null): void } }>(
  () => ({}),
);

export const pickDate = (request: DateRequest): Promise<Date | null> =>
  new Promise<Date | null>((answer) =>
    usePicker.setState({ asked: { ...request, answer } }),
  ).finally(() => usePicker.setState({ asked: undefined }));

/** A date or time input in place of Android's picker. */
export function DatePickerDialog() {
  const { asked } = usePicker();
  if (!asked) return null;
  const { mode, value, answer } = asked;
  const parts = { date: lightFormat(value, "yyyy-MM-dd"), time: lightFormat(value, "HH:mm") };

  function accept(form: FormData) {
    const picked = { ...parts, [mode]: form.get(mode) };
    answer(new Date(`${picked.date}T${picked.time}`));
  }

  return (
    <dialog
      className="date-picker"
      aria-label="Picker"
      ref={(dialog) => dialog?.showModal()}
      onCancel={() => answer(null)}
    >
      <form action={accept}>
        <input
          required
          type={mode}
          name={mode}
          aria-label={mode === "date" ? "Date" : "Time"}
          defaultValue={parts[mode]}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={() => answer(null)}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
