import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "../text-field";
import { getFieldError } from "./field-error";
import { useFieldContext } from "./form-context";

type FormTextFieldProps = Omit<TextFieldProps, "value" | "onChangeText" | "onBlur">;

/** A validation error takes precedence over `error`, which is for the gateway's refusals. */
export function FormTextField({ error, ...fieldProps }: FormTextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const value = useStore(field.store, (state) => state.value);
  const validationError = useStore(field.store, (state) => getFieldError(state.meta.errors));
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={validationError ?? error}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}
