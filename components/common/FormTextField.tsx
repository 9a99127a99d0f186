import type { ReactNode } from "react";
import { Controller, type FieldValues, type UseControllerProps } from "react-hook-form";

import TextField, { type TextFieldProps } from "./TextField";

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, "control" | "name" | "rules">;

/** A `TextField` bound to one field of a react-hook-form form. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
