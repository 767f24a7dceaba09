import { type ComponentChildren, createContext, type VNode } from "preact";

import type { Message } from "../../localization/message.js";
import { createFormState, type FormState } from "../http/form-submission.js";
import { type ButtonLook, CsrfInput, LinkButton } from "./buttons.js";
import { common } from "./common.messages.js";
import { usePage } from "./page-context.js";

export const FormContext = createContext<FormState>(createFormState());

type Props = {
  state?: FormState;
  submitLabel: Message;
  submitLook?: ButtonLook;
  cancelPath?: string;
  hasFile?: boolean;
  /** Adds a button that posts the form with `intent=addField`. */
  canAddField?: boolean;
  children?: ComponentChildren;
};

/** Posts to the address of its own page. */
export function Form({
  state = createFormState(),
  submitLabel,
  submitLook = "filled",
  cancelPath,
  hasFile,
  canAddField,
  children,
}: Props): VNode {
  const { t, buildUrl, path } = usePage();
  return (
    <form
      class="stack"
      method="post"
      action={buildUrl(path)}
      enctype={hasFile ? "multipart/form-data" : undefined}
    >
      <CsrfInput />
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
      {state.errors.fields && (
        <p class="field-error" role="alert">
          {t(state.errors.fields)}
        </p>
      )}
      <div class="row form-buttons">
        <button class={`button ${submitLook}`}>{t(submitLabel)}</button>
        {canAddField && (
          <button class="button" name="intent" value="addField">
            {t(common.addField)}
          </button>
        )}
        {cancelPath !== undefined && <LinkButton path={cancelPath} label={common.cancel} />}
      </div>
    </form>
  );
}
