import type { ReactElement } from "react";
import { type Control, Controller, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field";

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Formats the text on each change. */
  mask?(text: string): string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  mask,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(mask ? mask(text) : text)}
          errorCode={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}
