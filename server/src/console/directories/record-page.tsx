import type { VNode } from "preact";

import type { DirectoryRecord } from "../../directories/directories.schemas.js";
import { MAX_FIELD_COUNT } from "../../directories/record-input.schemas.js";
import { formatQuery } from "../http/console-page.js";
import { type FormState, listRowIndexes } from "../http/form-submission.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card } from "../ui/containers.js";
import { MultilineField, TextField } from "../ui/fields.js";
import { Form } from "../ui/form.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { messages } from "./directories.messages.js";

export function DirectoryField({ directoryNames }: { directoryNames: string[] }): VNode {
  return (
    <TextField
      name="directoryName"
      label={messages.directory}
      hint={messages.directoryHint}
      suggestions={directoryNames.map((value) => ({ value, label: value }))}
    />
  );
}

export function RecordPage({
  record,
  form,
  directoryNames,
}: {
  record?: DirectoryRecord;
  form: FormState;
  directoryNames: string[];
}): VNode {
  const { t } = usePage();
  const indexes = listRowIndexes(form.values, "name");
  const backPath = `directories${formatQuery({ directory: record?.directoryName })}`;
  const actions = record && (
    <LinkButton
      path={`directories/records/${record.id}/delete`}
      label={messages.delete}
      look="danger small"
    />
  );
  return (
    <Layout
      title={record?.title ?? t(messages.newRecord)}
      backPath={backPath}
      actions={actions}
      isNarrow
    >
      <Card>
        <Form state={form} submitLabel={common.save} cancelPath={backPath} canAddField>
          <TextField name="title" label={messages.title} />
          <DirectoryField directoryNames={directoryNames} />
          {[...indexes, indexes.length].slice(0, MAX_FIELD_COUNT).map((index) => (
            <fieldset
              key={index}
              class="field-row"
              aria-label={`${t(messages.fieldName)} ${index + 1}`}
            >
              <TextField name={`fields.${index}.name`} label={messages.fieldName} />
              <MultilineField name={`fields.${index}.value`} label={messages.fieldValue} />
            </fieldset>
          ))}
          <p class="caption">{t(messages.fieldsHint)}</p>
        </Form>
      </Card>
    </Layout>
  );
}
