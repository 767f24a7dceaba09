import { useStore } from "@tanstack/react-form";

import { getFieldError } from "@/ui/form/field-error";
import { useFieldContext } from "@/ui/form/form-context";

import type { TaskValues } from "../task-drafts";

type TaskField<Value> = {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
};

/** The field of the enclosing `TaskForm` entry. */
export function useTaskField<Name extends keyof TaskValues>(): TaskField<TaskValues[Name]> {
  const field = useFieldContext<TaskValues[Name]>();
  return {
    value: useStore(field.store, (state) => state.value),
    error: useStore(field.store, (state) => getFieldError(state.meta.errors)),
    setValue: field.handleChange,
  };
}

/** Another field's value, for a control that depends on it. */
export function useTaskValue<Name extends keyof TaskValues>(name: Name): TaskValues[Name] {
  const { form } = useFieldContext();
  return useStore(form.store, ({ values }: { values: TaskValues }) => values[name]);
}
