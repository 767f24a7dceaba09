import type { VNode } from "preact";

import {
  type DocumentTypeInput,
  MAX_FIELD_COUNT,
} from "../../document-types/document-types.schemas.js";
import { type FormState, listRowIndexes } from "../http/form-submission.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, EmptyState } from "../ui/containers.js";
import { CheckboxField, SelectField, TextField } from "../ui/fields.js";
import { Form } from "../ui/form.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { Table, type TableColumn, TitleCell } from "../ui/table.js";
import { RECORD_KIND_PREFIX } from "./document-type-form.js";
import { messages } from "./document-types.messages.js";

const PLAIN_KINDS = ["text", "number", "date"] as const;

const COLUMNS: TableColumn<DocumentTypeInput>[] = [
  {
    header: common.name,
    render: ({ id, name }) => <TitleCell title={name} path={`document-types/${id}/edit`} />,
  },
  { header: messages.numberPrefix, render: ({ numberPrefix }) => numberPrefix || "—" },
  {
    header: common.fields,
    render: ({ fields }) => (
      <span class="secondary">{fields.map(({ label }) => label).join(", ") || "—"}</span>
    ),
  },
];

export function DocumentTypeListPage({ types }: { types: DocumentTypeInput[] }): VNode {
  const { t } = usePage();
  return (
    <Layout
      title={t(common.documentTypes)}
      subtitle={t(messages.subtitle)}
      actions={<LinkButton path="document-types/new" label={messages.add} look="filled" />}
    >
      <Card isFlush>
        {types.length === 0 ? (
          <EmptyState title={messages.emptyTitle} hint={messages.emptyHint} />
        ) : (
          <Table columns={COLUMNS} rows={types} />
        )}
      </Card>
    </Layout>
  );
}

export function DocumentTypePage({
  type,
  form,
  directoryNames,
}: {
  type?: DocumentTypeInput;
  form: FormState;
  directoryNames: string[];
}): VNode {
  const { t } = usePage();
  const indexes = listRowIndexes(form.values, "label");
  // A field may name a directory that has no records yet.
  const usedNames = type?.fields.flatMap(({ directoryName }) => directoryName ?? []) ?? [];
  const kindChoices = [
    ...PLAIN_KINDS.map((value) => ({ value, label: t(messages[value]) })),
    ...Array.from(new Set([...directoryNames, ...usedNames]), (directory) => ({
      value: RECORD_KIND_PREFIX + directory,
      label: t(messages.record, { directory }),
    })),
  ];
  return (
    <Layout title={type?.name ?? t(messages.newType)} backPath="document-types">
      <Card>
        <Form state={form} submitLabel={common.save} cancelPath="document-types" canAddField>
          <div class="field-row">
            <TextField name="name" label={common.name} />
            <TextField
              name="numberPrefix"
              label={messages.numberPrefix}
              hint={messages.numberPrefixHint}
            />
          </div>
          {[...indexes, indexes.length].slice(0, MAX_FIELD_COUNT).map((index) => (
            <fieldset
              key={index}
              class="field-row"
              aria-label={`${t(messages.field)} ${index + 1}`}
            >
              <TextField name={`fields.${index}.label`} label={messages.field} />
              <SelectField
                name={`fields.${index}.kind`}
                label={messages.kind}
                choices={kindChoices}
              />
              <TextField name={`fields.${index}.key`} label={messages.key} />
              <CheckboxField name={`fields.${index}.isRequired`} label={messages.required} />
            </fieldset>
          ))}
          <p class="caption">{t(messages.fieldsHint)}</p>
        </Form>
      </Card>
    </Layout>
  );
}
