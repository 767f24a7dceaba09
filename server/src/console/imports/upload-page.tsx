import type { VNode } from "preact";

import { ENCODINGS } from "../../imports/csv-reader.js";
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from "../../imports/import-limits.js";
import { MAX_REPORTED_ERROR_COUNT, type RowError } from "../../imports/row-parser.js";
import { bindValues } from "../../localization/message.js";
import { DirectoryField } from "../directories/record-page.js";
import type { FormState } from "../http/form-submission.js";
import { common } from "../ui/common.messages.js";
import { Banner, Card } from "../ui/containers.js";
import { FileField, SelectField } from "../ui/fields.js";
import { Form } from "../ui/form.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { getSectionPath } from "../ui/sections.js";
import { Table, TitleCell } from "../ui/table.js";
import { messages } from "./imports.messages.js";

const FILE_HINT = bindValues(messages.fileHint, { rows: MAX_ROW_COUNT, size: MAX_FILE_MEGABYTES });
const ENCODING_CHOICES = ENCODINGS.map((value) => ({ value, label: value }));

function RowErrors({ errors }: { errors: RowError[] }): VNode {
  const { t } = usePage();
  return (
    <>
      <Banner tone="danger">
        {t(messages.refused)}{" "}
        {errors.length >= MAX_REPORTED_ERROR_COUNT &&
          t(messages.moreErrors, { count: MAX_REPORTED_ERROR_COUNT })}
      </Banner>
      <Card isFlush>
        <Table
          rows={errors.slice(0, MAX_REPORTED_ERROR_COUNT)}
          columns={[
            {
              header: messages.row,
              kind: "compact",
              render: ({ rowNumber }) => (
                <TitleCell title={t(messages.rowNumber, { row: String(rowNumber) })} />
              ),
            },
            { header: messages.column, render: ({ column }) => column },
            { header: messages.error, render: ({ message }) => t(message) },
          ]}
        />
      </Card>
    </>
  );
}

/** Imports employees, or records when `directoryNames` is given. */
export function UploadPage({
  form,
  errors,
  directoryNames,
}: {
  form?: FormState;
  errors?: RowError[];
  directoryNames?: string[];
}): VNode {
  const { t, path } = usePage();
  return (
    <Layout
      title={t(directoryNames ? messages.recordsTitle : messages.employeesTitle)}
      backPath={getSectionPath(path)}
      isNarrow={!errors}
    >
      {errors && <RowErrors errors={errors} />}
      <Card>
        <p>{t(directoryNames ? messages.recordsText : messages.employeesText)}</p>
        <Form state={form} submitLabel={messages.preview} cancelPath={getSectionPath(path)} hasFile>
          {directoryNames && <DirectoryField directoryNames={directoryNames} />}
          <FileField label={common.file} hint={FILE_HINT} accept=".csv,.tsv,.txt,.xlsx" />
          <SelectField name="encoding" label={messages.encoding} choices={ENCODING_CHOICES} />
        </Form>
      </Card>
    </Layout>
  );
}
