import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useWording } from "@/hooks/wording";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Typed extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field of a form whose schema is in rules/inputs. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Typed, Parsed>) {
  const { inputProblem } = useWording();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error?.message;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problem && inputProblem(problem)}
    />
  );
}
