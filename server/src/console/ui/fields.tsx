import type { ComponentChildren, VNode } from "preact";
import { useContext } from "preact/hooks";

import type { Message } from "../../localization/message.js";
import { FormContext } from "./form.js";
import { usePage } from "./page-context.js";

type FieldProps = { name: string; label: Message; hint?: Message };
type ControlAttributes = {
  id: string;
  name: string;
  autofocus: boolean;
  "aria-invalid": boolean;
  "aria-describedby"?: string;
};
export type Choice = { value: string; label: string };

function Field({
  name,
  label,
  hint,
  renderControl,
}: FieldProps & {
  renderControl: (attributes: ControlAttributes, value: string) => ComponentChildren;
}): VNode {
  const { t } = usePage();
  const { values, errors } = useContext(FormContext);
  const error = errors[name];
  const note = error ?? hint;
  const attributes = {
    id: name,
    name,
    autofocus: Object.keys(errors)[0] === name,
    "aria-invalid": Boolean(error),
    "aria-describedby": note && `${name}-note`,
  };
  return (
    <div class="field">
      <label for={name}>{t(label)}</label>
      {renderControl(attributes, values[name] ?? "")}
      {note && (
        <p id={`${name}-note`} class={error ? "field-error" : "caption"}>
          {t(note)}
        </p>
      )}
    </div>
  );
}

export function TextField({
  suggestions,
  autocomplete = "off",
  ...field
}: FieldProps & { suggestions?: Choice[]; autocomplete?: string }): VNode {
  const listId = suggestions && `${field.name}-suggestions`;
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => (
        <>
          <input {...attributes} value={value} list={listId} autocomplete={autocomplete} />
          {suggestions && (
            <datalist id={listId}>
              {suggestions.map((choice) => (
                <option key={choice.value} {...choice} />
              ))}
            </datalist>
          )}
        </>
      )}
    />
  );
}

export function MultilineField(field: FieldProps): VNode {
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => <textarea {...attributes} rows={1} value={value} />}
    />
  );
}

export function DateField(field: FieldProps): VNode {
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => <input {...attributes} type="date" value={value} />}
    />
  );
}

export function PasswordField({
  autocomplete,
  ...field
}: FieldProps & { autocomplete: string }): VNode {
  return (
    <Field
      {...field}
      renderControl={(attributes) => (
        <input {...attributes} type="password" autocomplete={autocomplete} />
      )}
    />
  );
}

export function FileField({
  accept,
  ...field
}: Omit<FieldProps, "name"> & { accept?: string }): VNode {
  return (
    <Field
      {...field}
      name="file"
      renderControl={(attributes) => <input {...attributes} type="file" accept={accept} />}
    />
  );
}

export function SelectField({ choices, ...field }: FieldProps & { choices: Choice[] }): VNode {
  return (
    <Field
      {...field}
      renderControl={(attributes, value) => (
        <select {...attributes}>
          {choices.map((choice) => (
            <option key={choice.value} value={choice.value} selected={choice.value === value}>
              {choice.label}
            </option>
          ))}
        </select>
      )}
    />
  );
}

export function CheckboxField({ name, label }: FieldProps): VNode {
  const { values } = useContext(FormContext);
  return (
    <label class="checkbox">
      <input type="checkbox" name={name} checked={Boolean(values[name])} />
      {usePage().t(label)}
    </label>
  );
}
